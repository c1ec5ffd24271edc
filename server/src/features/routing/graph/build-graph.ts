import type { TravelMode } from '@lab/core/api/route';
import { metersBetween } from '@lab/core/rules/distance';
import { positionAt } from '../grid';
import type { Roads } from '../osm/read-roads';
import { BACKWARD, FORWARD } from '../osm/tag-rules';
import { legOf, reverseOf } from '../tile';
import { isSegment } from './segments';

/** The words edge, leg, vertex and arc are explained in tile.ts. */
interface Edges {
  /** Way `w` owns the edges from `wayFirstEdge[w]` up to `wayFirstEdge[w + 1]`. */
  wayFirstEdge: number[];
  edgeFirstPoint: number[];
  edgeLastPoint: number[];
  edgeMeters: number[];
  /** The vertex that each leg starts from. */
  legTail: number[];
  vertexNode: number[];
}

interface Arcs {
  /** Vertex `v` owns the arcs from `firstArc[v]` up to `firstArc[v + 1]`. */
  firstArc: number[];
  arcLeg: number[];
  arcHead: number[];
}

export type Graph = Edges & Arcs;

/** How many segments meet at each node. */
function countSegments(roads: Roads, mode: TravelMode): Uint8ClampedArray {
  const { ways, nodes, pointNode } = roads;
  const counts = new Uint8ClampedArray(nodes.ids.length);
  ways.directions[mode].forEach((directions, way) => {
    if (!directions) return;
    for (let point = ways.firstPoint[way]!; point < ways.firstPoint[way + 1]! - 1; point++) {
      if (!isSegment(roads, point)) continue;
      counts[pointNode[point]!]!++;
      counts[pointNode[point + 1]!]!++;
    }
  });
  return counts;
}

function splitIntoEdges(roads: Roads, mode: TravelMode): Edges {
  const { ways, nodes, pointNode } = roads;
  const blocks = nodes.blocks[mode];
  const segmentCounts = countSegments(roads, mode);
  const edges: Edges = {
    wayFirstEdge: [0],
    edgeFirstPoint: [],
    edgeLastPoint: [],
    edgeMeters: [],
    legTail: [],
    vertexNode: [],
  };
  const nodeVertex = new Int32Array(nodes.ids.length).fill(-1);
  const vertexAt = (node: number): number => {
    // Each road that meets a barrier ends at a vertex of its own.
    if (nodeVertex[node] === -1 || blocks[node]) nodeVertex[node] = edges.vertexNode.push(node) - 1;
    return nodeVertex[node]!;
  };

  const addWay = (firstPoint: number, lastPoint: number): void => {
    for (let start = firstPoint, point = start + 1, meters = 0; point <= lastPoint; point++) {
      if (isSegment(roads, point - 1)) {
        const node = pointNode[point]!;
        meters += metersBetween(positionAt(nodes, pointNode[point - 1]!), positionAt(nodes, node));
        const goesOn = point < lastPoint && isSegment(roads, point);
        if (goesOn && segmentCounts[node] === 2 && !blocks[node]) continue;
        edges.edgeFirstPoint.push(start);
        edges.edgeLastPoint.push(point);
        edges.edgeMeters.push(meters);
        edges.legTail.push(vertexAt(pointNode[start]!), vertexAt(node));
      }
      start = point;
      meters = 0;
    }
  };
  ways.directions[mode].forEach((directions, way) => {
    if (directions) addWay(ways.firstPoint[way]!, ways.firstPoint[way + 1]! - 1);
    edges.wayFirstEdge.push(edges.edgeMeters.length);
  });
  return edges;
}

/** Makes an arc of each leg that `visitLegs` names. */
export function linkLegs(
  { legTail, vertexNode }: Edges,
  visitLegs: (visit: (leg: number) => void) => void,
): Arcs {
  // A counting sort by tail: each entry starts at its vertex's end and is counted back down.
  const firstArc = new Array<number>(vertexNode.length + 1).fill(0);
  visitLegs((leg) => firstArc[legTail[leg]!]!++);
  for (let vertex = 1; vertex < firstArc.length; vertex++) {
    firstArc[vertex]! += firstArc[vertex - 1]!;
  }
  const arcLeg = new Array<number>(firstArc.at(-1)!).fill(0);
  visitLegs((leg) => (arcLeg[--firstArc[legTail[leg]!]!] = leg));
  return { firstArc, arcLeg, arcHead: arcLeg.map((leg) => legTail[reverseOf(leg)]!) };
}

export function buildGraph(roads: Roads, mode: TravelMode): Graph {
  const edges = splitIntoEdges(roads, mode);
  const arcs = linkLegs(edges, (visit) =>
    roads.ways.directions[mode].forEach((directions, way) => {
      for (let edge = edges.wayFirstEdge[way]!; edge < edges.wayFirstEdge[way + 1]!; edge++) {
        if (directions & FORWARD) visit(legOf(edge));
        if (directions & BACKWARD) visit(reverseOf(legOf(edge)));
      }
    }),
  );
  return { ...edges, ...arcs };
}
