import { travelMode, type TravelMode } from '@lab/core/api/route';
import { ExplainedError } from '../../../infra/explained-error';
import { UNITS_PER_DEGREE, type Points } from '../grid';
import { lowerBound } from '../lower-bound';
import { decodeBlock } from './decode-block';
import { nodeBlocks, turnRestriction, wayDirections, type TurnRestriction } from './tag-rules';

const MAX_ROAD_POINTS = 15_000_000;

/** The packed blocks of one extract, from the start each time that it is called. */
export type Extract = () => AsyncIterable<Uint8Array>;

interface Ways {
  ids: number[];
  /** Way `w` owns the points from `firstPoint[w]` up to `firstPoint[w + 1]`. */
  firstPoint: number[];
  directions: Record<TravelMode, number[]>;
}

interface Nodes extends Points {
  ids: Float64Array;
  /** 0 for a node that was clipped off the extract. */
  present: Uint8Array;
  blocks: Record<TravelMode, Uint8Array>;
}

export interface Roads {
  ways: Ways;
  nodes: Nodes;
  /** For each point of each way, its index in `nodes`. */
  pointNode: Uint32Array;
  restrictions: TurnRestriction[];
}

async function readWays(
  extracts: Extract[],
): Promise<{ ways: Ways; pointIds: Float64Array; restrictions: TurnRestriction[] }> {
  const ways: Ways = { ids: [], firstPoint: [0], directions: { walking: [], driving: [] } };
  const pointIds: number[] = [];
  const seenWays = new Set<number>();
  const relations = new Map<number, TurnRestriction | undefined>();
  for (const blocks of extracts) {
    for await (const block of blocks()) {
      decodeBlock(block, {
        way(id, nodeIds, tags) {
          if (!tags.has('highway') || seenWays.has(id)) return;
          seenWays.add(id);
          const walking = wayDirections(tags, 'walking');
          const driving = wayDirections(tags, 'driving');
          if (!walking && !driving) return;
          for (const nodeId of nodeIds) pointIds.push(nodeId);
          ways.ids.push(id);
          ways.firstPoint.push(pointIds.length);
          ways.directions.walking.push(walking);
          ways.directions.driving.push(driving);
        },
        relation(id, members, tags) {
          if (!relations.has(id)) relations.set(id, turnRestriction(tags, members));
        },
      });
      if (pointIds.length > MAX_ROAD_POINTS) {
        throw new ExplainedError(
          `An extract and those that it touches may hold ${MAX_ROAD_POINTS / 1e6} million ` +
            'road points. Cut out the cities that you need with "osmium extract".',
        );
      }
    }
  }
  const restrictions = [...relations.values()].filter((each) => each !== undefined);
  return { ways, pointIds: new Float64Array(pointIds), restrictions };
}

async function readNodes(extracts: Extract[], ids: Float64Array): Promise<Nodes> {
  const nodes: Nodes = {
    ids,
    lat: new Int32Array(ids.length),
    lng: new Int32Array(ids.length),
    present: new Uint8Array(ids.length),
    blocks: { walking: new Uint8Array(ids.length), driving: new Uint8Array(ids.length) },
  };
  let next = 0;
  for (const blocks of extracts) {
    for await (const block of blocks()) {
      decodeBlock(block, {
        node(id, lat, lng, tags) {
          next = lowerBound(ids, id, next);
          if (ids[next] !== id) return;
          const node = next++;
          const isOnEarth =
            Math.abs(lat) <= 90 * UNITS_PER_DEGREE && Math.abs(lng) <= 180 * UNITS_PER_DEGREE;
          if (nodes.present[node] || !isOnEarth) return;
          nodes.present[node] = 1;
          nodes.lat[node] = lat;
          nodes.lng[node] = lng;
          if (!tags) return;
          for (const mode of travelMode.options) {
            nodes.blocks[mode][node] = Number(nodeBlocks(tags, mode));
          }
        },
      });
    }
  }
  return nodes;
}

function sortedUnique(values: Float64Array): Float64Array {
  const sorted = values.toSorted();
  let count = 0;
  for (let index = 0; index < sorted.length; index++) {
    if (index === 0 || sorted[index] !== sorted[count - 1]) sorted[count++] = sorted[index]!;
  }
  return sorted.subarray(0, count);
}

/**
 * Reads the ways, then only the nodes that they use, so memory follows the roads and not the file.
 * Where extracts hold the same element, the first one's version counts.
 */
export async function readRoads(extracts: Extract[]): Promise<Roads> {
  const { ways, pointIds, restrictions } = await readWays(extracts);
  const nodes = await readNodes(extracts, sortedUnique(pointIds));
  const pointNode = new Uint32Array(pointIds.length);
  for (let point = 0, node = 0; point < pointIds.length; point++) {
    pointNode[point] = node = lowerBound(nodes.ids, pointIds[point]!, node + 1);
  }
  return { ways, nodes, pointNode, restrictions };
}
