import { rangeText } from './range-text';

test.each([
  ['ru', { low: '3.0', high: '5.20' }, '3,0–5,20'],
  ['en', { low: '0', high: '0.5' }, '0–0.5'],
  ['en', { low: '-2', high: '2' }, '-2 … 2'],
  ['en', { low: null, high: '0' }, '≤\u00a00'],
  ['en', { low: '60', high: null }, '≥\u00a060'],
  ['ru', { low: null, high: '0.5', text: '<0.5 mg' }, '<0.5 mg'],
  ['ru', { low: null, high: null }, ''],
])('in %s, %j reads %s', (locale, range, text) => {
  expect(rangeText(locale, range)).toBe(text);
});
