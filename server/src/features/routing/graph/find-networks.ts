import { edgeOf, ISLAND } from '../tile';
import type { Graph } from './build-graph';

const MIN_NETWORK_VERTICES = 100;

/** Tarjan's strongly connected components, without recursion. They are numbered from 1. */
function findComponents({ firstArc, arcHead }: Graph): { component: Uint32Array; sizes: number[] } {
  const count = firstArc.length - 1;
  const component = new Uint32Array(count);
  const sizes = [0];
  const order = new Uint32Array(count);
  const lowest = new Uint32Array(count);
  const nextArc = new Uint32Array(firstArc);
  const path: number[] = [];
  const unassigned: number[] = [];
  let entered = 0;
  const enter = (vertex: number): void => {
    order[vertex] = lowest[vertex] = ++entered;
    path.push(vertex);
    unassigned.push(vertex);
  };

  for (let root = 0; root < count; root++) {
    if (!order[root]) enter(root);
    while (path.length > 0) {
      const vertex = path[path.length - 1]!;
      if (nextArc[vertex]! < firstArc[vertex + 1]!) {
        const head = arcHead[nextArc[vertex]!]!;
        if (!order[head]) {
          // The same arc is looked at again once its head has been explored.
          enter(head);
          continue;
        }
        if (!component[head]) lowest[vertex] = Math.min(lowest[vertex]!, lowest[head]!);
        nextArc[vertex]!++;
        continue;
      }
      path.pop();
      if (lowest[vertex] !== order[vertex]) continue;
      const members = unassigned.splice(unassigned.lastIndexOf(vertex));
      for (const member of members) component[member] = sizes.length;
      sizes.push(members.length);
    }
  }
  return { component, sizes };
}

/** For each edge, the number of the network within which it can be reached and left. */
export function findNetworks(graph: Graph): Uint32Array {
  const { firstArc, arcLeg, arcHead, edgeMeters } = graph;
  const { component, sizes } = findComponents(graph);
  const edgeNetwork = new Uint32Array(edgeMeters.length).fill(ISLAND);
  component.forEach((network, vertex) => {
    if (sizes[network]! < MIN_NETWORK_VERTICES) return;
    for (let arc = firstArc[vertex]!; arc < firstArc[vertex + 1]!; arc++) {
      if (component[arcHead[arc]!] === network) edgeNetwork[edgeOf(arcLeg[arc]!)] = network;
    }
  });
  return edgeNetwork;
}
