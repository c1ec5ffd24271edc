import { panelHolding, resultsDueOn } from './cart';

test('a test is pointed out only if another measures all that it does', () => {
  const chosen = [['fe'], ['fe', 'tf'], ['tf', 'fe'], ['tf', 'd'], []].map((analyteIds) => ({
    analyteIds,
  }));
  expect(chosen.map((test) => chosen.indexOf(panelHolding(test, chosen)))).toEqual([
    1, -1, 1, -1, -1,
  ]);
});

test('the slowest test sets the expected date', () =>
  expect(resultsDueOn('2027-02-27', [{ turnaroundDays: 1 }, { turnaroundDays: 3 }])).toBe(
    '2027-03-02',
  ));
