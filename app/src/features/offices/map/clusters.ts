import type { Position } from '@lab/core/rules/distance';
import Supercluster from 'supercluster';
import { spanOf } from './camera';
import type { Camera, MapSize } from './map-props';

/** `opened` is the view in which the cluster falls apart. */
type Group<Place> = { place: Place } | { id: number; count: number; opened: Camera };

/** Indexes places once. The result gives those in and around a view, grouped where pins would overlap. */
export function clusterPlaces<Place extends Position>(
  places: readonly Place[],
): (camera: Camera, size: MapSize) => Group<Place>[] {
  const index = new Supercluster<{ place: Place }, object>({
    extent: 256,
    radius: 56,
    maxZoom: 17,
  });
  index.load(
    places.map((place) => ({
      type: 'Feature',
      properties: { place },
      geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
    })),
  );

  return (camera, size) => {
    const { lat, lng } = camera.centre;
    const span = spanOf(camera, size);
    return index
      .getClusters(
        [lng - span.lng, lat - span.lat, lng + span.lng, lat + span.lat],
        // A phone's map may settle a hair short of the zoom that it was sent to.
        Math.floor(camera.zoom + 0.1),
      )
      .map(({ properties, geometry: { coordinates } }) => {
        if ('place' in properties) return properties;
        const { cluster_id: id, point_count: count } = properties;
        const centre = { lng: coordinates[0]!, lat: coordinates[1]! };
        return { id, count, opened: { centre, zoom: index.getClusterExpansionZoom(id) } };
      });
  };
}
