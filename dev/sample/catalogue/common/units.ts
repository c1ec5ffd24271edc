import type { SampleAnalyte } from '../sample-test';

/**
 * Values are never converted, so an alias must give the very same number (µg/L and ng/mL).
 * «Ед» has no UCUM code here: UCUM's U is the enzyme unit, and an assay's own units are not.
 */
export const measuredIn = {
  percent: { unit: ['%', '%'], ucum: '%' },
  gPerL: { unit: ['г/л', 'g/L'], ucum: 'g/L' },
  mgPerL: { unit: ['мг/л', 'mg/L'], ucum: 'mg/L', unitAliases: ['мкг/мл', 'µg/mL', 'ug/mL'] },
  mcgPerMl: { unit: ['мкг/мл', 'µg/mL'], ucum: 'ug/mL', unitAliases: ['ug/mL', 'мг/л', 'mg/L'] },
  mcgPerDl: { unit: ['мкг/дл', 'µg/dL'], ucum: 'ug/dL', unitAliases: ['ug/dL'] },
  mcgPerL: { unit: ['мкг/л', 'µg/L'], ucum: 'ug/L', unitAliases: ['ug/L', 'нг/мл', 'ng/mL'] },
  ngPerMl: { unit: ['нг/мл', 'ng/mL'], ucum: 'ng/mL', unitAliases: ['мкг/л', 'µg/L', 'ug/L'] },
  pgPerMl: { unit: ['пг/мл', 'pg/mL'], ucum: 'pg/mL', unitAliases: ['нг/л', 'ng/L'] },
  mmolPerL: { unit: ['ммоль/л', 'mmol/L'], ucum: 'mmol/L' },
  mcmolPerL: { unit: ['мкмоль/л', 'µmol/L'], ucum: 'umol/L', unitAliases: ['umol/L'] },
  nmolPerL: { unit: ['нмоль/л', 'nmol/L'], ucum: 'nmol/L' },
  pmolPerL: { unit: ['пмоль/л', 'pmol/L'], ucum: 'pmol/L' },
  unitsPerL: { unit: ['Ед/л', 'U/L'], unitAliases: ['МЕ/л', 'IU/L', '[IU]/L'] },
  unitsPerMl: { unit: ['Ед/мл', 'U/mL'], unitAliases: ['кЕд/л', 'kU/L'] },
  milliUnitsPerMl: {
    unit: ['мЕд/мл', 'mU/mL'],
    unitAliases: ['мМЕ/мл', 'mIU/mL', 'm[IU]/mL', 'IU/L'],
  },
  microUnitsPerMl: {
    unit: ['мкЕд/мл', 'µU/mL'],
    unitAliases: ['uU/mL', 'мкМЕ/мл', 'uIU/mL', 'u[IU]/mL', 'mIU/L'],
  },
  iuPerL: { unit: ['МЕ/л', 'IU/L'], ucum: '[IU]/L', unitAliases: ['[IU]/L'] },
  iuPerMl: {
    unit: ['МЕ/мл', 'IU/mL'],
    ucum: '[IU]/mL',
    unitAliases: ['[IU]/mL', 'кМЕ/л', 'kIU/L'],
  },
  milliIuPerL: {
    unit: ['мМЕ/л', 'mIU/L'],
    ucum: 'm[IU]/L',
    unitAliases: ['m[IU]/L', 'мЕд/л', 'mU/L', 'мкМЕ/мл', 'µIU/mL', 'uIU/mL'],
  },
  milliIuPerMl: {
    unit: ['мМЕ/мл', 'mIU/mL'],
    ucum: 'm[IU]/mL',
    unitAliases: ['m[IU]/mL', 'мЕд/мл', 'МЕ/л', 'IU/L'],
  },
  billionsPerL: {
    unit: ['10^9/л', '10^9/L'],
    ucum: '10*9/L',
    unitAliases: ['10*9/L', '×10⁹/л', 'тыс/мкл', '10*3/uL'],
  },
  trillionsPerL: {
    unit: ['10^12/л', '10^12/L'],
    ucum: '10*12/L',
    unitAliases: ['10*12/L', '×10¹²/л', 'млн/мкл', '10*6/uL'],
  },
  cellsPerMcl: { unit: ['кл/мкл', 'cells/µL'], ucum: '/uL', unitAliases: ['cells/uL', '/uL'] },
  perMl: { unit: ['в 1 мл', 'per mL'], ucum: '/mL', unitAliases: ['/mL'] },
  perField: {
    unit: ['в п/зр', 'per HPF'],
    ucum: '/[HPF]',
    unitAliases: ['в поле зрения', '/HPF', '/[HPF]'],
  },
  femtolitres: { unit: ['фл', 'fL'], ucum: 'fL' },
  picograms: { unit: ['пг', 'pg'], ucum: 'pg' },
  mmPerHour: { unit: ['мм/ч', 'mm/h'], ucum: 'mm/h', unitAliases: ['мм/час', 'mm/hr'] },
  seconds: { unit: ['с', 's'], ucum: 's', unitAliases: ['сек', 'sec'] },
  mgPerDay: { unit: ['мг/сут', 'mg/24 h'], ucum: 'mg/(24.h)', unitAliases: ['mg/d', 'mg/(24.h)'] },
  mcgPerDay: {
    unit: ['мкг/сут', 'µg/24 h'],
    ucum: 'ug/(24.h)',
    unitAliases: ['ug/d', 'ug/(24.h)'],
  },
  mmolPerDay: {
    unit: ['ммоль/сут', 'mmol/24 h'],
    ucum: 'mmol/(24.h)',
    unitAliases: ['mmol/d', 'mmol/(24.h)'],
  },
  mgPerG: { unit: ['мг/г', 'mg/g'], ucum: 'mg/g' },
  mcgPerG: { unit: ['мкг/г', 'µg/g'], ucum: 'ug/g', unitAliases: ['ug/g', 'мг/кг', 'mg/kg'] },
  filtrationRate: {
    unit: ['мл/мин/1,73 м2', 'mL/min/1.73 m²'],
    ucum: 'mL/min/{1.73_m2}',
    unitAliases: ['мл/мин/1,73 м²', 'mL/min/1.73m2', 'mL/min/{1.73_m2}'],
  },
} as const satisfies Record<string, Pick<SampleAnalyte, 'unit' | 'ucum' | 'unitAliases'>>;
