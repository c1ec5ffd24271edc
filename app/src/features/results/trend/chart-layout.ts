import type { Result } from '@lab/core/api/results';
import type { Bounds } from '@lab/core/rules/flag';
import { timeTicks, type TimeTicks } from './time-ticks';
import { valueAxis } from './value-axis';

export type Measured = Result & { value: number };

export const isMeasured = (result: Result): result is Measured => result.value !== null;

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Point {
  x: number;
  y: number;
  result: Measured;
}

interface Band extends Box {
  range: Bounds;
}

export interface ChartLayout {
  width: number;
  height: number;
  /** How many times larger than usual its labels are. */
  textScale: number;
  glyph: typeof GLYPH;
  plot: Box;
  points: Point[];
  bands: Band[];
  valueTicks: { y: number; digits: string; isBound: boolean }[];
  timeUnit: TimeTicks['unit'];
  timeTicks: { x: number; time: number }[];
  logarithmic: boolean;
}

/** Of a label at the usual size of text. Its digits are all equally wide. */
const GLYPH = { width: 8, height: 14 };
const PLOT_HEIGHT = 186;
const TIME_AXIS = { ticks: 10, line: 16 };
/** Keeps the outermost markers inside the plot. */
const INSET = 16;
const TIME_LABEL_WIDTH = 56;

const sameBounds = (a: Result, b: Result): boolean =>
  a.rangeLow === b.rangeLow && a.rangeHigh === b.rangeHigh;

export const hasOneRange = ([first, ...rest]: readonly Result[]): boolean =>
  !first || rest.every((result) => sameBounds(result, first));

/** Each result's range reaches halfway to its neighbours, so the band steps where it changed. */
function bandsOf(points: Point[], plot: Box, yOf: (value: number) => number): Band[] {
  const bands: Band[] = [];
  points.forEach(({ x, result }, index) => {
    const { range, rangeLow, rangeHigh } = result;
    if (!range || (rangeLow === null && rangeHigh === null)) return;
    const [before, after, open] = [points[index - 1], points[index + 1], bands.at(-1)];
    const right = after ? (x + after.x) / 2 : plot.right;
    if (open && before && sameBounds(before.result, result)) {
      open.right = right;
      return;
    }
    bands.push({
      range,
      left: before ? (before.x + x) / 2 : plot.left,
      right,
      top: rangeHigh === null ? plot.top : yOf(rangeHigh),
      bottom: rangeLow === null ? plot.bottom : yOf(rangeLow),
    });
  });
  return bands;
}

/** Drops each item that lies within `gap` of an earlier one. */
function thinned<Item>(items: Item[], place: (item: Item) => number, gap: number): Item[] {
  const kept: Item[] = [];
  for (const item of items) {
    if (kept.every((other) => Math.abs(place(other) - place(item)) >= gap)) kept.push(item);
  }
  return kept;
}

/** Where everything on a chart goes. `results` are in one unit, oldest first. */
export function layOutChart(results: Measured[], width: number, textScale: number): ChartLayout {
  const glyph = { width: GLYPH.width * textScale, height: GLYPH.height * textScale };
  const top = glyph.height - 2;
  const bottom = top + PLOT_HEIGHT * Math.sqrt(textScale);
  const ends = [
    ...new Set(results.flatMap(({ range }) => [range?.high ?? [], range?.low ?? []].flat())),
  ];
  // As on the range bar, a range with only an upper end is measured from 0.
  const floor = results.some(({ rangeLow, rangeHigh }) => rangeLow === null && rangeHigh !== null)
    ? [0]
    : [];
  const axis = valueAxis(
    results.map(({ value }) => value),
    [...ends.map(Number), ...floor],
  );
  const yOf = (value: number): number => bottom - axis.share(value) * (bottom - top);
  const tick = (digits: string, isBound: boolean) => ({ digits, isBound, y: yOf(Number(digits)) });
  const valueTicks = thinned(
    [
      ...(hasOneRange(results) ? ends : []).map((end) => tick(end, true)),
      ...axis.ticks.map((value) => tick(String(value), false)),
    ],
    ({ y }) => y,
    glyph.height,
  );

  const longest = Math.max(1, ...valueTicks.map(({ digits }) => digits.length));
  const plot = {
    top,
    bottom,
    left: Math.min((longest + 1) * glyph.width, width / 2),
    right: width,
  };
  const times = results.map(({ takenAt }) => Date.parse(takenAt));
  const [first, last] = [Math.min(...times), Math.max(...times)];
  const length = plot.right - plot.left - 2 * INSET;
  const xOf = (time: number): number =>
    plot.left + INSET + length * (first === last ? 0.5 : (time - first) / (last - first));
  const points = results.map((result) => ({
    result,
    x: xOf(Date.parse(result.takenAt)),
    y: yOf(result.value),
  }));
  const labelWidth = TIME_LABEL_WIDTH * textScale;
  const ticks = timeTicks(times, Math.ceil(length / labelWidth));
  const latestFirst = ticks.times.map((time) => ({ time, x: xOf(time) })).reverse();

  return {
    width,
    height: bottom + TIME_AXIS.ticks + TIME_AXIS.line * textScale * (ticks.unit === 'year' ? 1 : 2),
    textScale,
    glyph,
    plot,
    points,
    bands: bandsOf(points, plot, yOf),
    valueTicks,
    timeUnit: ticks.unit,
    timeTicks: thinned(
      latestFirst,
      ({ x }) => x,
      ticks.times === times ? labelWidth : 5 * glyph.width,
    ),
    logarithmic: axis.logarithmic,
  };
}
