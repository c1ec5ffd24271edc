import { getDistance } from 'geolib';
import type { City } from '../api/cities';
import type { Office } from '../api/offices';
import { openingStatusAt } from './opening-hours';

export interface OfficeSearch {
  /** Where the user is. With it, the search crosses city borders. */
  position?: { lat: number; lng: number };
  city?: Pick<City, 'id' | 'lat' | 'lng'>;
  openNow?: boolean;
  homeService?: boolean;
  doctors?: boolean;
}

export interface FoundOffice {
  office: Office;
  /** From the position, else from the city's centre. */
  distanceMeters: number | null;
}

/** Nearest first, by great-circle distance. */
export function findOffices(
  offices: readonly Office[],
  { position, city, openNow, homeService, doctors }: OfficeSearch,
  now: Date,
): FoundOffice[] {
  const statusOf = openingStatusAt(now);
  const origin = position ?? city;
  return offices
    .filter(
      (office) =>
        (position !== undefined || !city || office.cityId === city.id) &&
        (!homeService || office.homeService) &&
        (!doctors || office.doctors.length > 0) &&
        (!openNow || statusOf(office).open),
    )
    .map((office) => ({
      office,
      distanceMeters: origin
        ? getDistance([origin.lng, origin.lat], [office.lng, office.lat])
        : null,
    }))
    .sort((a, b) => (a.distanceMeters ?? 0) - (b.distanceMeters ?? 0));
}
