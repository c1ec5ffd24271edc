import type { Promotion } from '@lab/core/api/catalogue';
import { dateIn } from '@lab/core/rules/calendar';
import { isActiveOn } from '@lab/core/rules/promotions';
import type { Deps } from '../../infra/deps';
import { allCities, cityById } from '../cities/cities';

/** Those that end soonest come first. */
export const allPromotions = ({ db, cache }: Deps): Promise<Promotion[]> =>
  cache.get({ name: 'promotions' }, async () => {
    const { rows } = await db.raw<{ rows: Promotion[] }>(
      `select *, array(
         select test_id from promotion_tests join tests on tests.id = test_id
         where promotion_id = promotions.id and not retired order by popularity desc, test_id
       ) as test_ids
       from promotions order by ends_at, id`,
    );
    return rows;
  });

export async function listPromotions(deps: Deps, cityId?: string): Promise<Promotion[]> {
  const [city] = cityId ? [await cityById(deps, cityId)] : (await allCities(deps)).values();
  const today = dateIn(city?.timezone ?? 'UTC', deps.now());
  return (await allPromotions(deps)).filter((promotion) => isActiveOn(promotion, today));
}
