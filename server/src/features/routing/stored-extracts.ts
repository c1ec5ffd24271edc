import type { Database, Transaction } from '../../infra/database';
import type { Extract } from './osm/read-roads';

const BLOCKS_PER_READ = 16;

interface StoredExtract {
  id: string;
  name: string;
  cells: number[];
}

export async function hasRoads(db: Database): Promise<boolean> {
  return (await db('roadExtracts').first<{ id: string } | undefined>('id')) !== undefined;
}

export const extractNames = async (db: Database): Promise<string[]> =>
  db<StoredExtract>('roadExtracts').orderBy('name').pluck('name');

/** The extracts that reach these cells, directly or through each other, newest first. */
export async function extractsTouching(
  trx: Transaction,
  cells: number[],
): Promise<StoredExtract[]> {
  const extracts = await trx<StoredExtract>('roadExtracts').orderBy('id', 'desc');
  const reached = new Set(cells);
  const touching = new Set<StoredExtract>();
  for (;;) {
    const next = extracts.find(
      (extract) => !touching.has(extract) && extract.cells.some((cell) => reached.has(cell)),
    );
    if (!next) return extracts.filter((extract) => touching.has(extract));
    touching.add(next);
    for (const cell of next.cells) reached.add(cell);
  }
}

export const storedBlocks = (trx: Transaction, extractId: string): Extract =>
  async function* () {
    for (let position = 0; ; position += BLOCKS_PER_READ) {
      const blocks = await trx('roadExtractBlocks')
        .where({ extractId })
        .whereBetween('position', [position, position + BLOCKS_PER_READ - 1])
        .orderBy('position')
        .pluck<Buffer[]>('data');
      yield* blocks;
      if (blocks.length < BLOCKS_PER_READ) return;
    }
  };
