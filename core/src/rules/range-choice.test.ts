import fc from 'fast-check';
import { addDays } from './calendar';
import { bandsTie, chooseRange, subjectOn } from './range-choice';

const band = (sex, ageMinYears, ageMaxYears, condition) => ({
  sex,
  ageMinYears,
  ageMaxYears,
  condition,
});
const choose = (bands, sex, date) =>
  chooseRange(bands, subjectOn({ sex, birthDate: '2000-06-14' }, date));

const BANDS = {
  newborn: band('any', 0, 0.041),
  infant: band('any', 0.5, 0),
  adult: band('any', 18, 120),
  older: band('any', 40, 120),
  woman: band('f', 18, 45),
};

test.each([
  ['f', '2000-06-14', 'newborn'],
  ['f', '2000-06-28', 'newborn'],
  ['f', '2000-06-29', 'no'],
  ['f', '2001-06-13', 'infant'],
  ['f', '2001-06-14', 'no'],
  ['f', '2018-06-13', 'no'],
  ['f', '2018-06-14', 'woman'],
  ['f', '2046-06-13', 'woman'],
  ['f', '2046-06-14', 'older'],
  ['m', '2030-01-01', 'adult'],
])('born 2000-06-14, sex %s, on %s: %s band', (sex, date, name) => {
  expect(choose(Object.values(BANDS), sex, date).applied).toBe(BANDS[name] ?? null);
});

test('a conditional range never applies, and each condition is offered once', () => {
  const [general, luteal, pregnant] = [
    band('any', 0, 120, 'luteal'),
    band('f', 18, 45, 'luteal'),
    band('f', 18, 45, 'pregnant'),
  ];
  expect(choose([general, luteal, pregnant], 'f', '2030-01-01')).toEqual({
    applied: null,
    conditional: [luteal, pregnant],
  });
  expect(choose([pregnant, BANDS.adult], 'f', '2030-01-01').applied).toBeNull();
  expect(choose([pregnant, BANDS.woman], 'f', '2030-01-01').applied).toBe(BANDS.woman);
});

test('unless two bands tie, their order in the file does not matter', () => {
  const age = fc.constantFrom(0, 0.041, 0.5, 1, 2, 2.5, 4);
  const anyBand = fc.tuple(fc.constantFrom('m', 'f', 'any'), age, age).map((args) => band(...args));
  const bands = fc.uniqueArray(anyBand, { comparator: bandsTie, maxLength: 8 });
  fc.assert(
    fc.property(bands, fc.constantFrom('m', 'f'), fc.nat(2000), (list, sex, days) => {
      const date = addDays('2000-06-14', days);
      const { applied } = choose(list, sex, date);
      expect(choose([...list].reverse(), sex, date).applied).toBe(applied);
      expect([undefined, 'any', sex]).toContain(applied?.sex);
    }),
  );
});
