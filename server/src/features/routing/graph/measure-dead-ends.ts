import { edgeOf, reverseOf } from '../tile';
import type { Graph } from './build-graph';

/** Each finds dead ends at least one junction deeper. One that is missed only costs a search time. */
const PASSES = 4;
/** Allows for rounding. */
const SPARE_METERS = 1;

/**
 * For each arc into a dead end, how far its farthest branch goes; for any other, Infinity. The only
 * way out of a dead end is to the very same vertex, so it gets round no turn restriction either.
 */
export function measureDeadEnds({ firstArc, arcLeg, arcHead, edgeMeters }: Graph): Float32Array {
  const depths = new Float32Array(arcLeg.length).fill(Infinity);

  function depthOf(arc: number, tail: number): number {
    const head = arcHead[arc]!;
    const leg = arcLeg[arc]!;
    let beyond = SPARE_METERS;
    for (let onward = firstArc[head]!; onward < firstArc[head + 1]!; onward++) {
      if (arcHead[onward] === tail && arcLeg[onward] === reverseOf(leg)) continue;
      if (depths[onward] === Infinity) return Infinity;
      beyond = Math.max(beyond, depths[onward]!);
    }
    return edgeMeters[edgeOf(leg)]! + beyond;
  }

  for (let pass = 0; pass < PASSES; pass++) {
    for (let tail = 0; tail < firstArc.length - 1; tail++) {
      for (let arc = firstArc[tail]!; arc < firstArc[tail + 1]!; arc++) {
        depths[arc] = depthOf(arc, tail);
      }
    }
  }
  return depths;
}
