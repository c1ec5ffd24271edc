import FlatQueue from 'flatqueue';
import { edgeOf, LANDMARKS, reverseOf } from '../tile';
import { linkLegs, type Graph } from './build-graph';

/**
 * For each vertex, its distances by road to a few far-flung vertices of its piece of the graph.
 * One-way streets and restrictions are ignored, so no legal route beats these distances.
 */
export function measureLandmarks(graph: Graph): Float32Array[] {
  const { legTail, edgeMeters, vertexNode } = graph;
  const { firstArc, arcLeg, arcHead } = linkLegs(graph, (visit) =>
    legTail.forEach((_, leg) => visit(leg)),
  );
  const queue = new FlatQueue<number>();
  const reached = new Int32Array(vertexNode.length);

  /** Dijkstra's search. Gives the vertices that it reached, nearest first, until its next call. */
  function measure(landmark: number, meters: Float32Array): Int32Array {
    let count = 0;
    queue.push(landmark, (meters[landmark] = 0));
    while (queue.length > 0) {
      const distance = queue.peekValue()!;
      const vertex = queue.pop()!;
      if (distance > meters[vertex]!) continue;
      reached[count++] = vertex;
      for (let arc = firstArc[vertex]!; arc < firstArc[vertex + 1]!; arc++) {
        const head = arcHead[arc]!;
        const onward = Math.fround(distance + edgeMeters[edgeOf(arcLeg[arc]!)]!);
        if (onward < meters[head]!) queue.push(head, (meters[head] = onward));
      }
    }
    return reached.subarray(0, count);
  }

  const unreached = (): Float32Array => new Float32Array(vertexNode.length).fill(Infinity);
  const distances = Array.from({ length: LANDMARKS }, unreached);
  const toNearest = unreached();
  for (const root of legTail) {
    if (toNearest[root] !== Infinity) continue;
    let farthest = measure(root, toNearest).at(-1)!;
    distances.forEach((meters, landmark) => {
      for (const vertex of measure(farthest, meters)) {
        toNearest[vertex] = Math.min(meters[vertex]!, landmark > 0 ? toNearest[vertex]! : Infinity);
        if (toNearest[vertex] > toNearest[farthest]!) farthest = vertex;
      }
    });
  }

  // A restricted copy of a junction lies where the junction does.
  graph.arcHead.forEach((head, arc) => {
    if (toNearest[head] !== Infinity) return;
    const junction = legTail[reverseOf(graph.arcLeg[arc]!)]!;
    for (const meters of distances) meters[head] = meters[junction]!;
  });
  return distances;
}
