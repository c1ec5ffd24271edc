import type { TravelMode } from '@lab/core/api/route';
import { cellAt } from '../grid';
import type { Roads } from '../osm/read-roads';
import { edgeOf, emptyDraft, encodeTile, type TileDraft } from '../tile';
import { buildGraph, type Graph } from './build-graph';
import { findNetworks } from './find-networks';
import { measureDeadEnds } from './measure-dead-ends';
import { measureLandmarks } from './measure-landmarks';
import { restrictTurns } from './restrict-turns';
import { visitSegmentCells } from './segments';

interface Layout {
  cells: Map<number, { vertices: number[]; edges: number[] }>;
  /** Each vertex's index within its own tile. */
  indexInTile: Int32Array;
}

function layOut(roads: Roads, graph: Graph): Layout {
  const cells: Layout['cells'] = new Map();
  const contentOf = (cell: number): { vertices: number[]; edges: number[] } => {
    let content = cells.get(cell);
    if (!content) cells.set(cell, (content = { vertices: [], edges: [] }));
    return content;
  };
  const indexInTile = new Int32Array(graph.vertexNode.length);
  graph.vertexNode.forEach((node, vertex) => {
    indexInTile[vertex] = contentOf(cellAt(roads.nodes, node)).vertices.push(vertex) - 1;
  });
  let edge = 0;
  const addEdgeTo = (cell: number): void => {
    const { edges } = contentOf(cell);
    if (edges.at(-1) !== edge) edges.push(edge);
  };
  for (; edge < graph.edgeMeters.length; edge++) {
    for (let point = graph.edgeFirstPoint[edge]!; point < graph.edgeLastPoint[edge]!; point++) {
      visitSegmentCells(roads, point, addEdgeTo);
    }
  }
  return { cells, indexInTile };
}

interface Build extends Layout {
  roads: Roads;
  graph: Graph;
  edgeNetwork: Uint32Array;
  landmarks: Float32Array[];
  arcDepth: Float32Array;
}

function draftArcs(build: Build, cell: number, draft: TileDraft): void {
  const { roads, graph, landmarks, arcDepth, cells, indexInTile } = build;
  const { vertices } = cells.get(cell)!;
  const addVertex = (vertex: number): number => {
    const node = graph.vertexNode[vertex]!;
    for (const meters of landmarks) draft.landmarkMeters.push(meters[vertex]!);
    draft.vertexLat.push(roads.nodes.lat[node]!);
    return draft.vertexLng.push(roads.nodes.lng[node]!) - 1;
  };
  const headIndex = (head: number): number => {
    const headCell = cellAt(roads.nodes, graph.vertexNode[head]!);
    if (headCell === cell) return indexInTile[head]!;
    draft.exitCell.push(headCell);
    draft.exitVertex.push(indexInTile[head]!);
    return addVertex(head);
  };

  for (const vertex of vertices) addVertex(vertex);
  draft.firstArc.push(0);
  for (const vertex of vertices) {
    for (let arc = graph.firstArc[vertex]!; arc < graph.firstArc[vertex + 1]!; arc++) {
      const leg = graph.arcLeg[arc]!;
      draft.arcLeg.push(leg);
      draft.arcHead.push(headIndex(graph.arcHead[arc]!));
      draft.arcMeters.push(graph.edgeMeters[edgeOf(leg)]!);
      draft.arcDepth.push(arcDepth[arc]!);
    }
    draft.firstArc.push(draft.arcLeg.length);
  }
}

function draftShapes(build: Build, cell: number, draft: TileDraft): void {
  const { roads, graph, edgeNetwork, cells } = build;
  draft.firstPoint.push(0);
  for (const edge of cells.get(cell)!.edges) {
    let south = Infinity;
    let north = -Infinity;
    for (let point = graph.edgeFirstPoint[edge]!; point <= graph.edgeLastPoint[edge]!; point++) {
      const lat = roads.nodes.lat[roads.pointNode[point]!]!;
      south = Math.min(south, lat);
      north = Math.max(north, lat);
      draft.lat.push(lat);
      draft.lng.push(roads.nodes.lng[roads.pointNode[point]!]!);
    }
    draft.shapeEdge.push(edge);
    draft.shapeNetwork.push(edgeNetwork[edge]!);
    const halfHeight = Math.ceil((north - south) / 2);
    draft.shapeMiddleLat.push(south + halfHeight);
    draft.shapeHalfHeight.push(halfHeight);
    draft.firstPoint.push(draft.lat.length);
  }
}

/** One mode's tiles, made one at a time. `done` is the share of them made so far. */
export function* buildTiles(
  roads: Roads,
  mode: TravelMode,
): Generator<{ cell: number; data: Buffer; done: number }> {
  const graph = buildGraph(roads, mode);
  if (mode === 'driving') restrictTurns(roads, graph);
  const edgeNetwork = findNetworks(graph);
  const landmarks = measureLandmarks(graph);
  const arcDepth = measureDeadEnds(graph);
  const build = { roads, graph, edgeNetwork, landmarks, arcDepth, ...layOut(roads, graph) };

  let count = 0;
  for (const cell of build.cells.keys()) {
    const draft = emptyDraft();
    draftArcs(build, cell, draft);
    draftShapes(build, cell, draft);
    yield { cell, data: encodeTile(draft), done: ++count / build.cells.size };
  }
}
