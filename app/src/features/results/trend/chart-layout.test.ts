import fc from 'fast-check';
import { layOutChart } from './chart-layout';
import { pointLabels } from './point-labels';

function result([day, value, low = null, high = null]) {
  const range = { low: low?.toString() ?? null, high: high?.toString() ?? null };
  return {
    value,
    display: String(value),
    takenAt: new Date(Date.UTC(2020, 0, 15) + day * 86_400_000).toISOString(),
    range: low === null && high === null ? null : range,
    rangeLow: low,
    rangeHigh: high,
  };
}

/** Of rows such as `[day, value, low, high]`. */
const chart = (...rows) => layOutChart(rows.map(result), 326, 1);

test('points lie as far apart as their samples were', () => {
  const [first, second, third] = chart([0, 1], [10, 1], [100, 1]).points;
  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
});

test('one range is one band across the plot, with its ends on the axis', () => {
  const { bands, plot, points, valueTicks } = chart([0, 3, 3, 5], [30, 5, 3, 5]);
  expect(bands).toMatchObject([
    { left: plot.left, right: plot.right, bottom: points[0].y, top: points[1].y },
  ]);
  expect(valueTicks.filter(({ isBound }) => isBound).map(({ digits }) => digits)).toEqual([
    '5',
    '3',
  ]);
});

test('the band steps where the range changed, and breaks where there was none', () => {
  const { bands, points, valueTicks } = chart([0, 6, 3, 5], [30, 6, 4, 7], [60, 6], [90, 6, 4, 7]);
  const isInBand = ({ x, y }) =>
    bands.some(
      ({ left, right, top, bottom }) => x >= left && x <= right && y >= top && y <= bottom,
    );
  expect(points.map(isInBand)).toEqual([false, true, false, true]);
  expect(valueTicks.some(({ isBound }) => isBound)).toBe(false);
});

test('an outlier of 100 times leaves the other values apart, a zero among them', () => {
  const { points, logarithmic } = chart([0, 0], [30, 1], [60, 2], [90, 200]);
  expect(logarithmic).toBe(true);
  expect(points[0].y - points[1].y).toBeGreaterThan(10);
  expect(points[1].y - points[2].y).toBeGreaterThan(10);
});

test.each([
  [0.2, 'hour'],
  [40, 'day'],
  [400, 'month'],
  [4000, 'year'],
])('%d days are labelled by the %s', (days, unit) => {
  const { timeUnit, timeTicks } = chart([0, 1], [days, 2]);
  expect(timeUnit).toBe(unit);
  expect(timeTicks.length).toBeGreaterThanOrEqual(2);
});

test('labels of twice the size get twice the room', () => {
  const rows = [
    [0, 100],
    [10, 130],
    [390, 105],
    [400, 160],
  ];
  const usual = chart(...rows);
  const large = layOutChart(rows.map(result), 256, 2);
  const closest = (places) =>
    Math.min(...places.flatMap((a, index) => places.slice(index + 1).map((b) => Math.abs(a - b))));
  expect(large.plot.left).toBe(2 * usual.plot.left);
  expect(large.height - large.plot.bottom).toBeGreaterThan(28);
  expect(closest(large.valueTicks.map(({ y }) => y))).toBeGreaterThanOrEqual(28);
  expect(closest(large.timeTicks.map(({ x }) => x))).toBeGreaterThanOrEqual(80);
});

test('whatever the values, all is drawn inside the chart and both axes have labels', () => {
  const value = fc.oneof(
    fc.constantFrom(0, 5, 1e15, -1e15, 1e-30),
    fc
      .tuple(fc.integer({ min: -999, max: 999 }), fc.integer({ min: -4, max: 6 }))
      .map(([digits, power]) => Number(`${digits}e${power}`)),
  );
  const day = fc.oneof(fc.constant(0), fc.nat(100), fc.nat(9000));
  const rows = fc.array(fc.tuple(day, value, fc.constant(null), fc.option(value)), {
    minLength: 2,
  });
  fc.assert(
    fc.property(rows, (given) => {
      const layout = chart(...given.sort(([a], [b]) => a - b));
      const { plot, points, valueTicks, timeTicks } = layout;
      const isInside = ({ x = plot.left, y = plot.top }) =>
        x >= plot.left && x <= plot.right && y >= 0 && y <= plot.bottom + 0.01;
      expect(
        [...points, ...valueTicks, ...timeTicks, ...pointLabels(layout)].filter(
          (each) => !isInside(each),
        ),
      ).toEqual([]);
      expect(valueTicks.length).toBeGreaterThan(0);
      expect(timeTicks.length).toBeGreaterThan(0);
    }),
    { numRuns: 1000 },
  );
});
