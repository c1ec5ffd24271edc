import fc from 'fast-check';
import { clusterPlaces } from './clusters';

const degrees = (from) => fc.integer({ min: 0, max: 3000 }).map((step) => from + step / 1000);
const places = fc.array(fc.record({ lat: degrees(54), lng: degrees(36) }), { minLength: 100 });

test('the pins of a view count each of its places once', () => {
  fc.assert(
    fc.property(places, fc.integer({ min: 4, max: 9 }), (all, zoom) => {
      const view = { centre: { lat: 55.5, lng: 37.5 }, zoom };
      const groups = clusterPlaces(all)(view, { width: 2000, height: 2000 });
      expect(groups.reduce((sum, group) => sum + (group.count ?? 1), 0)).toBe(all.length);
    }),
  );
});
