import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const vitaminD: SampleAnalyte = {
  code: 'VITD',
  name: ['Витамин D, 25-OH', 'Vitamin D, 25-OH'],
  ...measuredIn.ngPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], low: '20', high: '50' }],
  deviationCauses: [
    'Снижение: мало солнца, ожирение, плохое всасывание, противосудорожные препараты. Повышение: приём высоких доз витамина D.',
    'Low: little sunlight, obesity, poor absorption, anti-seizure medicines. High: high doses of vitamin D.',
  ],
};

export const vitaminB12: SampleAnalyte = {
  code: 'B12',
  name: ['Витамин B12', 'Vitamin B12'],
  ...measuredIn.pgPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], low: '197', high: '771' }],
  deviationCauses: [
    'Снижение: веганское питание, атрофический гастрит, операции на желудке, метформин. Повышение: приём витамина, болезни печени, почек или крови.',
    'Low: a vegan diet, atrophic gastritis, stomach surgery, metformin. High: supplements, or liver, kidney or blood disease.',
  ],
};

export const folate: SampleAnalyte = {
  code: 'FOL',
  name: ['Фолиевая кислота', 'Folate'],
  ...measuredIn.ngPerMl,
  ranges: [{ sex: 'any', ages: [18, 120], low: '3.1', high: '20.5' }],
  deviationCauses: [
    'Снижение: мало зелени и бобовых в пище, алкоголь, целиакия, некоторые лекарства. Повышение: приём добавок, недавняя еда.',
    'Low: few greens and pulses in the diet, alcohol, coeliac disease, some medicines. High: supplements, a recent meal.',
  ],
};

export const vitaminA: SampleAnalyte = {
  code: 'VITA',
  name: ['Витамин A (ретинол)', 'Vitamin A'],
  ...measuredIn.mcmolPerL,
  ranges: [
    { sex: 'any', ages: [0, 6], low: '0.7', high: '1.5' },
    { sex: 'any', ages: [7, 12], low: '0.9', high: '1.71' },
    { sex: 'any', ages: [13, 19], low: '0.91', high: '2.51' },
    { sex: 'any', ages: [20, 120], low: '1.05', high: '2.8' },
  ],
  deviationCauses: [
    'Снижение: плохое всасывание жиров, недоедание, болезни печени, воспаление. Повышение: избыток добавок, снижение функции почек.',
    'Low: poor fat absorption, undernutrition, liver disease, inflammation. High: excess supplements, reduced kidney function.',
  ],
};

export const vitaminE: SampleAnalyte = {
  code: 'VITE',
  name: ['Витамин E (токоферол)', 'Vitamin E'],
  ...measuredIn.mcmolPerL,
  ranges: [
    { sex: 'any', ages: [0, 0], low: '11.5', high: '24.4' },
    { sex: 'any', ages: [1, 6], low: '7', high: '21' },
    { sex: 'any', ages: [7, 12], low: '10', high: '21' },
    { sex: 'any', ages: [13, 19], low: '13', high: '24' },
    { sex: 'any', ages: [20, 120], low: '9.5', high: '41.5' },
  ],
  deviationCauses: [
    'Снижение: плохое всасывание жиров, застой жёлчи, муковисцидоз. Повышение: приём добавок, высокие липиды крови.',
    'Low: poor fat absorption, poor bile flow, cystic fibrosis. High: supplements, high blood lipids.',
  ],
};

export const zinc: SampleAnalyte = {
  code: 'ZN',
  name: ['Цинк', 'Zinc'],
  ...measuredIn.mcmolPerL,
  ranges: [
    { sex: 'f', ages: [18, 120], low: '11', high: '18' },
    { sex: 'm', ages: [18, 120], low: '11', high: '20' },
  ],
  deviationCauses: [
    'Снижение: однообразное питание, болезни кишечника, воспаление, низкий альбумин. Повышение: приём добавок, гемолиз или загрязнение пробы.',
    'Low: a limited diet, bowel disease, inflammation, low albumin. High: supplements, a haemolysed or contaminated sample.',
  ],
};

export const selenium: SampleAnalyte = {
  code: 'SE',
  name: ['Селен', 'Selenium'],
  ...measuredIn.mcmolPerL,
  ranges: [
    { sex: 'any', ages: [0, 0.5], low: '0.3', high: '0.54' },
    { sex: 'any', ages: [0.5, 1], low: '0.38', high: '0.74' },
    { sex: 'any', ages: [5, 15], low: '0.8', high: '1.22' },
    { sex: 'any', ages: [16, 120], low: '0.8', high: '1.4' },
  ],
  deviationCauses: [
    'Снижение: мало селена в пище, плохое всасывание, воспаление. Повышение: избыток добавок или бразильских орехов, контакт на производстве.',
    'Low: little selenium in the diet, poor absorption, inflammation. High: excess supplements or Brazil nuts, exposure at work.',
  ],
};
