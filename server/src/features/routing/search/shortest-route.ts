import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { TravelMode } from '@lab/core/api/route';
import { metersAlong, metersBetween, type Position } from '@lab/core/rules/distance';
import { reverseOf } from '../tile';
import type { StoredTile, TileSource } from '../tile-cache';
import { AStar, MAX_AREAS, type UTurns } from './a-star';
import { goalOn, type Goal } from './estimate';
import { cutLegs, joinShapes, legShape, type LegalLeg } from './shapes';
import { snapEnds, type Snap } from './snap';

const MAX_ROUTE_METERS = { walking: 100_000, driving: 300_000 };
/** Of tiles and of notes on them. This bounds a search's time as well as its memory. */
const MAX_SEARCH_BYTES = 128 * 1024 ** 2;

export interface Trip {
  from: Position;
  to: Position;
  mode: TravelMode;
}

interface Plan {
  tileAt: (cell: number) => Promise<StoredTile>;
  departures: LegalLeg[];
  arrivals: LegalLeg[];
  goal: Goal;
}

/** An import replaced the tiles under a running search. */
export class RoadsChangedError extends Error {}

/** Those with the shortest `part` first, as a ring through a junction has its legs twice. */
async function legalLegs(
  tileAt: Plan['tileAt'],
  snaps: Snap[],
  part: 'before' | 'after',
): Promise<LegalLeg[]> {
  const legs = [];
  for (const cut of snaps.flatMap(cutLegs)) {
    const { tile } = await tileAt(cut.tailCell);
    const arc = tile.arcLeg.indexOf(cut.leg);
    if (arc !== -1) legs.push({ ...cut, tile, arc });
  }
  return legs.sort((a, b) => metersAlong(a[part]) - metersAlong(b[part]));
}

async function planBetween(tiles: TileSource, starts: Snap[], ends: Snap[]): Promise<Plan> {
  const tileAt = async (cell: number): Promise<StoredTile> => {
    const stored = await tiles(cell);
    if (stored?.build !== starts[0]!.build) throw new RoadsChangedError();
    return stored;
  };
  const departures = await legalLegs(tileAt, starts, 'after');
  const arrivals = await legalLegs(tileAt, ends, 'before');
  return { tileAt, departures, arrivals, goal: goalOn(arrivals[0]!) };
}

/** The way that passes no junction, if the goal lies ahead on a leg that one sets off on. */
function straightOn({ departures, arrivals }: Plan): Position[] | undefined {
  const lines = departures.flatMap(({ leg, before, after }) =>
    arrivals
      .filter((end) => end.leg === leg && metersAlong(end.before) >= metersAlong(before))
      .map((end) => joinShapes([after.slice(0, 1), end.before.slice(before.length - 1)])),
  );
  return lines.sort((a, b) => metersAlong(a) - metersAlong(b))[0];
}

async function search(
  { tileAt, departures, arrivals, goal }: Plan,
  uTurns: UTurns,
  maxMeters: number,
): Promise<{ line: Position[]; turnsBack: boolean } | undefined> {
  const aStar = new AStar(uTurns, goal, arrivals, maxMeters);
  for (const { tailCell, tile, arc, after } of departures) {
    aStar.addTile(tailCell, tile);
    aStar.setOff(tailCell, arc, metersAlong(after));
  }

  const used = { tiles: departures.length, bytes: 0 };
  for (let outcome; (outcome = aStar.advance()) !== 'finished';) {
    if (outcome === 'paused') {
      await letOthersRun();
    } else {
      const { tile, bytes } = await tileAt(outcome.missingCell);
      used.bytes += bytes + aStar.addTile(outcome.missingCell, tile);
      if (++used.tiles > MAX_AREAS || used.bytes > MAX_SEARCH_BYTES) return undefined;
    }
  }

  const found = aStar.result();
  if (!found) return undefined;
  const legs = [...found.legs, found.arrival].map(({ leg }) => leg);
  const line = joinShapes([
    departures.find(({ leg }) => leg === legs[0])!.after,
    ...found.legs.slice(1).map(({ tile, leg }) => legShape(tile, leg)),
    found.arrival.before,
  ]);
  return { line, turnsBack: legs.some((leg, index) => legs[index + 1] === reverseOf(leg)) };
}

/** The shortest legal line from the road nearest to one end to the road nearest to the other. */
export async function shortestRoute(
  tiles: TileSource,
  { from, to, mode }: Trip,
): Promise<Position[] | undefined> {
  if (metersBetween(from, to) > MAX_ROUTE_METERS[mode]) return undefined;
  const snapped = await snapEnds(tiles, from, to);
  if (!snapped) return undefined;

  const plan = await planBetween(tiles, snapped.starts, snapped.ends);
  const direct = straightOn(plan);
  const maxMeters = direct ? metersAlong(direct) : MAX_ROUTE_METERS[mode];
  // The free search takes half the work, and turns back only to get round a turn restriction.
  let found = await search(plan, 'anywhere', maxMeters);
  if (found?.turnsBack) found = await search(plan, 'in dead ends', maxMeters);
  return found?.line ?? direct;
}
