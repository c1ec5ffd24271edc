import { RADIANS_PER_DEGREE, type Position } from '@lab/core/rules/distance';
import type { Camera, MapSize } from './map-props';

export const STREET_ZOOM = 16;
const DEGREES_PER_POINT = 360 / 256;
/** Room for a pin at each edge. */
const MARGIN = 56;

/** Degrees from edge to edge. Away from the equator, a degree of latitude is drawn longer. */
export function spanOf({ centre, zoom }: Camera, { width, height }: MapSize): Position {
  const perPoint = DEGREES_PER_POINT / 2 ** zoom;
  return {
    lat: height * perPoint * Math.cos(centre.lat * RADIANS_PER_DEGREE),
    lng: width * perPoint,
  };
}

export const zoomOf = (degreesAcross: number, { width }: MapSize): number =>
  Math.log2((width * DEGREES_PER_POINT) / degreesAcross);

function extent(values: number[]): { middle: number; length: number } {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, length: most - least };
}

/** The closest view that holds all of one or more places. */
export function cameraAround(places: readonly Position[], size: MapSize): Camera {
  const lat = extent(places.map((place) => place.lat));
  const lng = extent(places.map((place) => place.lng));
  const centre = { lat: lat.middle, lng: lng.middle };
  const inside = (side: number): number => Math.max(side - 2 * MARGIN, side / 2);
  const room = spanOf(
    { centre, zoom: 0 },
    { width: inside(size.width), height: inside(size.height) },
  );
  const zoom = Math.log2(Math.min(room.lat / lat.length, room.lng / lng.length));
  return { centre, zoom: Math.min(zoom, STREET_ZOOM) };
}
