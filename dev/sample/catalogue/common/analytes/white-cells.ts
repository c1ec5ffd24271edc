import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const neutrophils: SampleAnalyte = {
  code: 'NEUT',
  name: ['Нейтрофилы, абс.', 'Neutrophils, absolute'],
  ...measuredIn.billionsPerL,
  ranges: [
    { sex: 'any', ages: [1, 1], low: '1', high: '7' },
    { sex: 'any', ages: [2, 5], low: '1.5', high: '8' },
    { sex: 'any', ages: [6, 11], low: '2', high: '8' },
    { sex: 'any', ages: [18, 120], low: '2', high: '7' },
  ],
  deviationCauses: [
    'Снижение: вирусные инфекции, лекарства, химиотерапия, наследственная особенность. Повышение: бактериальные инфекции, травма, нагрузка, глюкокортикоиды, беременность.',
    'Low: viral infections, medicines, chemotherapy, an inherited trait. High: bacterial infections, injury, exertion, corticosteroids, pregnancy.',
  ],
};

export const lymphocytes: SampleAnalyte = {
  code: 'LYMPH',
  name: ['Лимфоциты, абс.', 'Lymphocytes, absolute'],
  ...measuredIn.billionsPerL,
  ranges: [
    { sex: 'any', ages: [1, 1], low: '3.5', high: '11' },
    { sex: 'any', ages: [6, 11], low: '1', high: '5' },
    { sex: 'any', ages: [18, 120], low: '1', high: '3' },
  ],
  deviationCauses: [
    'Снижение: острая болезнь, глюкокортикоиды, иммунодефицит. Повышение: вирусные инфекции, коклюш, болезни лимфоидной ткани.',
    'Low: acute illness, corticosteroids, immune deficiency. High: viral infections, whooping cough, lymphoid disorders.',
  ],
};

export const monocytes: SampleAnalyte = {
  code: 'MONO',
  name: ['Моноциты, абс.', 'Monocytes, absolute'],
  ...measuredIn.billionsPerL,
  ranges: [
    { sex: 'any', ages: [1, 1], low: '0.2', high: '1' },
    { sex: 'any', ages: [2, 5], low: '0.2', high: '1' },
    { sex: 'any', ages: [6, 11], low: '0.2', high: '1' },
    { sex: 'any', ages: [18, 120], low: '0.2', high: '1' },
  ],
  deviationCauses: [
    'Снижение: глюкокортикоиды, угнетение костного мозга. Повышение: выздоровление после инфекции, хроническое воспаление, болезни крови.',
    'Low: corticosteroids, bone marrow suppression. High: recovery from infection, chronic inflammation, blood disorders.',
  ],
};

export const eosinophils: SampleAnalyte = {
  code: 'EOS',
  name: ['Эозинофилы, абс.', 'Eosinophils, absolute'],
  ...measuredIn.billionsPerL,
  ranges: [
    { sex: 'any', ages: [1, 1], low: '0.1', high: '1' },
    { sex: 'any', ages: [2, 5], low: '0.1', high: '1' },
    { sex: 'any', ages: [6, 11], low: '0.1', high: '1' },
    { sex: 'any', ages: [18, 120], low: '0.02', high: '0.5' },
  ],
  deviationCauses: [
    'Снижение: острая инфекция, стресс, глюкокортикоиды. Повышение: аллергия, астма, паразиты, реакция на лекарство.',
    'Low: acute infection, stress, corticosteroids. High: allergy, asthma, parasites, a drug reaction.',
  ],
};

export const basophils: SampleAnalyte = {
  code: 'BASO',
  name: ['Базофилы, абс.', 'Basophils, absolute'],
  ...measuredIn.billionsPerL,
  ranges: [{ sex: 'any', ages: [18, 120], low: '0.02', high: '0.1' }],
  deviationCauses: [
    'Повышение: аллергия, хроническое воспаление, болезни костного мозга. Низкие значения часто бывают у здоровых людей.',
    'High: allergy, chronic inflammation, bone marrow disease. Low values are common in healthy people.',
  ],
};

