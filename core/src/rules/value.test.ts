import fc from 'fast-check';
import { displayOf, parseBound, parseValue } from './value';

test.each([
  ['5,20', '5.20'],
  [' 05.100 ', '05.100'],
  [0, '0'],
  [1e-7, '0.0000001'],
  ['≤ 0,004', '<=0.004'],
  ['≥60', '>=60'],
  ['−2,0', '-2.0'],
  [',5', '0.5'],
  ['1,5E+3', '1.5E+3'],
  ['-1e15', '-1e15'],
])('%j is the number %s', (given, display) => {
  const value = parseValue(given);
  expect([value.kind, displayOf(value)]).toEqual(['number', display]);
});

test.each(['1:320', '<1:10'])('the titre %s is text', (text) => {
  expect(parseValue(text)).toEqual({ kind: 'text', text });
});

test('what is not one whole number of a sane size is refused', () => {
  const broken = ['', ' ', '5,9,1', '5..2', '12abc', '5.', '1 000', '<', '3-5', '0x10', '1e', NaN];
  const extreme = ['1000000000000000.1', '-2e15', '1e-400', '1e99999', Infinity];
  expect([...broken, ...extreme].filter((each) => parseValue(each).kind !== 'refused')).toEqual([]);
});

test('a bound is a plain number', () => {
  expect(['3,0', 0, '<5', '1:64', ''].map(parseBound)).toEqual(['3.0', '0', null, null, null]);
});

test('every digit and the comparator survive, with a comma or a point', () => {
  const digits = fc.stringMatching(/^-?\d{1,12}(\.\d{1,20})?$/);
  const comparators = fc.constantFrom(null, '<', '<=', '>', '>=');
  fc.assert(
    fc.property(digits, comparators, fc.constantFrom(',', '.'), (digits, comparator, mark) => {
      const typed = `${comparator ?? ''} ${digits.replace('.', mark)}`;
      expect(parseValue(typed)).toEqual({ kind: 'number', comparator, digits });
    }),
  );
});

test('whatever is accepted reads back the same from its display', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'00159.,-<=≥e: '), maxLength: 6 });
  fc.assert(
    fc.property(typed, (text) => {
      const value = parseValue(text);
      fc.pre(value.kind !== 'refused');
      expect(parseValue(displayOf(value))).toEqual(value);
    }),
  );
});
