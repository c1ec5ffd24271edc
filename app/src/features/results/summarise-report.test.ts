import { summariseReport } from './summarise-report';

const value = (flag, more) => ({ flag, marks: [], corrections: [], ...more });
const group = (lists) => ({
  sensitive: false,
  results: [],
  notPerformed: [],
  awaited: [],
  ...lists,
});

test('a veiled test looks the same whatever it found', () => {
  const open = group({ results: [value('low')], awaited: [{}] });
  const withVeiled = (results) => ({ groups: [open, group({ sensitive: true, results })] });
  const quiet = withVeiled([value('none')]);
  const eventful = withVeiled([
    value('high', { corrections: [{}] }),
    value('none', { marks: ['abnormal'] }),
  ]);

  expect(summariseReport(eventful, false)).toEqual(summariseReport(quiet, false));
  expect(summariseReport(eventful, false)).toMatchObject({ ready: 2, total: 3 });
  expect(summariseReport(eventful, true)).toMatchObject({
    ready: 3,
    total: 4,
    hasCorrection: true,
    outOfRange: { length: 3 },
  });
});

test("the lab's marks count as out of range, a critical value first", () => {
  const results = [value('high'), value('normal'), value('normal', { marks: ['critical'] })];
  const { outOfRange } = summariseReport({ groups: [group({ results })] }, false);
  expect(outOfRange).toEqual([results[2], results[0]]);
});
