import type { Box, ChartLayout, Point } from './chart-layout';

/** With more points, only the latest, the highest and the lowest carry their values. */
const MAX_LABELLED = 12;
const MARKER_REACH = 5;
const CLEARANCE = 4;

const around = (x: number, y: number, across: number, up: number): Box => ({
  left: x - across,
  right: x + across,
  top: y - up,
  bottom: y + up,
});

const collide = (a: Box, b: Box): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** The centres of the values written on a chart. One that would cover anything is left out. */
export function pointLabels({ points, plot, glyph }: ChartLayout): Point[] {
  const lift = MARKER_REACH + CLEARANCE + glyph.height / 2;
  const byHeight = [...points].sort((a, b) => a.y - b.y);
  const wanted = new Set([
    ...points.slice(-1),
    ...byHeight.slice(0, 1),
    ...byHeight.slice(-1),
    ...(points.length <= MAX_LABELLED ? points : []),
  ]);
  const taken = points.map(({ x, y }) => around(x, y, MARKER_REACH, MARKER_REACH));
  const isFree = (box: Box): boolean =>
    box.top >= 0 && box.bottom <= plot.bottom && !taken.some((other) => collide(box, other));

  return [...wanted].flatMap((point) => {
    const half = (point.result.display.length * glyph.width) / 2 + 2;
    const x = Math.min(plot.right - half, Math.max(plot.left + half, point.x));
    const boxAt = (y: number): Box => around(x, y, half, glyph.height / 2);
    const index = points.indexOf(point);
    // Above a dip, the line would run through the label.
    const isDip = [points[index - 1], points[index + 1]].every((next) => !next || next.y < point.y);
    const y = (isDip ? [lift, -lift] : [-lift, lift])
      .map((shift) => point.y + shift)
      .find((each) => isFree(boxAt(each)));
    if (y === undefined) return [];
    taken.push(boxAt(y));
    return { x, y, result: point.result };
  });
}
