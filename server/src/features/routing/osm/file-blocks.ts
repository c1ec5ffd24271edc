// The container of an .osm.pbf file: https://wiki.openstreetmap.org/wiki/PBF_Format
import type { FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { ExplainedError } from '../../../infra/explained-error';

const BLOB_HEADER = { type: 1, dataSize: 3 };
const BLOB = { raw: 1, zlibData: 3 };
const HEADER_BLOCK = { requiredFeatures: 4 };

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

export const damagedFile = (cause?: unknown): ExplainedError =>
  new ExplainedError('The file is damaged. Download it again.', { cause });

const notAnExtract = (): ExplainedError =>
  new ExplainedError('The file is not an OpenStreetMap extract in the .osm.pbf format.');

export function unpackBlock(block: Uint8Array): Uint8Array {
  try {
    const pbf = new PbfReader(block);
    for (let field; (field = pbf.nextField());) {
      if (field === BLOB.raw) return pbf.readBytes();
      if (field === BLOB.zlibData) {
        return inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
      }
    }
  } catch (cause) {
    throw damagedFile(cause);
  }
  throw new ExplainedError('The file is not compressed with zlib. Rewrite it with "osmium cat".');
}

function parseHeader(bytes: Uint8Array): { type: string; size: number } | undefined {
  const header = { type: '', size: 0 };
  try {
    const pbf = new PbfReader(bytes);
    for (let field; (field = pbf.nextField());) {
      if (field === BLOB_HEADER.type) header.type = pbf.readString();
      if (field === BLOB_HEADER.dataSize) header.size = pbf.readVarint();
    }
  } catch {
    return undefined;
  }
  return header.size > 0 && header.size <= MAX_BLOCK_BYTES ? header : undefined;
}

function requireKnownFeatures(block: Uint8Array): void {
  const pbf = new PbfReader(unpackBlock(block));
  for (let field; (field = pbf.nextField());) {
    if (field !== HEADER_BLOCK.requiredFeatures) continue;
    const feature = pbf.readString();
    if (!KNOWN_FEATURES.includes(feature)) {
      throw new ExplainedError(`The file needs "${feature}". Use a plain extract of current data.`);
    }
  }
}

/** The file's data blocks, still packed. */
export async function* fileBlocks(file: FileHandle): AsyncGenerator<Buffer> {
  const { size } = await file.stat();
  let position = 0;
  const read = async (length: number): Promise<Buffer> => {
    const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
    if (bytesRead < length) throw new ExplainedError('The file is cut off. Download it again.');
    position += length;
    return buffer;
  };

  if (size < 4) throw notAnExtract();
  while (position < size) {
    const isFirst = position === 0;
    const length = (await read(4)).readUInt32BE();
    const header = length <= MAX_HEADER_BYTES ? parseHeader(await read(length)) : undefined;
    if (header?.type === 'OSMHeader') requireKnownFeatures(await read(header.size));
    else if (isFirst) throw notAnExtract();
    else if (header?.type === 'OSMData') yield await read(header.size);
    else throw damagedFile();
  }
}
