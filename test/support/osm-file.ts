// Writes .osm.pbf files by hand, so that it shares no mistake with the reader under test.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { deflateSync } from 'node:zlib';
import { importRoads } from '@lab/server/features/routing/import-roads';

const varint = (value) =>
  value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
const zigzag = (value) => (value < 0 ? -2 * value - 1 : 2 * value);
const packed = (values) => Buffer.from(values.flatMap(varint));
const deltas = (values) => packed(values.map((value, at) => zigzag(value - (values[at - 1] ?? 0))));
const units = (degrees) => Math.round(degrees * 1e7);

function field(number, value) {
  if (Array.isArray(value)) return Buffer.concat(value.map((each) => field(number, each)));
  if (typeof value === 'number') return packed([number * 8, value]);
  const bytes = Buffer.from(value);
  return Buffer.concat([packed([number * 8 + 2, bytes.length]), bytes]);
}

/** A Protocol Buffers message, from its values by field number. */
const message = (fields) =>
  Buffer.concat(Object.entries(fields).map(([number, value]) => field(Number(number), value)));

function fileBlock(type, content, plain) {
  const blob = message(plain ? { 1: content } : { 2: content.length, 3: deflateSync(content) });
  const header = message({ 1: type, 3: blob.length });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

/**
 * A map is `nodes: [{id, lat, lng, tags}]`, `ways: [{id, nodes, tags}]` and
 * `relations: [{id, members: [[role, 'node' | 'way', id]], tags}]`.
 * `plain` uses the format's rarer forms: no compression, and a message for each node.
 */
export function osmFile({ nodes, ways = [], relations = [] }, { plain, features = [] } = {}) {
  const strings = [''];
  const word = (text) => (strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1);
  const tagged = (tags = {}) => ({
    2: packed(Object.keys(tags).map(word)),
    3: packed(Object.values(tags).map(word)),
  });
  const node = ({ id, lat, lng, tags }) =>
    message({ 1: zigzag(id), ...tagged(tags), 8: zigzag(units(lat)), 9: zigzag(units(lng)) });
  const denseNodes = message({
    1: deltas(nodes.map(({ id }) => id)),
    8: deltas(nodes.map(({ lat }) => units(lat))),
    9: deltas(nodes.map(({ lng }) => units(lng))),
    10: packed(nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(word), 0])),
  });
  const way = ({ id, nodes: ids, tags }) => message({ 1: id, ...tagged(tags), 8: deltas(ids) });
  const relation = ({ id, members, tags }) =>
    message({
      1: id,
      ...tagged(tags),
      8: packed(members.map(([role]) => word(role))),
      9: deltas(members.map(([, , member]) => member)),
      10: packed(members.map(([, type]) => ['node', 'way'].indexOf(type))),
    });
  const groups = [
    plain ? { 1: nodes.map(node) } : { 2: denseNodes },
    { 3: ways.map(way) },
    { 4: relations.map(relation) },
  ];
  return Buffer.concat([
    fileBlock('OSMHeader', message({ 4: ['OsmSchema-V0.6', 'DenseNodes', ...features] }), plain),
    ...groups.map((group) =>
      fileBlock('OSMData', message({ 1: message({ 1: strings }), 2: message(group) }), plain),
    ),
  ]);
}

/**
 * A map of `size` streets each way, 0.001° apart, with a crossing at `centre`.
 * A place has the same ids in every grid, as it has in overlapping extracts.
 */
export function streetGrid(centre, size = 21) {
  const around = (degrees) =>
    Array.from({ length: size }, (_, at) => Math.round(degrees * 1000) + at - (size >> 1));
  const [rows, columns] = [around(centre.lat), around(centre.lng)];
  const ROW = 1e6;
  const nodes = rows.flatMap((row) =>
    columns.map((column) => ({ id: row * ROW + column, lat: row / 1000, lng: column / 1000 })),
  );
  const ids = new Set(nodes.map(({ id }) => id));
  const tags = { highway: 'residential' };
  const ways = nodes
    .flatMap(({ id }) => [
      { id: 2 * id, nodes: [id, id + 1], tags },
      { id: 2 * id + 1, nodes: [id, id + ROW], tags },
    ])
    .filter((street) => ids.has(street.nodes[1]));
  return { nodes, ways };
}

export async function withFile(name, content, use) {
  const folder = await mkdtemp(path.join(tmpdir(), 'lab-roads-'));
  try {
    await writeFile(path.join(folder, name), content);
    return await use(path.join(folder, name));
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Imports a map's roads, and has the lab's server notice them at once. */
export async function importMap(lab, map, { name = 'test.osm.pbf', ...format } = {}) {
  const imported = await withFile(name, osmFile(map, format), (file) => importRoads(lab.db, file));
  await lab.deps.cache.refresh();
  return imported;
}

export const askRoute = (caller, from, to, mode) =>
  caller.get('/route', { from: `${from.lat},${from.lng}`, to: `${to.lat},${to.lng}`, mode });
