import { RADIANS_PER_DEGREE, type Position } from '@lab/core/rules/distance';
import { METERS_PER_UNIT, UNITS_PER_DEGREE } from '../grid';
import { LANDMARKS, type Tile } from '../tile';

/** Allows for the earth's curve and for rounding. */
const MARGIN = 0.999;

export interface Goal {
  lat: number;
  lng: number;
  cos: number;
  cosSlope: number;
  /** Those of a junction `metersBeyond` away from the goal. */
  landmarkMeters: Float32Array;
  metersBeyond: number;
}

export function goalAt(
  { lat, lng }: Position,
  junction: { tile: Tile; vertex: number; metersAway: number },
): Goal {
  const first = junction.vertex * LANDMARKS;
  return {
    lat: lat * UNITS_PER_DEGREE,
    lng: lng * UNITS_PER_DEGREE,
    cos: Math.cos(lat * RADIANS_PER_DEGREE),
    cosSlope: (-Math.sin(lat * RADIANS_PER_DEGREE) * RADIANS_PER_DEGREE) / UNITS_PER_DEGREE,
    landmarkMeters: junction.tile.landmarkMeters.subarray(first, first + LANDMARKS),
    metersBeyond: junction.metersAway,
  };
}

/**
 * No route from a vertex to the goal is shorter than the straight line, nor than the difference
 * of their distances from a landmark. The second knows of rivers and railways in between.
 */
export function leastMetersTo(goal: Goal, tile: Tile, vertex: number): number {
  const north = tile.vertexLat[vertex]! - goal.lat;
  // Longitude is scaled at the latitude halfway there.
  const east = (tile.vertexLng[vertex]! - goal.lng) * (goal.cos + (goal.cosSlope * north) / 2);
  let least = Math.sqrt(north * north + east * east) * METERS_PER_UNIT;
  for (let landmark = 0; landmark < LANDMARKS; landmark++) {
    const here = tile.landmarkMeters[vertex * LANDMARKS + landmark]!;
    least = Math.max(least, Math.abs(here - goal.landmarkMeters[landmark]!) - goal.metersBeyond);
  }
  return least * MARGIN;
}