export const neutrophilShare: SampleAnalyte = {
  code: 'NEUTP',
  name: ['Нейтрофилы, %', 'Neutrophils, %'],
  ...measuredIn.percent,
  loinc: '770-8',
  ranges: [{ sex: 'any', ages: [18, 120], low: '40', high: '80' }],
  deviationCauses: [
    'Снижение: вирусные инфекции, рост доли лимфоцитов. Повышение: бактериальные инфекции, воспаление, стресс.',
    'Low: viral infections, a larger share of lymphocytes. High: bacterial infections, inflammation, stress.',
  ],
};

export const lymphocyteShare: SampleAnalyte = {
  code: 'LYMPHP',
  name: ['Лимфоциты, %', 'Lymphocytes, %'],
  ...measuredIn.percent,
  loinc: '736-9',
  ranges: [{ sex: 'any', ages: [18, 120], low: '20', high: '40' }],
  deviationCauses: [
    'Снижение: рост доли нейтрофилов, глюкокортикоиды. Повышение: вирусные инфекции, снижение числа нейтрофилов.',
    'Low: a larger share of neutrophils, corticosteroids. High: viral infections, fewer neutrophils.',
  ],
};

export const monocyteShare: SampleAnalyte = {
  code: 'MONOP',
  name: ['Моноциты, %', 'Monocytes, %'],
  ...measuredIn.percent,
  loinc: '5905-5',
  ranges: [{ sex: 'any', ages: [18, 120], low: '2', high: '10' }],
  deviationCauses: [
    'Снижение: рост доли других лейкоцитов, глюкокортикоиды. Повышение: период выздоровления, затяжные инфекции.',
    'Low: a larger share of other white cells, corticosteroids. High: convalescence, lingering infections.',
  ],
};

export const eosinophilShare: SampleAnalyte = {
  code: 'EOSP',
  name: ['Эозинофилы, %', 'Eosinophils, %'],
  ...measuredIn.percent,
  loinc: '713-8',
  ranges: [{ sex: 'any', ages: [18, 120], low: '1', high: '6' }],
  deviationCauses: [
    'Снижение: острое воспаление, глюкокортикоиды. Повышение: аллергия, паразиты, болезни кожи.',
    'Low: acute inflammation, corticosteroids. High: allergy, parasites, skin disease.',
  ],
};

export const basophilShare: SampleAnalyte = {
  code: 'BASOP',
  name: ['Базофилы, %', 'Basophils, %'],
  ...measuredIn.percent,
  loinc: '706-2',
  ranges: [{ sex: 'any', ages: [18, 120], low: '0', high: '1' }],
  deviationCauses: [
    'Повышение: аллергия, гипотиреоз, болезни костного мозга.',
    'High: allergy, an underactive thyroid, bone marrow disease.',
  ],
};

export const bandNeutrophils: SampleAnalyte = {
  code: 'BAND',
  name: ['Нейтрофилы палочкоядерные, %', 'Band neutrophils, %'],
  ...measuredIn.percent,
  ranges: [{ sex: 'any', ages: [18, 120], low: '0', high: '5' }],
  deviationCauses: [
    'Повышение: острая бактериальная инфекция, травма, операция.',
    'High: acute bacterial infection, injury, surgery.',
  ],
};

export const segmentedNeutrophils: SampleAnalyte = {
  code: 'SEG',
  name: ['Нейтрофилы сегментоядерные, %', 'Segmented neutrophils, %'],
  ...measuredIn.percent,
  ranges: [{ sex: 'any', ages: [18, 120], low: '50', high: '70' }],
  deviationCauses: [
    'Снижение: вирусные инфекции, действие лекарств. Повышение: бактериальные инфекции, стресс, глюкокортикоиды.',
    'Low: viral infections, medicines. High: bacterial infections, stress, corticosteroids.',
  ],
};
