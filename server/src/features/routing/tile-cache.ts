import type { TravelMode } from '@lab/core/api/route';
import { LRUCache } from 'lru-cache';
import { preparedQuery, type Database } from '../../infra/database';
import { cellsAround } from './grid';
import { decodeTile, type Tile } from './tile';

const MAX_CACHE_BYTES = 256 * 1024 ** 2;
/** What an entry costs beyond its data. It also bounds how many empty cells are remembered. */
const ENTRY_BYTES = 2048;

export interface StoredTile {
  tile: Tile;
  build: string;
  bytes: number;
}

/** Gives null for a cell without roads. */
export type TileSource = (cell: number) => Promise<StoredTile | null>;

const selectTiles = preparedQuery<{ cell: number; build: string; data: Buffer }>(
  'select cell, build, data from road_tiles where cell = any(:cells) and mode = :mode',
);

export function createTileCache(db: Database): (mode: TravelMode) => TileSource {
  const cache = new LRUCache<string, { stored: StoredTile | null }>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ stored }) => stored?.bytes ?? ENTRY_BYTES,
  });
  return (mode) => async (cell) => {
    const keyOf = (each: number): string => `${mode} ${each}`;
    const cached = cache.get(keyOf(cell));
    if (cached) return cached.stored;

    // A search that needs a cell will soon need its neighbours.
    const cells = cellsAround(cell).filter((each) => !cache.has(keyOf(each)));
    const found = new Map<number, StoredTile>();
    for (const { cell: each, build, data } of await selectTiles(db, { cells, mode })) {
      found.set(each, { tile: decodeTile(data), build, bytes: data.length + ENTRY_BYTES });
    }
    for (const each of cells) cache.set(keyOf(each), { stored: found.get(each) ?? null });
    return found.get(cell) ?? null;
  };
}
