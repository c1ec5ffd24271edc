import { doubtAbout } from './plausibility';
import { parseValue } from './value';

test.each([
  ['49', '4.1', '5.9', 4.8, 'previous above 10'],
  ['0.49', '4.1', '5.9', null, 'range below 8'],
  ['49', '4.1', '5.9', null, 'range above 8'],
  ['0', '4.1', '5.9', 4.8, 'range below null'],
  ['-1', '0', '5', null, 'range below null'],
  ['140', '15', '150', 15, 'previous above 9'],
  ['7.5', '4.1', '5.9', 4.8, null],
  ['80', '15', '150', 20, null],
  ['0', '0', '5', 2, null],
  ['-3', '-2', '2', 1, null],
  ['1:320', '0', '1', 1, null],
  ['900', null, null, null, null],
])('%s against %s to %s, after %s: %s', (value, low, high, previous, expected) => {
  const doubt = doubtAbout(parseValue(value), { low, high }, previous);
  expect(doubt && `${doubt.against} ${doubt.direction} ${doubt.times}`).toBe(expected);
});
