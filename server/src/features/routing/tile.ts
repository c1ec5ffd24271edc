/*
 * A tile is one mode's roads within one cell of the grid.
 *
 * An edge is a stretch of road between two junctions, which are vertices. A leg is an edge taken
 * in one direction, from its tail to its head. An arc says that a leg may be taken from a vertex.
 * Edges and legs are numbered across a whole build; vertices and arcs within their tile.
 */

export const legOf = (edge: number): number => edge << 1;
export const edgeOf = (leg: number): number => leg >> 1;
export const reverseOf = (leg: number): number => leg ^ 1;
export const isBackward = (leg: number): boolean => (leg & 1) === 1;

/** The network of a road that belongs to none of any size, such as a fenced yard's. */
export const ISLAND = 0;

export const LANDMARKS = 8;

/** Stored in this order. A change here needs a migration that empties the road tables. */
const COLUMNS = {
  /** The tile's own vertices, then its exits: the vertices of other tiles that its arcs lead to. */
  vertexLat: Int32Array,
  vertexLng: Int32Array,
  /** For each of them in turn, its distance from each landmark. */
  landmarkMeters: Float32Array,
  exitCell: Int32Array,
  exitVertex: Int32Array,
  /** Own vertex `v` has the arcs from `firstArc[v]` up to `firstArc[v + 1]`. */
  firstArc: Int32Array,
  arcLeg: Int32Array,
  arcHead: Int32Array,
  arcMeters: Float32Array,
  /** No road beyond an arc is farther from its tail than this: Infinity, but for a dead end. */
  arcDepth: Float32Array,
  /** Every edge that touches the cell, in rising order, each with its whole shape. */
  shapeEdge: Int32Array,
  shapeNetwork: Int32Array,
  /** The band of latitudes that a shape lies in. */
  shapeMiddleLat: Int32Array,
  shapeHalfHeight: Int32Array,
  /** Shape `s` has the points from `firstPoint[s]` up to `firstPoint[s + 1]`. */
  firstPoint: Int32Array,
  lat: Int32Array,
  lng: Int32Array,
};
type Column = keyof typeof COLUMNS;
const NAMES = Object.keys(COLUMNS) as Column[];

export type Tile = { [Name in Column]: InstanceType<(typeof COLUMNS)[Name]> };
export type TileDraft = Record<Column, number[]>;

export const emptyDraft = (): TileDraft =>
  Object.fromEntries(NAMES.map((name) => [name, [] as number[]])) as TileDraft;

/** The columns' lengths, then the columns. */
export function encodeTile(draft: TileDraft): Buffer {
  const lengths = new Int32Array(NAMES.map((name) => draft[name].length));
  const columns = NAMES.map((name) => new COLUMNS[name](draft[name]));
  return Buffer.concat([lengths, ...columns].map(({ buffer }) => new Uint8Array(buffer)));
}

export function decodeTile(data: Uint8Array): Tile {
  // A copy: a small Buffer shares its memory with others, at any alignment.
  const { buffer } = new Uint8Array(data);
  const lengths = new Int32Array(buffer, 0, NAMES.length);
  let offset = lengths.byteLength;
  const columns = NAMES.map((name, index) => {
    const column = new COLUMNS[name](buffer, offset, lengths[index]);
    offset += column.byteLength;
    return [name, column];
  });
  return Object.fromEntries(columns) as Tile;
}
