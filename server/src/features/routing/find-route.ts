import type { Position } from '@lab/core/rules/distance';
import { ApiError } from '../../http/api-error';
import type { Database } from '../../infra/database';
import type { Deps } from '../../infra/deps';
import { createSearchQueue, type SearchQueue } from './search-queue';
import { RoadsChangedError, shortestRoute, type Trip } from './search/shortest-route';
import { createTileCache } from './tile-cache';

interface Router {
  inTurn: SearchQueue;
  tiles: ReturnType<typeof createTileCache>;
  version: string;
}

const routers = new WeakMap<Database, Router>();

function routerOf({ db, cache }: Pick<Deps, 'db' | 'cache'>): Router {
  const version = cache.version('roads');
  let router = routers.get(db);
  if (router?.version !== version) {
    const inTurn = router?.inTurn ?? createSearchQueue();
    router = { inTurn, tiles: createTileCache(db), version };
    routers.set(db, router);
  }
  return router;
}

export async function findRoute(
  deps: Pick<Deps, 'db' | 'cache'>,
  userId: string,
  trip: Trip,
): Promise<Position[]> {
  const { inTurn } = routerOf(deps);
  const search = (): Promise<Position[] | undefined> =>
    inTurn(userId, () => shortestRoute(routerOf(deps).tiles(trip.mode), trip));

  const line = await search().catch(async (error: unknown) => {
    if (!(error instanceof RoadsChangedError)) throw error;
    await deps.cache.refresh();
    return search();
  });
  if (!line) throw new ApiError(404, 'no_route', 'Route unavailable');
  return line;
}
