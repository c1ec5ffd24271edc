import type { City } from '@lab/core/api/cities';
import { ApiError } from '../../http/api-error';
import type { Deps } from '../../infra/deps';

export interface CityRow extends City {
  /** The city whose price list stands behind this one's own. */
  pricesFrom: string | null;
}

type Context = Pick<Deps, 'db' | 'cache'>;

/** Every city by its id, largest first. */
export const allCities = ({ db, cache }: Context): Promise<ReadonlyMap<string, CityRow>> =>
  cache.get({ name: 'cities' }, async () => {
    const cities = await db<CityRow>('cities').orderByRaw('population desc nulls last, id');
    return new Map(cities.map((city) => [city.id, city]));
  });

export async function cityById(deps: Context, id: string): Promise<CityRow> {
  const city = (await allCities(deps)).get(id);
  if (!city) throw new ApiError(400, 'unknown_city', 'cityId: there is no such city');
  return city;
}
