import { latestResults, previousFinder, trendOf } from './result-history';

function report(month, results, dependantId = null) {
  const [orderId, takenAt] = [`order-${month}`, `2026-0${month}-01T08:00:00.000Z`];
  const usual = { orderId, key: '1', analyteId: '1', unit: 'г/л', sensitive: false };
  const groups = [{ results: results.map((result) => ({ ...usual, ...result })) }];
  return { orderId, takenAt, dependantId, groups };
}

const LATEST = report(6, [{ value: 6 }]);
const REPORTS = [
  LATEST,
  report(1, [{ value: 1 }, { value: 10, key: 'lab:X', analyteId: null }]),
  report(5, [{ value: 5, sensitive: true }]),
  report(2, [{ value: 2 }]),
  report(3, [{ value: 3, unit: 'г/дл' }]),
  report(4, [{ value: 4 }], 'child'),
];
const previous = (reports, of) => previousFinder(reports, of)(of.groups[0].results[0])?.value;

test("the previous value is the same person's, in the same unit, and never a veiled one", () => {
  expect(REPORTS.map((each) => previous(REPORTS, each) ?? null)).toEqual([
    2,
    null,
    2,
    1,
    null,
    null,
  ]);
});

test('an analyte that repeats within a report has no previous value, and is none', () => {
  const twice = report(5, [{ value: 50 }, { value: 51, key: '1:2' }]);
  expect(previous([...REPORTS, twice], LATEST)).toBeUndefined();
  expect(previous([...REPORTS, twice], twice)).toBeUndefined();
});

test('a trend keeps to one person and unit, and says what it leaves out', () => {
  const trend = (choice) => trendOf(REPORTS, { dependantId: null, series: '1', ...choice });
  const values = (choice) => trend(choice).results.map(({ value }) => value);
  expect(values()).toEqual([1, 2, 6]);
  expect(trend()).toMatchObject({ veiled: 1, otherUnits: [{ unit: 'г/дл', count: 1 }] });
  expect(values({ withVeiled: true })).toEqual([1, 2, 5, 6]);
  expect(values({ unit: 'г/дл' })).toEqual([3]);
  expect(values({ dependantId: 'child' })).toEqual([4]);
});

test('every analyte is listed with its latest value, known to the catalogue or not', () => {
  expect(latestResults(REPORTS, null)).toMatchObject([
    { result: { value: 6 }, count: 5 },
    { result: { value: 10 }, count: 1 },
  ]);
});
