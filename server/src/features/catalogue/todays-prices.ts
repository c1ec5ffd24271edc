import type { PricedTest, TestSummary } from '@lab/core/api/catalogue';
import { dateIn } from '@lab/core/rules/calendar';
import type { TestPrice } from '@lab/core/rules/promotions';
import type { Deps } from '../../infra/deps';
import { cityById, type CityRow } from '../cities/cities';
import { pricesOn } from '../orders/prices';

/** Each takes up to a megabyte. */
const CACHED_CITIES = 40;

interface CityPrices {
  city: CityRow;
  prices: ReadonlyMap<string, TestPrice>;
}

export async function todaysPrices(deps: Deps, cityId?: string): Promise<CityPrices | null> {
  if (cityId === undefined) return null;
  const city = await cityById(deps, cityId);
  const date = dateIn(city.timezone, deps.now());
  const prices = await deps.cache.get(
    { name: 'city prices', key: `${cityId} ${date}`, max: CACHED_CITIES },
    () => pricesOn(deps.db, { cityId, date }),
  );
  return { city, prices };
}

export function withPrice<Test extends TestSummary>(
  test: Test,
  inCity: CityPrices | null,
): Test & PricedTest {
  const offer = inCity?.prices.get(test.id);
  return {
    price: offer?.price ?? null,
    discountPercent: offer?.discountPercent || null,
    discountedPrice: offer?.amount ?? null,
    currency: inCity?.city.currency ?? null,
    // Last, because V8 is slow to add fields to a spread copy.
    ...test,
  };
}
