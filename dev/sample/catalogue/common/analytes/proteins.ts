import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const totalProtein: SampleAnalyte = {
  code: 'TP',
  name: ['Общий белок', 'Total protein'],
  ...measuredIn.gPerL,
  loinc: '2885-2',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '53', high: '83' },
    { sex: 'any', ages: [0.041, 0], low: '44', high: '71' },
    { sex: 'any', ages: [1, 5], low: '61', high: '75' },
    { sex: 'any', ages: [6, 8], low: '64', high: '77' },
    { sex: 'any', ages: [9, 18], low: '65', high: '81' },
    { sex: 'any', ages: [19, 120], low: '60', high: '80' },
  ],
  deviationCauses: [
    'Снижение: недоедание, потеря через почки или кишечник, болезни печени, беременность. Повышение: обезвоживание, хроническое воспаление, моноклональный белок.',
    'Low: undernutrition, loss through the kidneys or bowel, liver disease, pregnancy. High: dehydration, chronic inflammation, a monoclonal protein.',
  ],
};

export const albumin: SampleAnalyte = {
  code: 'ALB',
  name: ['Альбумин', 'Albumin'],
  ...measuredIn.gPerL,
  loinc: '1751-7',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '33', high: '45' },
    { sex: 'any', ages: [0.041, 0], low: '28', high: '47' },
    { sex: 'any', ages: [1, 7], low: '38', high: '47' },
    { sex: 'any', ages: [8, 14], low: '41', high: '48' },
    { sex: 'f', ages: [15, 18], low: '40', high: '49' },
    { sex: 'm', ages: [15, 18], low: '41', high: '51' },
    { sex: 'any', ages: [19, 120], low: '35', high: '50' },
  ],
  deviationCauses: [
    'Снижение: воспаление, цирроз, потеря через почки или кишечник, беременность. Повышение: обезвоживание, долго наложенный жгут.',
    'Low: inflammation, cirrhosis, loss through the kidneys or bowel, pregnancy. High: dehydration, a tourniquet left on for long.',
  ],
};

export const prealbumin: SampleAnalyte = {
  code: 'PALB',
  name: ['Преальбумин', 'Prealbumin'],
  ...measuredIn.gPerL,
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '0.02', high: '0.12' },
    { sex: 'any', ages: [0.041, 0], low: '0.05', high: '0.24' },
    { sex: 'any', ages: [1, 4], low: '0.12', high: '0.23' },
    { sex: 'any', ages: [5, 12], low: '0.14', high: '0.26' },
    { sex: 'any', ages: [13, 15], low: '0.18', high: '0.31' },
    { sex: 'f', ages: [16, 18], low: '0.17', high: '0.33' },
    { sex: 'm', ages: [16, 18], low: '0.2', high: '0.35' },
    { sex: 'any', ages: [19, 120], low: '0.16', high: '0.3' },
  ],
  deviationCauses: [
    'Снижение: воспаление, недоедание, болезни печени. Повышение: глюкокортикоиды, снижение функции почек.',
    'Low: inflammation, undernutrition, liver disease. High: corticosteroids, reduced kidney function.',
  ],
};

export const ceruloplasmin: SampleAnalyte = {
  code: 'CERU',
  name: ['Церулоплазмин', 'Ceruloplasmin'],
  ...measuredIn.gPerL,
  ranges: [{ sex: 'any', ages: [18, 120], low: '0.25', high: '0.43' }],
  deviationCauses: [
    'Снижение: болезнь Вильсона, нехватка меди, избыток цинка, потеря белка. Повышение: воспаление, беременность, эстрогены.',
    'Low: Wilson disease, lack of copper, excess zinc, protein loss. High: inflammation, pregnancy, oestrogens.',
  ],
};

export const antitrypsin: SampleAnalyte = {
  code: 'A1AT',
  name: ['Альфа-1-антитрипсин', 'Alpha-1 antitrypsin'],
  ...measuredIn.gPerL,
  ranges: [{ sex: 'any', ages: [18, 120], low: '1.5', high: '3.5' }],
  deviationCauses: [
    'Снижение: наследственный дефицит, потеря белка. Повышение: воспаление, беременность, эстрогены.',
    'Low: an inherited deficiency, protein loss. High: inflammation, pregnancy, oestrogens.',
  ],
};
