import type { SampleAnalyte } from '../../sample-test';
import { measuredIn } from '../units';

export const sodium: SampleAnalyte = {
  code: 'NA',
  name: ['Натрий', 'Sodium'],
  ...measuredIn.mmolPerL,
  loinc: '2951-2',
  ranges: [{ sex: 'any', ages: [18, 120], low: '133', high: '146' }],
  deviationCauses: [
    'Снижение: мочегонные, рвота и диарея, задержка воды, недостаточность надпочечников. Повышение: нехватка питья, потеря воды при жаре и лихорадке, несахарный диабет.',
    'Low: diuretics, vomiting and diarrhoea, water retention, adrenal insufficiency. High: drinking too little, water loss in heat or fever, diabetes insipidus.',
  ],
};

export const potassium: SampleAnalyte = {
  code: 'K',
  name: ['Калий', 'Potassium'],
  ...measuredIn.mmolPerL,
  loinc: '2823-3',
  ranges: [{ sex: 'any', ages: [18, 120], low: '3.5', high: '5.3' }],
  deviationCauses: [
    'Снижение: мочегонные, рвота и диарея, нехватка магния, избыток альдостерона. Повышение: снижение функции почек, ингибиторы АПФ, спиронолактон, гемолиз в пробирке.',
    'Low: diuretics, vomiting and diarrhoea, lack of magnesium, excess aldosterone. High: reduced kidney function, ACE inhibitors, spironolactone, a haemolysed sample.',
  ],
};

export const chloride: SampleAnalyte = {
  code: 'CL',
  name: ['Хлор', 'Chloride'],
  ...measuredIn.mmolPerL,
  loinc: '2075-0',
  ranges: [{ sex: 'any', ages: [18, 120], low: '95', high: '108' }],
  deviationCauses: [
    'Снижение: рвота, мочегонные, задержка воды. Повышение: обезвоживание, диарея, болезни почечных канальцев, вливания физраствора.',
    'Low: vomiting, diuretics, water retention. High: dehydration, diarrhoea, kidney tubule disorders, saline infusions.',
  ],
};

export const bicarbonate: SampleAnalyte = {
  code: 'HCO3',
  name: ['Бикарбонаты', 'Bicarbonate'],
  ...measuredIn.mmolPerL,
  loinc: '1963-8',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '5', high: '20' },
    { sex: 'any', ages: [0.041, 0], low: '10', high: '24' },
    { sex: 'any', ages: [1, 4], low: '14', high: '24' },
    { sex: 'any', ages: [5, 14], low: '17', high: '26' },
    { sex: 'f', ages: [15, 18], low: '17', high: '26' },
    { sex: 'm', ages: [15, 18], low: '18', high: '28' },
    { sex: 'any', ages: [19, 120], low: '22', high: '29' },
  ],
  deviationCauses: [
    'Снижение: диарея, болезни почек, кетоацидоз, контакт пробы с воздухом. Повышение: рвота, мочегонные, хроническая дыхательная недостаточность.',
    'Low: diarrhoea, kidney disease, ketoacidosis, a sample exposed to air. High: vomiting, diuretics, chronic respiratory failure.',
  ],
};

export const calcium: SampleAnalyte = {
  code: 'CA',
  name: ['Кальций общий', 'Calcium, total'],
  ...measuredIn.mmolPerL,
  loinc: '2000-8',
  ranges: [
    { sex: 'any', ages: [0, 0], low: '2.13', high: '2.74' },
    { sex: 'any', ages: [1, 18], low: '2.29', high: '2.63' },
    { sex: 'any', ages: [19, 120], low: '2.15', high: '2.51' },
  ],
  deviationCauses: [
    'Снижение: низкий альбумин, нехватка витамина D или магния, гипопаратиреоз, болезни почек. Повышение: гиперпаратиреоз, избыток витамина D, тиазидные мочегонные, некоторые опухоли.',
    'Low: low albumin, lack of vitamin D or magnesium, underactive parathyroids, kidney disease. High: overactive parathyroids, excess vitamin D, thiazide diuretics, some tumours.',
  ],
};

export const ionisedCalcium: SampleAnalyte = {
  code: 'ICA',
  name: ['Кальций ионизированный', 'Calcium, ionised'],
  ...measuredIn.mmolPerL,
  loinc: '1995-0',
  ranges: [{ sex: 'any', ages: [18, 120], low: '1.12', high: '1.23' }],
  deviationCauses: [
    'Снижение: гипопаратиреоз, нехватка витамина D или магния, учащённое дыхание. Повышение: гиперпаратиреоз, избыток витамина D, закисление крови, некоторые опухоли.',
    'Low: underactive parathyroids, lack of vitamin D or magnesium, rapid breathing. High: overactive parathyroids, excess vitamin D, acidosis, some tumours.',
  ],
};

export const magnesium: SampleAnalyte = {
  code: 'MG',
  name: ['Магний', 'Magnesium'],
  ...measuredIn.mmolPerL,
  loinc: '2601-3',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '0.82', high: '1.62' },
    { sex: 'any', ages: [0.041, 0], low: '0.81', high: '1.27' },
    { sex: 'any', ages: [1, 18], low: '0.86', high: '1.17' },
    { sex: 'any', ages: [19, 120], low: '0.7', high: '1' },
  ],
  deviationCauses: [
    'Снижение: диарея, алкоголь, мочегонные, долгий приём омепразола. Повышение: снижение функции почек, слабительные и антациды с магнием.',
    'Low: diarrhoea, alcohol, diuretics, long use of omeprazole. High: reduced kidney function, magnesium laxatives and antacids.',
  ],
};

export const phosphate: SampleAnalyte = {
  code: 'PHOS',
  name: ['Фосфор неорганический', 'Phosphate'],
  ...measuredIn.mmolPerL,
  loinc: '14879-1',
  ranges: [
    { sex: 'any', ages: [0, 0.041], low: '1.8', high: '3.4' },
    { sex: 'any', ages: [0.041, 0], low: '1.54', high: '2.72' },
    { sex: 'any', ages: [1, 4], low: '1.38', high: '2.19' },
    { sex: 'any', ages: [5, 12], low: '1.33', high: '1.92' },
    { sex: 'f', ages: [13, 15], low: '1.02', high: '1.79' },
    { sex: 'm', ages: [13, 15], low: '1.14', high: '1.99' },
    { sex: 'any', ages: [16, 18], low: '0.95', high: '1.62' },
    { sex: 'f', ages: [19, 120], low: '0.85', high: '1.5' },
    { sex: 'm', ages: [19, 49], low: '0.75', high: '1.65' },
    { sex: 'm', ages: [50, 120], low: '0.75', high: '1.35' },
  ],
  deviationCauses: [
    'Снижение: нехватка витамина D, гиперпаратиреоз, алкоголь, антациды. Повышение: снижение функции почек, гипопаратиреоз, избыток витамина D.',
    'Low: lack of vitamin D, overactive parathyroids, alcohol, antacids. High: reduced kidney function, underactive parathyroids, excess vitamin D.',
  ],
};
