export interface Position {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Along a great circle. */
export function metersBetween(a: Position, b: Position): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(north * north + narrowing * east * east);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, halfChord));
}

export const metersAlong = (line: readonly Position[]): number =>
  line.reduce((sum, point, index) => sum + metersBetween(line[index - 1] ?? point, point), 0);
