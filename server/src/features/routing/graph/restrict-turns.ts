import type { Roads } from '../osm/read-roads';
import type { TurnRestriction } from '../osm/tag-rules';
import { legOf, reverseOf } from '../tile';
import type { Graph } from './build-graph';

/** A restriction in legs: after `from` and then all of `via`, the turns `to`. */
interface Turn {
  kind: TurnRestriction['kind'];
  from: number;
  via: number[];
  to: number[];
}

/** For each way that a restriction names, its legs from end to end, in both directions. */
function passagesByWay({ ways, restrictions }: Roads, graph: Graph): Map<number, number[][]> {
  const named = new Set(
    restrictions.flatMap(({ fromWays, viaWays, toWays }) => [...fromWays, ...viaWays, ...toWays]),
  );
  const passages = new Map<number, number[][]>();
  ways.ids.forEach((id, way) => {
    const first = graph.wayFirstEdge[way]!;
    const length = graph.wayFirstEdge[way + 1]! - first;
    if (length === 0 || !named.has(id)) return;
    const legs = Array.from({ length }, (_, index) => legOf(first + index));
    passages.set(id, [legs, legs.map(reverseOf).reverse()]);
  });
  return passages;
}

/** Skips a restriction whose members are missing or do not meet end to end. */
function* findTurns(roads: Roads, graph: Graph): Generator<Turn> {
  const passages = passagesByWay(roads, graph);
  const along = (ways: number[]): number[][] => ways.flatMap((id) => passages.get(id) ?? []);
  const leaving = (vertex: number, ways: number[]): number[][] =>
    along(ways).filter((legs) => graph.legTail[legs[0]!] === vertex);
  const endOf = (legs: number[]): number => graph.legTail[reverseOf(legs.at(-1)!)]!;

  // Mappers list via ways in any order.
  function through(vertex: number, ways: number[]): number[] | undefined {
    if (ways.length === 0) return [];
    const next = ways.findIndex((id) => leaving(vertex, [id]).length > 0);
    if (next === -1) return undefined;
    const legs = leaving(vertex, [ways[next]!])[0]!;
    const rest = through(endOf(legs), ways.toSpliced(next, 1));
    return rest && [...legs, ...rest];
  }

  for (const { kind, fromWays, viaNode, viaWays, toWays } of roads.restrictions) {
    for (const approach of along(fromWays)) {
      const junction = endOf(approach);
      const junctionId = roads.nodes.ids[graph.vertexNode[junction]!];
      if (viaWays.length === 0 && junctionId !== viaNode) continue;
      const via = through(junction, viaWays);
      if (!via) continue;
      const to = leaving(endOf([...approach, ...via]), toWays).map((legs) => legs[0]!);
      if (to.length > 0) yield { kind, from: approach.at(-1)!, via, to };
    }
  }
}

/**
 * Builds the restrictions into the graph, so that the search need not know of them: a restricted
 * approach leads to a copy of its junction that lacks the banned exits.
 */
export function restrictTurns(roads: Roads, graph: Graph): void {
  const { firstArc, arcLeg, arcHead, legTail, vertexNode } = graph;
  const arcsOf = (vertex: number): number[] => {
    const first = firstArc[vertex]!;
    return Array.from({ length: firstArc[vertex + 1]! - first }, (_, index) => first + index);
  };

  const arcsByLeg = new Map<number, number[]>();
  function arcsAlong(leg: number): number[] {
    const arcs = arcsByLeg.get(leg) ?? arcsOf(legTail[leg]!).filter((arc) => arcLeg[arc] === leg);
    arcsByLeg.set(leg, arcs);
    return arcs;
  }

  function restrictedCopy(vertex: number, turn: Turn): number {
    const [next, ...via] = turn.via;
    const isAllowed = (leg: number): boolean =>
      next === undefined
        ? turn.to.includes(leg) === (turn.kind === 'only')
        : leg === next || turn.kind === 'no';
    const exits = arcsOf(vertex)
      .map((arc) => ({ leg: arcLeg[arc]!, head: arcHead[arc]! }))
      .filter(({ leg }) => isAllowed(leg));
    const onward = exits.find(({ leg }) => leg === next);
    if (onward) onward.head = restrictedCopy(onward.head, { ...turn, via });

    for (const { leg, head } of exits) {
      arcsAlong(leg).push(arcLeg.length);
      arcLeg.push(leg);
      arcHead.push(head);
    }
    firstArc.push(arcLeg.length);
    return vertexNode.push(vertexNode[vertex]!) - 1;
  }

  for (const turn of findTurns(roads, graph)) {
    const arcs = arcsAlong(turn.from);
    const heads = new Set(arcs.map((arc) => arcHead[arc]!));
    const copies = new Map([...heads].map((head) => [head, restrictedCopy(head, turn)]));
    for (const arc of arcs) arcHead[arc] = copies.get(arcHead[arc]!) ?? arcHead[arc]!;
  }
}
