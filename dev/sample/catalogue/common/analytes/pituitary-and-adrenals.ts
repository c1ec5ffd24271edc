import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const cortisol: SampleAnalyte = {
  code: 'CORT',
  name: ['Кортизол (утро)', 'Cortisol, morning'],
  ...measuredIn.nmolPerL,
  ranges: [{ sex: 'any', ages: [18, 120], low: '102', high: '535' }],
  deviationCauses: [
    'Снижение: недостаточность надпочечников или гипофиза, приём или недавняя отмена глюкокортикоидов. Повышение: стресс, острая болезнь, эстрогены, беременность, синдром Кушинга.',
    'Low: adrenal or pituitary insufficiency, current or recently stopped corticosteroids. High: stress, acute illness, oestrogens, pregnancy, Cushing syndrome.',
  ],
};

export const urineCortisol: SampleAnalyte = {
  code: 'UFC',
  name: ['Кортизол свободный в суточной моче', 'Urine free cortisol, 24 h'],
  ...measuredIn.mcgPerDay,
  ranges: [{ sex: 'any', ages: [18, 120], low: '4', high: '50' }],
  deviationCauses: [
    'Снижение: неполный сбор мочи, снижение функции почек или надпочечников. Повышение: синдром Кушинга, тяжёлый стресс, алкоголь, очень обильное питьё.',
    'Low: an incomplete collection, reduced kidney or adrenal function. High: Cushing syndrome, severe stress, alcohol, drinking very large amounts.',
  ],
};

export const acth: SampleAnalyte = {
  code: 'ACTH',
  name: ['Адренокортикотропный гормон (АКТГ)', 'ACTH'],
  ...measuredIn.pgPerMl,
  loinc: '2141-0',
  ranges: [{ sex: 'any', ages: [18, 120], low: '10', high: '60' }],
  deviationCauses: [
    'Снижение: глюкокортикоиды, снижение функции гипофиза, опухоль надпочечника. Повышение: первичная недостаточность надпочечников, болезнь Кушинга, стресс.',
    'Low: corticosteroids, reduced pituitary function, an adrenal tumour. High: primary adrenal insufficiency, Cushing disease, stress.',
  ],
};

export const aldosterone: SampleAnalyte = {
  code: 'ALDO',
  name: ['Альдостерон', 'Aldosterone'],
  ...measuredIn.pgPerMl,
  deviationCauses: [
    'Снижение: много соли в пище, лакрица, недостаточность надпочечников. Повышение: первичный гиперальдостеронизм, мочегонные, сужение почечной артерии, мало соли в пище.',
    'Low: a salty diet, liquorice, adrenal insufficiency. High: primary aldosteronism, diuretics, a narrowed renal artery, a low-salt diet.',
  ],
};

export const renin: SampleAnalyte = {
  code: 'RENIN',
  name: ['Ренин', 'Renin'],
  ...measuredIn.milliIuPerL,
  deviationCauses: [
    'Снижение: первичный гиперальдостеронизм, бета-блокаторы, много соли в пище. Повышение: мочегонные, ингибиторы АПФ, обезвоживание, сужение почечной артерии.',
    'Low: primary aldosteronism, beta blockers, a salty diet. High: diuretics, ACE inhibitors, dehydration, a narrowed renal artery.',
  ],
};

export const growthHormone: SampleAnalyte = {
  code: 'GH',
  name: ['Соматотропный гормон (СТГ)', 'Growth hormone'],
  ...measuredIn.ngPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], high: '5' }],
  deviationCauses: [
    'Повышение: сон, нагрузка, голодание, стресс, акромегалия.',
    'High: sleep, exertion, fasting, stress, acromegaly.',
  ],
};

export const igf1: SampleAnalyte = {
  code: 'IGF1',
  name: ['Инсулиноподобный фактор роста 1', 'IGF-1'],
  ...measuredIn.ngPerMl,
  ranges: [
    { sex: 'any', ages: [16, 24], low: '182', high: '780' },
    { sex: 'any', ages: [25, 39], low: '114', high: '492' },
    { sex: 'any', ages: [40, 54], low: '90', high: '360' },
    { sex: 'any', ages: [55, 120], low: '71', high: '290' },
  ],
  deviationCauses: [
    'Снижение: нехватка гормона роста, недоедание, болезни печени, гипотиреоз. Повышение: половое созревание, беременность, акромегалия, лечение гормоном роста.',
    'Low: lack of growth hormone, undernutrition, liver disease, an underactive thyroid. High: puberty, pregnancy, acromegaly, growth hormone treatment.',
  ],
};
