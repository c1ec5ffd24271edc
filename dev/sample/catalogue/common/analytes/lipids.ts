import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const cholesterol: SampleAnalyte = {
  code: 'CHOL',
  name: ['Холестерин общий', 'Cholesterol, total'],
  ...measuredIn.mmolPerL,
  loinc: '14647-2',
  ranges: [
    { sex: 'f', ages: [0, 0.041], low: '1.2', high: '3.23' },
    { sex: 'm', ages: [0, 0.041], low: '1.1', high: '2.82' },
    { sex: 'any', ages: [0.041, 0], low: '1.66', high: '6.13' },
    { sex: 'any', ages: [1, 18], low: '2.9', high: '5.4' },
    { sex: 'any', ages: [19, 120], high: '5.2' },
  ],
  deviationCauses: [
    'Снижение: недоедание, гипертиреоз, тяжёлые болезни печени. Повышение: насыщенные жиры в пище, наследственность, гипотиреоз, застой жёлчи, беременность.',
    'Low: undernutrition, an overactive thyroid, severe liver disease. High: saturated fat in the diet, heredity, an underactive thyroid, poor bile flow, pregnancy.',
  ],
};

export const hdl: SampleAnalyte = {
  code: 'HDL',
  name: ['Холестерин ЛПВП', 'HDL cholesterol'],
  ...measuredIn.mmolPerL,
  loinc: '14646-4',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '0.4', high: '1.08' },
    { sex: 'any', ages: [0.041, 0], low: '0.3', high: '1.85' },
    { sex: 'any', ages: [1, 3], low: '0.84', high: '1.63' },
    { sex: 'any', ages: [4, 12], low: '0.92', high: '1.88' },
    { sex: 'f', ages: [13, 18], low: '0.83', high: '1.86' },
    { sex: 'm', ages: [13, 18], low: '0.82', high: '1.77' },
    { sex: 'f', ages: [19, 120], low: '1.2' },
    { sex: 'm', ages: [19, 120], low: '1' },
  ],
  deviationCauses: [
    'Снижение: курение, малая подвижность, ожирение, диабет. Повышение: регулярные нагрузки, эстрогены, алкоголь, наследственность.',
    'Low: smoking, inactivity, obesity, diabetes. High: regular exercise, oestrogens, alcohol, heredity.',
  ],
};

export const ldl: SampleAnalyte = {
  code: 'LDL',
  name: ['Холестерин ЛПНП', 'LDL cholesterol'],
  ...measuredIn.mmolPerL,
  loinc: '22748-8',
  ranges: [{ sex: 'any', ages: [18, 120], high: '3' }],
  deviationCauses: [
    'Снижение: приём статинов, гипертиреоз, плохое всасывание. Повышение: насыщенные жиры в пище, семейная гиперхолестеринемия, гипотиреоз, болезни почек.',
    'Low: statins, an overactive thyroid, poor absorption. High: saturated fat in the diet, familial hypercholesterolaemia, an underactive thyroid, kidney disease.',
  ],
};

export const triglycerides: SampleAnalyte = {
  code: 'TRIG',
  name: ['Триглицериды', 'Triglycerides'],
  ...measuredIn.mmolPerL,
  loinc: '14927-8',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '0.93', high: '2.93' },
    { sex: 'any', ages: [0.041, 0], low: '0.6', high: '2.92' },
    { sex: 'any', ages: [1, 18], low: '0.5', high: '2.23' },
    { sex: 'any', ages: [19, 120], high: '1.7' },
  ],
  deviationCauses: [
    'Снижение: недоедание, плохое всасывание, гипертиреоз. Повышение: еда перед анализом, алкоголь, ожирение, диабет, наследственность.',
    'Low: undernutrition, poor absorption, an overactive thyroid. High: eating before the test, alcohol, obesity, diabetes, heredity.',
  ],
};

export const apoA1: SampleAnalyte = {
  code: 'APOA1',
  name: ['Аполипопротеин A1', 'Apolipoprotein A1'],
  ...measuredIn.gPerL,
  ranges: [
    { sex: 'f', ages: [0, 0.041], low: '0.71', high: '0.97' },
    { sex: 'm', ages: [0, 0.041], low: '0.62', high: '0.91' },
    { sex: 'any', ages: [0.041, 0], low: '0.53', high: '1.75' },
    { sex: 'any', ages: [1, 13], low: '0.8', high: '1.64' },
    { sex: 'any', ages: [14, 18], low: '0.72', high: '1.54' },
    { sex: 'f', ages: [19, 120], low: '1.4' },
    { sex: 'm', ages: [19, 120], low: '1.2' },
  ],
  deviationCauses: [
    'Снижение: курение, диабет, болезни печени, наследственность. Повышение: физическая активность, эстрогены, беременность.',
    'Low: smoking, diabetes, liver disease, heredity. High: exercise, oestrogens, pregnancy.',
  ],
};

export const apoB: SampleAnalyte = {
  code: 'APOB',
  name: ['Аполипопротеин B', 'Apolipoprotein B'],
  ...measuredIn.gPerL,
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '0.09', high: '0.67' },
    { sex: 'any', ages: [0.041, 0], low: '0.19', high: '1.23' },
    { sex: 'any', ages: [1, 5], low: '0.41', high: '0.93' },
    { sex: 'any', ages: [6, 18], low: '0.31', high: '0.84' },
    { sex: 'any', ages: [19, 120], high: '0.9' },
  ],
  deviationCauses: [
    'Снижение: приём статинов, плохое всасывание, наследственность. Повышение: наследственные нарушения обмена липидов, диабет, гипотиреоз.',
    'Low: statins, poor absorption, heredity. High: inherited lipid disorders, diabetes, an underactive thyroid.',
  ],
};

export const lipoproteinA: SampleAnalyte = {
  code: 'LPA',
  name: ['Липопротеин (a)', 'Lipoprotein(a)'],
  ...measuredIn.gPerL,
  ranges: [{ sex: 'any', ages: [18, 120], high: '0.3' }],
  deviationCauses: [
    'Повышение: прежде всего наследственность, реже болезни почек и гипотиреоз.',
    'High: mainly heredity, less often kidney disease or an underactive thyroid.',
  ],
};
