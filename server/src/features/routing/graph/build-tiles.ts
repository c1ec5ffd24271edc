import type { TravelMode } from '@lab/core/api/route';
import { cellAt } from '../grid';
import type { Roads } from '../osm/read-roads';
import { edgeOf, emptyDraft, encodeTile, type TileDraft } from '../tile';
import { buildGraph, type Graph } from './build-graph';
import { findNetworks } from './find-networks';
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

function draftArcs({ nodes }: Roads, graph: Graph, layout: Layout, cell: number): TileDraft {
  const { vertices } = layout.cells.get(cell)!;
  const draft = emptyDraft();
  const addVertex = (node: number): number => {
    draft.vertexLat.push(nodes.lat[node]!);
    return draft.vertexLng.push(nodes.lng[node]!) - 1;
  };
  const headIndex = (head: number): number => {
    const node = graph.vertexNode[head]!;
    const headCell = cellAt(nodes, node);
    if (headCell === cell) return layout.indexInTile[head]!;
    draft.exitCell.push(headCell);
    draft.exitVertex.push(layout.indexInTile[head]!);
    return addVertex(node);
  };

  for (const vertex of vertices) addVertex(graph.vertexNode[vertex]!);
  draft.firstArc.push(0);
  for (const vertex of vertices) {
    for (let arc = graph.firstArc[vertex]!; arc < graph.firstArc[vertex + 1]!; arc++) {
      const leg = graph.arcLeg[arc]!;
      draft.arcLeg.push(leg);
      draft.arcHead.push(headIndex(graph.arcHead[arc]!));
      draft.arcMeters.push(graph.edgeMeters[edgeOf(leg)]!);
    }
    draft.firstArc.push(draft.arcLeg.length);
  }
  return draft;
}

/** One mode's tiles, made one at a time. `done` is the share of them made so far. */
export function* buildTiles(
  roads: Roads,
  mode: TravelMode,
): Generator<{ cell: number; data: Buffer; done: number }> {
  const { nodes, pointNode } = roads;
  const graph = buildGraph(roads, mode);
  if (mode === 'driving') restrictTurns(roads, graph);
  const edgeNetwork = findNetworks(graph);
  const layout = layOut(roads, graph);

  let count = 0;
  for (const [cell, { edges }] of layout.cells) {
    const draft = draftArcs(roads, graph, layout, cell);
    draft.firstPoint.push(0);
    for (const edge of edges) {
      for (let point = graph.edgeFirstPoint[edge]!; point <= graph.edgeLastPoint[edge]!; point++) {
        draft.lat.push(nodes.lat[pointNode[point]!]!);
        draft.lng.push(nodes.lng[pointNode[point]!]!);
      }
      draft.shapeEdge.push(edge);
      draft.shapeNetwork.push(edgeNetwork[edge]!);
      draft.firstPoint.push(draft.lat.length);
    }
    yield { cell, data: encodeTile(draft), done: ++count / layout.cells.size };
  }
}
