import type { InputOf, ResponseOf } from '@lab/core/api/endpoint';
import type * as api from '@lab/core/api/offices';
import { findOffices } from '@lab/core/rules/find-offices';
import { openingStatusAt } from '@lab/core/rules/opening-hours';
import { slicePage } from '../../http/paging';
import type { Deps } from '../../infra/deps';
import { cityById } from '../cities/cities';
import { allOffices } from './all-offices';

export async function listOffices(
  deps: Deps,
  { cityId, lat, lng, ...query }: InputOf<typeof api.listOffices>['query'],
): Promise<ResponseOf<typeof api.listOffices>> {
  const city = cityId ? await cityById(deps, cityId) : undefined;
  const position = lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
  const now = deps.now();
  const found = findOffices(await allOffices(deps), { ...query, city, position }, now);
  const { items, next } = slicePage(found, query);
  const statusOf = openingStatusAt(now);
  return {
    items: items.map(({ office, distanceMeters }) => ({
      ...office,
      distanceMeters,
      openNow: statusOf(office).open,
    })),
    next,
  };
}
