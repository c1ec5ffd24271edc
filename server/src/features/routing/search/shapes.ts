import type { Position } from '@lab/core/rules/distance';
import { cellAt, positionAt } from '../grid';
import { lowerBound } from '../lower-bound';
import { edgeOf, isBackward, legOf, reverseOf, type Tile } from '../tile';
import type { Snap } from './snap';

/** A leg through a snapped place, cut there. */
export interface CutLeg {
  leg: number;
  /** The cell of the vertex that the leg starts from. */
  tailCell: number;
  before: Position[];
  after: Position[];
}

/** With the first arc that takes it. */
export interface LegalLeg extends CutLeg {
  tile: Tile;
  arc: number;
}

function pointsBetween(tile: Tile, first: number, end: number): Position[] {
  const points = [];
  for (let point = first; point < end; point++) points.push(positionAt(tile, point));
  return points;
}

export function legShape(tile: Tile, leg: number): Position[] {
  const shape = lowerBound(tile.shapeEdge, edgeOf(leg));
  const points = pointsBetween(tile, tile.firstPoint[shape]!, tile.firstPoint[shape + 1]!);
  return isBackward(leg) ? points.reverse() : points;
}

/** Both directions of the snapped road, whether legal or not. */
export function cutLegs({ tile, shape, point, position }: Snap): CutLeg[] {
  const [first, end] = [tile.firstPoint[shape]!, tile.firstPoint[shape + 1]!];
  const leg = legOf(tile.shapeEdge[shape]!);
  const before = [...pointsBetween(tile, first, point + 1), position];
  const after = [position, ...pointsBetween(tile, point + 1, end)];
  return [
    { leg, tailCell: cellAt(tile, first), before, after },
    {
      leg: reverseOf(leg),
      tailCell: cellAt(tile, end - 1),
      before: after.toReversed(),
      after: before.toReversed(),
    },
  ];
}

/** One line without repeated points. A route that ends where it starts still has two. */
export function joinShapes(shapes: Position[][]): Position[] {
  const line: Position[] = [];
  let last: Position | undefined;
  for (const shape of shapes) {
    for (const point of shape) {
      if (point.lat !== last?.lat || point.lng !== last.lng) line.push(point);
      last = point;
    }
  }
  return line.length === 1 ? [...line, ...line] : line;
}
