import type { Position } from '@lab/core/rules/distance';
import Supercluster from 'supercluster';
import { spanOf } from './camera';
import type { Camera, MapSize } from './map-props';

/** `opened` is the view in which the cluster falls apart. */
interface Cluster {
  id: number;
  count: number;
  opened: Camera;
}
type Group<Place> = { place: Place } | Cluster;

const PIN_TARGET: MapSize = { width: 48, height: 48 };

const countOf = (group: Group<Position>): number => ('place' in group ? 1 : group.count);

/** A cluster stands at the middle of its places, which may be on top of a neighbour. It takes that in. */
function withoutOverlaps<Place extends Position>(
  groups: Group<Place>[],
  zoom: number,
): Group<Place>[] {
  const kept: Group<Place>[] = [];
  for (const group of groups.sort((a, b) => countOf(b) - countOf(a))) {
    const centre = 'place' in group ? group.place : group.opened.centre;
    const reach = spanOf({ centre, zoom }, PIN_TARGET);
    const cover = kept.find(
      (other): other is Cluster =>
        'opened' in other &&
        Math.abs(other.opened.centre.lat - centre.lat) < reach.lat &&
        Math.abs(other.opened.centre.lng - centre.lng) < reach.lng,
    );
    if (cover) {
      cover.count += countOf(group);
      cover.opened.zoom = zoom + 1;
    } else kept.push(group);
  }
  return kept;
}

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
    // A phone's map may settle a hair short of the zoom that it was sent to.
    const zoom = Math.floor(camera.zoom + 0.1);
    const groups = index
      .getClusters([lng - span.lng, lat - span.lat, lng + span.lng, lat + span.lat], zoom)
      .map(({ properties, geometry: { coordinates } }) => {
        if ('place' in properties) return properties;
        const { cluster_id: id, point_count: count } = properties;
        const centre = { lng: coordinates[0]!, lat: coordinates[1]! };
        return { id, count, opened: { centre, zoom: index.getClusterExpansionZoom(id) } };
      });
    return withoutOverlaps(groups, zoom);
  };
}
