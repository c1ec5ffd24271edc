// Field numbers are those of osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format
import { PbfReader } from 'pbf';
import { UNITS_PER_DEGREE } from '../grid';
import { damagedFile, unpackBlock } from './file-blocks';

const BLOCK = { strings: 1, group: 2, granularity: 17, latOffset: 19, lngOffset: 20 };
const GROUP = { node: 1, denseNodes: 2, way: 3, relation: 4 };
const ELEMENT = { id: 1, keys: 2, values: 3 };
const NODE = { lat: 8, lng: 9, denseTags: 10 };
const WAY = { nodes: 8 };
const RELATION = { roles: 8, ids: 9, types: 10 };
const MEMBER_TYPES = ['node', 'way', 'relation'] as const;
const NANODEGREES_PER_UNIT = 1e9 / UNITS_PER_DEGREE;

export type Tags = ReadonlyMap<string, string>;

export interface Member {
  type: (typeof MEMBER_TYPES)[number];
  id: number;
  role: string;
}

/** Elements with no visitor are skipped undecoded. Coordinates are in the grid's units. */
interface Visitor {
  node?: (id: number, lat: number, lng: number, tags: Tags | undefined) => void;
  way?: (id: number, nodeIds: number[], tags: Tags) => void;
  relation?: (id: number, members: Member[], tags: Tags) => void;
}

interface Block {
  strings: string[];
  groups: Uint8Array[];
  granularity: number;
  latOffset: number;
  lngOffset: number;
}

const messageEnd = (pbf: PbfReader): number => pbf.readVarint() + pbf.pos;

const toUnits = (value: number, offset: number, { granularity }: Block): number =>
  Math.round((offset + value * granularity) / NANODEGREES_PER_UNIT);

function readDeltas(pbf: PbfReader): number[] {
  const values = pbf.readPackedSVarint();
  for (let index = 1; index < values.length; index++) values[index]! += values[index - 1]!;
  return values;
}

function readBlock(pbf: PbfReader): Block {
  const block: Block = { strings: [], groups: [], granularity: 100, latOffset: 0, lngOffset: 0 };
  for (let field; (field = pbf.nextField());) {
    if (field === BLOCK.group) block.groups.push(pbf.readBytes());
    else if (field === BLOCK.granularity) block.granularity = pbf.readVarint();
    else if (field === BLOCK.latOffset) block.latOffset = pbf.readVarint(true);
    else if (field === BLOCK.lngOffset) block.lngOffset = pbf.readVarint(true);
    else if (field === BLOCK.strings) {
      for (const end = messageEnd(pbf); pbf.nextField(end);) block.strings.push(pbf.readString());
    }
  }
  return block;
}

/** Gives an element's tags, and hands its other fields to `readField`. */
function readElement(pbf: PbfReader, { strings }: Block, readField: (field: number) => void): Tags {
  const keys: number[] = [];
  const values: number[] = [];
  for (let field, end = messageEnd(pbf); (field = pbf.nextField(end));) {
    if (field === ELEMENT.keys) pbf.readPackedVarint(keys);
    else if (field === ELEMENT.values) pbf.readPackedVarint(values);
    else readField(field);
  }
  const tags = new Map<string, string>();
  keys.forEach((key, index) => tags.set(strings[key]!, strings[values[index]!]!));
  return tags;
}

function readNode(pbf: PbfReader, block: Block, visit: Required<Visitor>['node']): void {
  let [id, lat, lng] = [0, 0, 0];
  const tags = readElement(pbf, block, (field) => {
    if (field === ELEMENT.id) id = pbf.readSVarint();
    else if (field === NODE.lat) lat = toUnits(pbf.readSVarint(), block.latOffset, block);
    else if (field === NODE.lng) lng = toUnits(pbf.readSVarint(), block.lngOffset, block);
  });
  visit(id, lat, lng, tags);
}

function readDenseNodes(pbf: PbfReader, block: Block, visit: Required<Visitor>['node']): void {
  let ids: number[] = [];
  let lats: number[] = [];
  let lngs: number[] = [];
  /** Keys and values in turn, with a zero after each node. */
  const words: number[] = [];
  for (let field, end = messageEnd(pbf); (field = pbf.nextField(end));) {
    if (field === ELEMENT.id) ids = readDeltas(pbf);
    else if (field === NODE.lat) lats = readDeltas(pbf);
    else if (field === NODE.lng) lngs = readDeltas(pbf);
    else if (field === NODE.denseTags) pbf.readPackedVarint(words);
  }
  const { strings, latOffset, lngOffset } = block;
  for (let node = 0, word = 0; node < ids.length; node++, word++) {
    let tags: Map<string, string> | undefined;
    for (; words[word]; word += 2) {
      (tags ??= new Map()).set(strings[words[word]!]!, strings[words[word + 1]!]!);
    }
    const lat = toUnits(lats[node]!, latOffset, block);
    visit(ids[node]!, lat, toUnits(lngs[node]!, lngOffset, block), tags);
  }
}

function readWay(pbf: PbfReader, block: Block, visit: Required<Visitor>['way']): void {
  let id = 0;
  let nodeIds: number[] = [];
  const tags = readElement(pbf, block, (field) => {
    if (field === ELEMENT.id) id = pbf.readVarint(true);
    else if (field === WAY.nodes) nodeIds = readDeltas(pbf);
  });
  visit(id, nodeIds, tags);
}

function readRelation(pbf: PbfReader, block: Block, visit: Required<Visitor>['relation']): void {
  let id = 0;
  let ids: number[] = [];
  const roles: number[] = [];
  const types: number[] = [];
  const tags = readElement(pbf, block, (field) => {
    if (field === ELEMENT.id) id = pbf.readVarint(true);
    else if (field === RELATION.ids) ids = readDeltas(pbf);
    else if (field === RELATION.roles) pbf.readPackedVarint(roles);
    else if (field === RELATION.types) pbf.readPackedVarint(types);
  });
  const members = ids.map((memberId, index) => ({
    type: MEMBER_TYPES[types[index]!]!,
    id: memberId,
    role: block.strings[roles[index]!]!,
  }));
  visit(id, members, tags);
}

export function decodeBlock(packed: Uint8Array, { node, way, relation }: Visitor): void {
  const bytes = unpackBlock(packed);
  try {
    const block = readBlock(new PbfReader(bytes));
    for (const group of block.groups) {
      const pbf = new PbfReader(group);
      for (let field; (field = pbf.nextField());) {
        if (field === GROUP.node && node) readNode(pbf, block, node);
        else if (field === GROUP.denseNodes && node) readDenseNodes(pbf, block, node);
        else if (field === GROUP.way && way) readWay(pbf, block, way);
        else if (field === GROUP.relation && relation) readRelation(pbf, block, relation);
      }
    }
  } catch (cause) {
    throw damagedFile(cause);
  }
}
