import type { OrderStatus } from '@lab/core/rules/order-status';
import type { ResultContent } from '@lab/core/rules/result-row';
import { preparedQuery, type Transaction } from '../../infra/database';

interface Appended {
  orderId: string;
  rows: ResultContent[];
  lastSeq: number;
  version: number;
  closeTestIds: string[];
  /** Nothing is awaited any more. An order that was completed stays so either way. */
  complete: boolean;
  at: Date;
}

interface Moved {
  version: number;
  status: OrderStatus;
}

const append = preparedQuery<Moved>(
  `with added as (
     insert into results (
       order_id, seq, version, published_at, test_id, analyte_id, key, state, name, name_en,
       comparator, digits, text_value, unit, unit_en,
       range_low, range_high, range_text, range_condition, range_condition_en, own_range,
       conditional_ranges, flag, marks, expected_text, expected_text_en, loinc, method,
       comment, reason)
     select
       :orderId, seq, :version, :at, "testId", "analyteId", key, state, name, "nameEn",
       value->>'comparator', value->>'digits', value->>'text', unit, "unitEn",
       (range->>'low')::numeric, (range->>'high')::numeric, range->>'text',
       range->>'condition', range->>'conditionEn', "ownRange",
       "conditionalRanges", flag, marks, "expectedText", "expectedTextEn", loinc, method,
       comment, reason
     from jsonb_to_recordset(:rows) as given (
       seq integer, "testId" bigint, "analyteId" bigint, key text, state text, name text,
       "nameEn" text, value jsonb, unit text, "unitEn" text, range jsonb, "ownRange" boolean,
       "conditionalRanges" jsonb, flag text, marks text[], "expectedText" text,
       "expectedTextEn" text, loinc text, method text, comment text, reason text)
   ), closed as (
     update order_lines set closed = true
     where order_id = :orderId and array_position(:closeTestIds::bigint[], test_id) > 0
   )
   update orders set
     report_version = :version,
     status = case when :complete or status = 'completed' then 'completed' else 'in_progress' end,
     in_progress_at = coalesce(in_progress_at, :at),
     completed_at = coalesce(completed_at, case when :complete then :at::timestamptz end),
     updated_at = :at
   where id = :orderId
   returning report_version as version, status`,
);

/** Stores a publication and moves its order on, in one round trip. Only `publish` calls it. */
export async function appendRows(trx: Transaction, appended: Appended): Promise<Moved> {
  const rows = appended.rows.map((row, index) => ({ seq: appended.lastSeq + index + 1, ...row }));
  const [moved] = (await append(trx, { ...appended, rows: JSON.stringify(rows) })) as [Moved];
  return moved;
}
