import { RADIANS_PER_DEGREE, type Position } from '@lab/core/rules/distance';
import { cellsUnder, METERS_PER_UNIT, UNITS_PER_DEGREE } from '../grid';
import { ISLAND, type Tile } from '../tile';
import type { StoredTile, TileSource } from '../tile-cache';

/** How far from an end a road may be. A short look reads fewer tiles, and mostly suffices. */
const RADII_METERS = [60, 500];
const TIE_METERS = 0.01;

/** A place on a road. */
export interface Snap {
  position: Position;
  metersAway: number;
  build: string;
  network: number;
  tile: Tile;
  shape: number;
  /** It lies between this point of the tile and the next. */
  point: number;
}

const isSamePlace = (a: Snap, b: Snap): boolean =>
  a.position.lat === b.position.lat && a.position.lng === b.position.lng;

/** The tile's nearest place on each network: once for each road, where it is a junction. */
function snapInTile({ tile, build }: StoredTile, { lat, lng }: Position, radius: number): Snap[] {
  const { firstPoint, shapeNetwork, shapeMiddleLat, shapeHalfHeight, lat: lats, lng: lngs } = tile;
  const latUnits = lat * UNITS_PER_DEGREE;
  const lngUnits = lng * UNITS_PER_DEGREE;
  const eastScale = METERS_PER_UNIT * Math.cos(lat * RADIANS_PER_DEGREE);
  const radiusUnits = (radius + TIE_METERS) / METERS_PER_UNIT;
  const nearest = new Map<number, Snap[]>();
  let network = ISLAND;
  let reach = radius;

  for (let shape = 0; shape < shapeNetwork.length; shape++) {
    const unitsAway = Math.abs(shapeMiddleLat[shape]! - latUnits) - shapeHalfHeight[shape]!;
    if (unitsAway > radiusUnits) continue;
    if (shapeNetwork[shape] !== network) {
      network = shapeNetwork[shape]!;
      reach = nearest.get(network)?.[0]!.metersAway ?? radius;
    }
    for (let point = firstPoint[shape]!; point < firstPoint[shape + 1]! - 1; point++) {
      const latStep = lats[point + 1]! - lats[point]!;
      const y = (lats[point]! - latUnits) * METERS_PER_UNIT;
      const dy = latStep * METERS_PER_UNIT;
      if (Math.abs(y) - Math.abs(dy) > reach + TIE_METERS) continue;
      const lngStep = lngs[point + 1]! - lngs[point]!;
      const x = (lngs[point]! - lngUnits) * eastScale;
      const dx = lngStep * eastScale;
      if (Math.abs(x) - Math.abs(dx) > reach + TIE_METERS) continue;
      const share = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
      const metersAway = Math.sqrt((x + share * dx) ** 2 + (y + share * dy) ** 2);
      if (metersAway > reach + TIE_METERS) continue;

      const position = {
        lat: Math.round(lats[point]! + share * latStep) / UNITS_PER_DEGREE,
        lng: Math.round(lngs[point]! + share * lngStep) / UNITS_PER_DEGREE,
      };
      const snap = { position, metersAway, build, network, tile, shape, point };
      const others = nearest.get(network);
      if (others && isSamePlace(others[0]!, snap)) others.push(snap);
      else if (metersAway < reach) {
        nearest.set(network, [snap]);
        reach = metersAway;
      }
    }
  }
  return [...nearest.values()].flat();
}

async function snapsNear(tiles: TileSource, position: Position, radius: number): Promise<Snap[]> {
  const lat = position.lat * UNITS_PER_DEGREE;
  const lng = position.lng * UNITS_PER_DEGREE;
  const height = radius / METERS_PER_UNIT;
  // Near a pole the box would otherwise go round the world.
  const width = height / Math.max(0.1, Math.cos(position.lat * RADIANS_PER_DEGREE));
  const snaps = [];
  for (const cell of cellsUnder(lat - height, lng - width, lat + height, lng + width)) {
    const stored = await tiles(cell);
    if (stored) snaps.push(...snapInTile(stored, position, radius));
  }
  return snaps;
}

const shareNetwork = (a: Snap, b: Snap): boolean => a.build === b.build && a.network === b.network;

interface Ends {
  starts: Snap[];
  ends: Snap[];
}

function bestEnds({ starts, ends }: Ends): Ends | undefined {
  const pairs = starts
    .flatMap((start) => ends.map((end) => ({ start, end })))
    .filter(({ start, end }) => shareNetwork(start, end))
    .sort((a, b) => a.start.metersAway + a.end.metersAway - b.start.metersAway - b.end.metersAway);
  const best = pairs.find(({ start }) => start.network !== ISLAND) ?? pairs[0];
  const like = (snap: Snap) => (other: Snap) =>
    isSamePlace(snap, other) && shareNetwork(snap, other);
  return best && { starts: starts.filter(like(best.start)), ends: ends.filter(like(best.end)) };
}

/**
 * The places nearest to both ends that lie on one network. Islands count only where the ends
 * share no network, as in an extract of a few streets.
 */
export async function snapEnds(
  tiles: TileSource,
  from: Position,
  to: Position,
): Promise<Ends | undefined> {
  let best;
  for (const radius of RADII_METERS) {
    const starts = await snapsNear(tiles, from, radius);
    best = bestEnds({ starts, ends: await snapsNear(tiles, to, radius) });
    if (best && best.starts[0]!.network !== ISLAND) break;
  }
  return best;
}
