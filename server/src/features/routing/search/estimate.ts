import { metersAlong, RADIANS_PER_DEGREE } from '@lab/core/rules/distance';
import { METERS_PER_UNIT, UNITS_PER_DEGREE } from '../grid';
import { lowerBound } from '../lower-bound';
import { LANDMARKS, type Tile } from '../tile';
import type { LegalLeg } from './shapes';

/** Allows for the earth's curve and for rounding. */
const MARGIN = 0.999;

export interface Goal {
  lat: number;
  lng: number;
  cos: number;
  cosSlope: number;
  landmarkMeters: Float32Array;
}

/** The place where a leg is cut. A landmark reaches it through one end of the leg or the other. */
export function goalOn({ tile, arc, before, after }: LegalLeg): Goal {
  const { lat, lng } = after[0]!;
  const through = (vertex: number, metersOn: number): Float32Array =>
    tile.landmarkMeters
      .subarray(vertex * LANDMARKS, (vertex + 1) * LANDMARKS)
      .map((meters) => meters + metersOn);
  const byTail = through(lowerBound(tile.firstArc, arc + 1) - 1, metersAlong(before));
  const byHead = through(tile.arcHead[arc]!, metersAlong(after));
  return {
    lat: lat * UNITS_PER_DEGREE,
    lng: lng * UNITS_PER_DEGREE,
    cos: Math.cos(lat * RADIANS_PER_DEGREE),
    cosSlope: (-Math.sin(lat * RADIANS_PER_DEGREE) * RADIANS_PER_DEGREE) / UNITS_PER_DEGREE,
    landmarkMeters: byTail.map((meters, landmark) => Math.min(meters, byHead[landmark]!)),
  };
}

export function straightMetersTo(goal: Goal, tile: Tile, vertex: number): number {
  const north = tile.vertexLat[vertex]! - goal.lat;
  // Longitude is scaled at the latitude halfway there.
  const east = (tile.vertexLng[vertex]! - goal.lng) * (goal.cos + (goal.cosSlope * north) / 2);
  return Math.sqrt(north * north + east * east) * METERS_PER_UNIT * MARGIN;
}

/**
 * No route from a vertex to the goal is shorter than the straight line, nor than the difference
 * of their distances from a landmark. The second knows of rivers and railways in between.
 */
export function leastMetersTo(goal: Goal, tile: Tile, vertex: number): number {
  let least = 0;
  for (let landmark = 0; landmark < LANDMARKS; landmark++) {
    const here = tile.landmarkMeters[vertex * LANDMARKS + landmark]!;
    const difference = Math.abs(here - goal.landmarkMeters[landmark]!);
    if (difference > least) least = difference;
  }
  return Math.max(least * MARGIN, straightMetersTo(goal, tile, vertex));
}
