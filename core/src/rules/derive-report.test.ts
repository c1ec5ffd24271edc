import fc from 'fast-check';
import { deriveReport, resultsOf } from './derive-report';

const TESTS = [
  { testId: '1', name: 'Panel', sensitive: false, turnaroundDays: 1, analyteIds: ['10', '11'] },
  { testId: '2', name: 'Veiled', sensitive: true, turnaroundDays: 10, analyteIds: ['12'] },
];

const row = (key, state, digits) => ({
  key,
  state,
  analyteId: key,
  testId: key === '12' ? '2' : '1',
  value: state === 'final' ? { kind: 'number', comparator: null, digits } : null,
  flag: 'high',
  marks: [],
});

const reportOf = (rows) =>
  deriveReport({
    heading: { timezone: 'Asia/Almaty', takenAt: '2027-03-04T20:00:00.000Z', version: 1 },
    tests: TESTS,
    rows,
    analyteNames: new Map(),
    mails: [],
  });

test("an awaited test is due its turnaround after the sample's local date", () => {
  const { groups, progress } = reportOf([row('11', 'final', '1'), row('10', 'not_performed')]);
  expect(groups.map(({ expectedOn }) => expectedOn)).toEqual([null, '2027-03-15']);
  expect(progress).toEqual({ ready: 2, total: 3 });
});

test('values follow the catalogue, and a veiled one is not counted as out of range', () => {
  const report = reportOf(['12', '11', '10'].map((key) => row(key, 'final', key)));
  expect(resultsOf(report).map(({ display }) => display)).toEqual(['10', '11', '12']);
  expect(report).toMatchObject({ outOfRange: 2, sensitive: true });
});

test('a report shows every value since its last withdrawal, and none from before', () => {
  const keys = fc.constantFrom('10', '11', '12');
  const states = fc.constantFrom('final', 'final', 'not_performed', 'withdrawn');
  fc.assert(
    fc.property(fc.array(fc.tuple(keys, states), { maxLength: 15 }), (steps) => {
      const rows = steps.map(([key, state], i) => row(key, state, `${i}.5`));
      const report = reportOf(rows);
      const json = JSON.stringify(report);
      rows.forEach(({ key, value }, i) => {
        const withdrawn = rows.slice(i).some((r) => r.key === key && r.state === 'withdrawn');
        if (value) expect(json.includes(`"${value.digits}"`)).toBe(!withdrawn);
      });
      expect(report.progress.total).toBe(3);
    }),
  );
});
