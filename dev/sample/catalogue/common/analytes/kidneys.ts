import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const creatinine: SampleAnalyte = {
  code: 'CREA',
  name: ['Креатинин', 'Creatinine'],
  ...measuredIn.mcmolPerL,
  loinc: '14682-9',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '29', high: '82' },
    { sex: 'any', ages: [0.041, 1], low: '9', high: '32' },
    { sex: 'any', ages: [2, 4], low: '18', high: '38' },
    { sex: 'any', ages: [5, 11], low: '27', high: '54' },
    { sex: 'any', ages: [12, 14], low: '40', high: '72' },
    { sex: 'f', ages: [15, 18], low: '43', high: '74' },
    { sex: 'm', ages: [15, 18], low: '55', high: '96' },
    { sex: 'f', ages: [19, 120], low: '50', high: '90' },
    { sex: 'm', ages: [19, 120], low: '60', high: '100' },
  ],
  deviationCauses: [
    'Снижение: малая мышечная масса, беременность. Повышение: снижение функции почек, обезвоживание, большая мышечная масса, приём креатина.',
    'Low: low muscle mass, pregnancy. High: reduced kidney function, dehydration, large muscle mass, creatine supplements.',
  ],
};

export const urea: SampleAnalyte = {
  code: 'UREA',
  name: ['Мочевина', 'Urea'],
  ...measuredIn.mmolPerL,
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '1', high: '8.2' },
    { sex: 'any', ages: [0.041, 0], low: '1.2', high: '6' },
    { sex: 'any', ages: [1, 9], low: '3.2', high: '7.9' },
    { sex: 'f', ages: [10, 18], low: '2.6', high: '6.8' },
    { sex: 'm', ages: [10, 18], low: '2.6', high: '7.5' },
    { sex: 'any', ages: [19, 120], low: '2.5', high: '7.8' },
  ],
  deviationCauses: [
    'Снижение: мало белка в пище, беременность, тяжёлые болезни печени. Повышение: обезвоживание, снижение функции почек, много белка в пище, желудочное кровотечение.',
    'Low: a low-protein diet, pregnancy, severe liver disease. High: dehydration, reduced kidney function, a high-protein diet, stomach bleeding.',
  ],
};

export const uricAcid: SampleAnalyte = {
  code: 'URIC',
  name: ['Мочевая кислота', 'Uric acid'],
  ...measuredIn.mcmolPerL,
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '164', high: '757' },
    { sex: 'any', ages: [0.041, 0], low: '94', high: '377' },
    { sex: 'any', ages: [1, 11], low: '106', high: '289' },
    { sex: 'f', ages: [12, 18], low: '153', high: '349' },
    { sex: 'm', ages: [12, 18], low: '156', high: '454' },
    { sex: 'f', ages: [19, 120], low: '140', high: '360' },
    { sex: 'm', ages: [19, 120], low: '200', high: '430' },
  ],
  deviationCauses: [
    'Снижение: аллопуринол и подобные препараты, потеря через почки. Повышение: подагра, мясо и алкоголь, мочегонные, ожирение, снижение функции почек.',
    'Low: allopurinol and similar medicines, loss through the kidneys. High: gout, meat and alcohol, diuretics, obesity, reduced kidney function.',
  ],
};

export const egfr: SampleAnalyte = {
  code: 'EGFR',
  name: ['Расчётная СКФ (CKD-EPI)', 'Estimated GFR (CKD-EPI)'],
  ...measuredIn.filtrationRate,
  deviationCauses: [
    'Снижение: болезни почек, обезвоживание, пожилой возраст. Повышение: беременность, малая мышечная масса.',
    'Low: kidney disease, dehydration, older age. High: pregnancy, low muscle mass.',
  ],
};

export const cystatinC: SampleAnalyte = {
  code: 'CYSC',
  name: ['Цистатин C', 'Cystatin C'],
  ...measuredIn.mgPerL,
  deviationCauses: [
    'Снижение: гипотиреоз. Повышение: снижение функции почек, глюкокортикоиды, гипертиреоз.',
    'Low: an underactive thyroid. High: reduced kidney function, corticosteroids, an overactive thyroid.',
  ],
};

export const creatinineClearance: SampleAnalyte = {
  code: 'CRCL',
  name: ['Клиренс креатинина', 'Creatinine clearance'],
  ...measuredIn.filtrationRate,
  ranges: [{ sex: 'any', ages: [18, 120], low: '90', high: '140' }],
  deviationCauses: [
    'Снижение: болезни почек, сердечная недостаточность, неполный сбор мочи. Повышение: беременность, ранняя стадия диабета, сбор дольше суток.',
    'Low: kidney disease, heart failure, an incomplete collection. High: pregnancy, early diabetes, collecting for more than a day.',
  ],
};
