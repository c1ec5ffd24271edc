import type { TestPrice } from '@lab/core/rules/promotions';
import { ApiError } from '../../http/api-error';
import { preparedQuery, type Database, type Transaction } from '../../infra/database';
import { pricesOn } from './prices';

export interface PricedLine extends TestPrice {
  testId: string;
}

/** A line for each test, or a refusal that names those that are not on sale. */
export async function priceLines(
  db: Database,
  wanted: { cityId: string; date: string; testIds: readonly string[] },
): Promise<PricedLine[]> {
  const prices = await pricesOn(db, wanted);
  return wanted.testIds.map((testId) => {
    const price = prices.get(testId);
    if (price) return { testId, ...price };
    const testIds = wanted.testIds.filter((id) => !prices.has(id));
    const message = 'Some tests are not available in this city';
    throw new ApiError(400, 'tests_unavailable', message, { testIds });
  });
}

const insertLines = preparedQuery(
  `insert into order_lines (order_id, test_id, position, name, name_en, price, discount_percent,
     amount, turnaround_days, analyte_ids)
   select :orderId::uuid, tests.id,
     place + (select coalesce(max(position), -1) from order_lines where order_id = :orderId),
     name, name_en, (line ->> 'price')::numeric, (line ->> 'discountPercent')::integer,
     (line ->> 'amount')::numeric, turnaround_days,
     array(select analyte_id from test_analytes where test_id = tests.id order by position)
   from json_array_elements(:lines::json) with ordinality as given (line, place)
   cross join lateral (select * from tests where id = (line ->> 'testId')::bigint limit 1) tests`,
);

/** Stores lines after the order's others, with each test's name and analytes as they are now. */
export async function appendLines(
  trx: Transaction,
  orderId: string,
  lines: PricedLine[],
): Promise<void> {
  await insertLines(trx, { orderId, lines: JSON.stringify(lines) });
}
