import fc from 'fast-check';
import { flagOf, isOutOfRange, shownFlag } from './flag';
import { parseValue } from './value';

const flag = (value, low, high) => flagOf(parseValue(value), { low, high });

test.each([
  ['5.2', '3.0', '5.0', 'high'],
  ['5.00', '3', '5', 'normal'],
  ['3', '3.0', '5', 'normal'],
  ['5.000000000000000000000001', '3', '5', 'high'],
  ['0', '0.1', null, 'low'],
  ['-7', null, '5', 'normal'],
  ['4', null, null, 'none'],
  ['1:320', '0', '5', 'none'],
  ['<0.5', '0', '5', 'normal'],
  ['<0.5', '0.2', '5', 'none'],
  ['<0.5', '0.5', '5', 'low'],
  ['<=0.5', '0.5', '5', 'none'],
  ['<6', '0', '5', 'none'],
  ['>5', '0', '5', 'high'],
  ['>=5', '0', '5', 'none'],
  ['>60', '60', null, 'normal'],
])('%s against %s to %s is %s', (value, low, high, expected) => {
  expect(flag(value, low, high)).toBe(expected);
});

test('a comparator gives a flag only if all the numbers that it stands for do', () => {
  const halves = Array.from({ length: 29 }, (_, i) => i / 2 - 7);
  const STANDS_FOR = {
    '<': (n, limit) => n < limit,
    '<=': (n, limit) => n <= limit,
    '>': (n, limit) => n > limit,
    '>=': (n, limit) => n >= limit,
  };
  const small = fc.integer({ min: -4, max: 4 });
  const signs = fc.constantFrom(...Object.keys(STANDS_FOR));
  fc.assert(
    fc.property(signs, small, fc.option(small), fc.option(small), (sign, limit, low, high) => {
      fc.pre(low === null || high === null || low <= high);
      const bounds = [low, high].map((end) => end?.toString() ?? null);
      let numbers = halves.filter((n) => STANDS_FOR[sign](n, limit));
      if (sign[0] === '<' && low === 0 && numbers.includes(0))
        numbers = numbers.filter((n) => n >= 0);
      const flags = [...new Set(numbers.map((n) => flag(n, ...bounds)))];
      expect(flag(sign + limit, ...bounds)).toBe(flags.length === 1 ? flags[0] : 'none');
    }),
    { numRuns: 1000 },
  );
});

test('what the lab marks as abnormal is never shown as normal', () => {
  expect(shownFlag({ flag: 'normal', marks: ['abnormal'] })).toBe('abnormal');
  expect(shownFlag({ flag: 'high', marks: ['critical'] })).toBe('high');
  expect(isOutOfRange({ flag: 'none', marks: ['critical'] })).toBe(true);
  expect(isOutOfRange({ flag: 'none', marks: ['resistant'] })).toBe(false);
});
