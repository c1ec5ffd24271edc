import type { Position } from '@lab/core/rules/distance';
import { findOffices, type FoundOffice } from '@lab/core/rules/find-offices';
import { openingStatusAt } from '@lab/core/rules/opening-hours';
import { useMemo, useState } from 'react';
import { useMe } from '../../../infra/use-me';
import { useCities, useCity } from '../../cities/use-cities';
import { useLocation, type UserLocation } from '../location/use-location';
import { useMinute } from '../use-minute';
import { useOffices } from '../use-offices';
import type { Filters } from './office-filters';

export interface Search {
  /** Undefined while loading. */
  found: FoundOffice[] | undefined;
  /** A city with no office of its own is searched `aroundCity`. */
  area: 'nearUser' | 'inCity' | 'aroundCity';
  /** Changes when the search moves elsewhere, and not when the user takes a few steps. */
  areaKey: string;
  /** What distances are measured from. */
  origin: Position | undefined;
  location: UserLocation;
  statusOf: ReturnType<typeof openingStatusAt>;
  returnToUser: () => void;
}

/** Offices near the user; or in their city, if their position is unknown or they have just chosen it. */
export function useOfficeSearch(filters: Filters): Search {
  const offices = useOffices().data;
  const citiesPending = useCities().isPending;
  const city = useCity();
  const { cityId } = useMe();
  const location = useLocation();
  const now = useMinute();
  const [usualCityId, setUsualCityId] = useState(cityId);

  const position = cityId === usualCityId ? location.position : undefined;
  const origin = position ?? city;
  const isServed = !city || offices?.some((office) => office.cityId === cityId);
  const area = position ? 'nearUser' : isServed ? 'inCity' : 'aroundCity';

  const found = useMemo(() => {
    const where = area === 'inCity' ? { city } : { position: origin };
    return offices && findOffices(offices, { ...where, ...filters }, now);
  }, [offices, area, city, origin, filters, now]);

  return {
    found: citiesPending || location.state === 'checking' ? undefined : found,
    area,
    areaKey: `${area} ${cityId}`,
    origin,
    location,
    statusOf: openingStatusAt(now),
    returnToUser: () => setUsualCityId(cityId),
  };
}
