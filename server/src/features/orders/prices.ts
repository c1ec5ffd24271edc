// The one place where a test's price and discount are chosen.
import { priceOn, type Offer, type TestPrice } from '@lab/core/rules/promotions';
import { preparedQuery, type Database } from '../../infra/database';

const pricesWhere = (testFilter: string) =>
  preparedQuery<{ testId: string; price: string; offers: Offer[] | null }>(
    `with lists as (
       select list.id, list.id <> city.id as borrowed
       from cities city join cities list on list.id in (city.id, city.prices_from)
       where city.id = :cityId and list.currency = city.currency
     ), chosen as (
       select distinct on (test_id) test_id, amount as price
       from lists join prices on prices.city_id = lists.id
       where valid_from <= :date and ${testFilter}
       order by test_id, borrowed, valid_from desc
     ), promoted as (
       select test_id, json_agg(json_build_object(
         'startsAt', starts_at, 'endsAt', ends_at, 'discountPercent', discount_percent)) as offers
       from promotions join promotion_tests on promotion_id = promotions.id
       where ends_at >= :date and ${testFilter}
       group by test_id
     )
     select test_id, price, offers
     from chosen left join promoted using (test_id) join tests on tests.id = test_id
     where price is not null and not retired`,
  );

const allPrices = pricesWhere('true');
const somePrices = pricesWhere('test_id = any (:testIds::bigint[])');

/**
 * What is on sale in a city on one of its dates, by test id; without `testIds`, everything.
 * A city's own price comes before a borrowed one, and so does its own end of a sale.
 */
export async function pricesOn(
  db: Database,
  wanted: { cityId: string; date: string; testIds?: readonly string[] },
): Promise<Map<string, TestPrice>> {
  const rows = await (wanted.testIds ? somePrices : allPrices)(db, wanted);
  return new Map(
    rows.map(({ testId, price, offers }) => [testId, priceOn(price, offers ?? [], wanted.date)]),
  );
}
