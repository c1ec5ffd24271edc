import { isSameUnit, isUnitOf } from './unit';

test('only the listed spellings are one unit', () => {
  const analyte = { unit: 'мкг/л', unitEn: '\u00b5g/L', unitAliases: ['ng/mL'] };
  const spellings = ['мкг/л', '\u03bcg/l', 'ng / ml', 'мг/л', 'ug/L', ''];
  expect(spellings.filter((unit) => isUnitOf(analyte, unit))).toEqual(spellings.slice(0, 3));
});

test('case tells grams from billions of cells', () => {
  expect(isSameUnit('g/L', 'G/L')).toBe(false);
});
