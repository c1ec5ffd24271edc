import { cellAt, cellsUnder, UNITS_PER_DEGREE } from '../grid';
import type { Roads } from '../osm/read-roads';

/** A longer step is a misplaced node, or crosses the 180th meridian. */
const MAX_SEGMENT_UNITS = UNITS_PER_DEGREE;

/** Whether a way really runs from this point to its next one. */
export function isSegment({ nodes, pointNode }: Roads, point: number): boolean {
  const from = pointNode[point]!;
  const to = pointNode[point + 1]!;
  return (
    nodes.present[from] === 1 &&
    nodes.present[to] === 1 &&
    from !== to &&
    Math.abs(nodes.lat[from]! - nodes.lat[to]!) <= MAX_SEGMENT_UNITS &&
    Math.abs(nodes.lng[from]! - nodes.lng[to]!) <= MAX_SEGMENT_UNITS
  );
}

export function visitSegmentCells(
  { nodes, pointNode }: Roads,
  point: number,
  visit: (cell: number) => void,
): void {
  const from = pointNode[point]!;
  const to = pointNode[point + 1]!;
  const cell = cellAt(nodes, from);
  if (cell === cellAt(nodes, to)) return visit(cell);
  cellsUnder(nodes.lat[from]!, nodes.lng[from]!, nodes.lat[to]!, nodes.lng[to]!).forEach(visit);
}

export function coveredCells(roads: Roads): number[] {
  const { ids, firstPoint } = roads.ways;
  const cells = new Set<number>();
  const add = (cell: number): void => void cells.add(cell);
  for (let way = 0; way < ids.length; way++) {
    for (let point = firstPoint[way]!; point < firstPoint[way + 1]! - 1; point++) {
      if (isSegment(roads, point)) visitSegmentCells(roads, point, add);
    }
  }
  return [...cells];
}
