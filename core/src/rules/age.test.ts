import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { ageInDays, ageInYears, spokenAge } from './age';
import { addDays } from './calendar';

const birthDates = fc.nat(45_000).map((days) => addDays('1900-01-01', days));

test('a year is added on the birthday, and not the day before', () => {
  fc.assert(
    fc.property(birthDates, fc.integer({ min: 1, max: 110 }), (born, years) => {
      fc.pre(!born.endsWith('02-29'));
      const birthday = `${Number(born.slice(0, 4)) + years}${born.slice(4)}`;
      expect(ageInYears(born, birthday)).toBe(years);
      expect(ageInYears(born, addDays(birthday, -1))).toBe(years - 1);
    }),
  );
});

test('days are counted exactly, and whole years follow them', () => {
  fc.assert(
    fc.property(birthDates, fc.nat(40_000), (born, days) => {
      const date = addDays(born, days);
      expect(ageInDays(born, date)).toBe(days);
      expect(Math.abs(days / 365.25 - 0.5 - ageInYears(born, date))).toBeLessThan(0.51);
    }),
  );
});

test.each([
  ['2026-02-28', 17],
  ['2026-03-01', 18],
  ['2028-02-28', 19],
  ['2028-02-29', 20],
])('someone born on 29 February 2008 is, on %s, %i', (date, years) => {
  expect(ageInYears('2008-02-29', date)).toBe(years);
});

test.each([
  ['2026-01-31', 0, 'day'],
  ['2026-02-28', 28, 'day'],
  ['2026-03-01', 1, 'month'],
  ['2027-01-30', 11, 'month'],
  ['2027-01-31', 1, 'year'],
])('on %s a baby born on 31 January 2026 is %i %s old', (date, count, unit) => {
  expect(spokenAge('2026-01-31', date)).toEqual({ count, unit });
});

test.each(['Pacific/Kiritimati', 'America/Los_Angeles', 'Asia/Almaty'])(
  'a process in %s finds the same ages',
  (TZ) => {
    const script = `
      import { ageInDays, ageInYears } from '@lab/core/rules/age';
      import { dateIn } from '@lab/core/rules/calendar';
      for (const instant of ['2026-06-13T20:59:59Z', '2026-06-13T21:00:00Z']) {
        const date = dateIn('Europe/Moscow', instant);
        console.log([ageInYears('2008-06-14', date), ageInDays('2026-01-01', date)].join());
      }`;
    const args = ['--import=tsx', '--input-type=module', '-e', script];
    const printed = execFileSync(process.execPath, args, { env: { ...process.env, TZ } });
    expect(String(printed)).toBe('17,163\n18,164\n');
  },
);
