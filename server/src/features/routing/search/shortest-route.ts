import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { TravelMode } from '@lab/core/api/route';
import { metersAlong, metersBetween, type Position } from '@lab/core/rules/distance';
import type { Tile } from '../tile';
import type { TileSource } from '../tile-cache';
import { AStar, MAX_AREAS } from './a-star';
import { cutLegs, joinShapes, legShape, type CutLeg } from './shapes';
import { snapEnds, type Snap } from './snap';

const MAX_ROUTE_METERS = { walking: 100_000, driving: 300_000 };
/** Of tiles and of notes on them. This bounds a search's time as well as its memory. */
const MAX_SEARCH_BYTES = 128 * 1024 ** 2;
const STEPS_PER_SLICE = 4000;

export interface Trip {
  from: Position;
  to: Position;
  mode: TravelMode;
}

/** An import replaced the tiles under a running search. */
export class RoadsChangedError extends Error {}

/** The way along one leg, if the arrival lies ahead on it. */
function straightOn(departure: CutLeg, arrivals: CutLeg[]): Position[] | undefined {
  const arrival = arrivals.find(({ leg }) => leg === departure.leg);
  if (!arrival || metersAlong(arrival.before) < metersAlong(departure.before)) return undefined;
  const between = arrival.before.slice(departure.before.length - 1, -1);
  return joinShapes([departure.after.slice(0, 1), between, arrival.after.slice(0, 1)]);
}

async function routeBetween(
  tiles: TileSource,
  mode: TravelMode,
  { start, end }: { start: Snap; end: Snap },
): Promise<Position[] | undefined> {
  const tileAt = async (cell: number): Promise<{ tile: Tile; bytes: number }> => {
    const stored = await tiles(cell);
    if (stored?.build !== start.build) throw new RoadsChangedError();
    return stored;
  };

  const arrivals = cutLegs(end);
  const departures = [];
  for (const cut of cutLegs(start)) {
    const { tile } = await tileAt(cut.tailCell);
    const arc = tile.arcLeg.indexOf(cut.leg);
    if (arc !== -1) departures.push({ ...cut, tile, arc });
  }
  const direct = departures.map((departure) => straightOn(departure, arrivals)).find(Boolean);
  const maxMeters = direct ? metersAlong(direct) : MAX_ROUTE_METERS[mode];
  const search = new AStar(mode, end.position, arrivals, maxMeters);
  for (const { tailCell, tile, arc, after } of departures) {
    search.addTile(tailCell, tile);
    search.setOff(tailCell, arc, metersAlong(after));
  }

  const used = { tiles: departures.length, bytes: 0 };
  for (let outcome; (outcome = search.advance(STEPS_PER_SLICE)) !== 'finished';) {
    if (outcome !== 'paused') {
      const { tile, bytes } = await tileAt(outcome.missingCell);
      used.bytes += bytes + search.addTile(outcome.missingCell, tile);
      if (++used.tiles > MAX_AREAS || used.bytes > MAX_SEARCH_BYTES) return undefined;
    }
    await letOthersRun();
  }

  const found = search.result();
  if (!found) return direct;
  const [first, ...rest] = found.legs;
  return joinShapes([
    departures.find(({ leg }) => leg === first!.leg)!.after,
    ...rest.map(({ tile, leg }) => legShape(tile, leg)),
    found.arrival.before,
  ]);
}

/** The shortest legal line from the road nearest to one end to the road nearest to the other. */
export async function shortestRoute(
  tiles: TileSource,
  { from, to, mode }: Trip,
): Promise<Position[] | undefined> {
  if (metersBetween(from, to) > MAX_ROUTE_METERS[mode]) return undefined;
  const ends = await snapEnds(tiles, from, to);
  return ends && routeBetween(tiles, mode, ends);
}
