import { randomUUID } from 'node:crypto';
import { open, type FileHandle } from 'node:fs/promises';
import { basename } from 'node:path';
import { travelMode } from '@lab/core/api/route';
import type { Database, Transaction } from '../../infra/database';
import { ExplainedError } from '../../infra/explained-error';
import { announceImport } from '../../infra/import-cache';
import { buildTiles } from './graph/build-tiles';
import { coveredCells } from './graph/segments';
import { fileBlocks } from './osm/file-blocks';
import { readRoads, type Extract, type Roads } from './osm/read-roads';
import { extractsTouching, storedBlocks } from './stored-extracts';

const MAX_FILE_BYTES = 1024 ** 3;
const BATCH = { bytes: 4 * 1024 ** 2, rows: 500 };

/** `done` runs from 0 to 1 within each step. */
export type Progress = (step: string, done: number) => void;

async function insertInBatches(
  trx: Transaction,
  table: string,
  rows: Iterable<{ data: Buffer }> | AsyncIterable<{ data: Buffer }>,
): Promise<void> {
  const batch = [];
  let bytes = 0;
  for await (const row of rows) {
    batch.push(row);
    bytes += row.data.length;
    if (bytes < BATCH.bytes && batch.length < BATCH.rows) continue;
    await trx(table).insert(batch.splice(0));
    bytes = 0;
  }
  if (batch.length > 0) await trx(table).insert(batch);
}

async function* blockRows(file: FileHandle, extractId: string) {
  let position = 0;
  for await (const data of fileBlocks(file)) yield { extractId, position: position++, data };
}

function* tileRows(roads: Roads, progress?: Progress) {
  const build = randomUUID();
  for (const mode of travelMode.options) {
    progress?.(`Building ${mode} routes`, 0);
    for (const { cell, data, done } of buildTiles(roads, mode)) {
      yield { cell, mode, build, data };
      progress?.(`Building ${mode} routes`, done);
    }
  }
}

async function readFile(file: FileHandle, progress?: Progress): Promise<Roads> {
  const stats = await file.stat();
  if (!stats.isFile()) throw new ExplainedError('This is not a file.');
  if (stats.size > MAX_FILE_BYTES) {
    throw new ExplainedError(
      'An extract may be up to 1 GB. Cut out the cities that you need with "osmium extract".',
    );
  }
  let bytesRead = 0;
  const extract: Extract = async function* () {
    for await (const block of fileBlocks(file)) {
      yield block;
      bytesRead += block.length;
      // It is read twice: for the ways, then for their nodes.
      progress?.('Reading the file', bytesRead / (2 * stats.size));
    }
  };
  return readRoads([extract]);
}

/** Gives the cells that the extract covered, if there was one. */
async function deleteExtract(trx: Transaction, name: string): Promise<number[] | undefined> {
  const [deleted] = await trx('roadExtracts')
    .where({ name })
    .delete()
    .returning<{ cells: number[] }[]>('cells');
  return deleted?.cells;
}

/**
 * Builds the graph over these cells anew, from every extract that touches them, and gives their
 * names. `roadsIfAlone` saves reading a new extract again when it touches no other.
 */
async function rebuild(
  trx: Transaction,
  cells: number[],
  progress?: Progress,
  roadsIfAlone?: Roads,
): Promise<string[]> {
  const extracts = await extractsTouching(trx, cells);
  let roads = extracts.length === 1 ? roadsIfAlone : undefined;
  if (!roads) {
    progress?.('Joining extracts', 0);
    roads = await readRoads(extracts.map(({ id }) => storedBlocks(trx, id)));
  }
  const replaced = [cells, ...extracts.map((extract) => extract.cells)].flat();
  await trx('roadTiles').whereRaw('cell = any(?)', [replaced]).delete();
  await insertInBatches(trx, 'roadTiles', tileRows(roads, progress));
  return extracts.map(({ name }) => name);
}

/** Stores an .osm.pbf file's roads, in place of an earlier file of the same name. */
export async function importRoads(
  db: Database,
  path: string,
  progress?: Progress,
): Promise<{ name: string; roads: number; joinedWith: string[] }> {
  const name = basename(path);
  const file = await open(path).catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.code === 'ENOENT' ? 'There is no such file.' : `${cause.message}.`;
    throw new ExplainedError(reason, { cause });
  });
  try {
    const roads = await readFile(file, progress);
    const cells = coveredCells(roads);
    if (cells.length === 0) throw new ExplainedError('The file holds no roads.');
    return await db.transaction(async (trx) => {
      await announceImport(trx, 'roads');
      const formerCells = (await deleteExtract(trx, name)) ?? [];
      const [extract] = await trx('roadExtracts')
        .insert({ name, cells })
        .returning<{ id: string }[]>('id');
      await insertInBatches(trx, 'roadExtractBlocks', blockRows(file, extract!.id));
      const names = await rebuild(trx, [...cells, ...formerCells], progress, roads);
      const joinedWith = names.filter((other) => other !== name);
      return { name, roads: roads.ways.ids.length, joinedWith };
    });
  } finally {
    await file.close();
  }
}

export async function removeRoads(db: Database, name: string): Promise<void> {
  await db.transaction(async (trx) => {
    await announceImport(trx, 'roads');
    const cells = await deleteExtract(trx, name);
    if (!cells) throw new ExplainedError(`No extract is named ${name}. See "roads list".`);
    await rebuild(trx, cells);
  });
}
