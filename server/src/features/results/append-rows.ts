import type { OrderStatus } from '@lab/core/rules/order-status';
import type { ResultContent } from '@lab/core/rules/result-row';
import { preparedQuery, type Transaction } from '../../infra/database';
import { COLUMN_LIST, toColumns } from './stored-rows';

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
     insert into results (order_id, ${COLUMN_LIST})
     select :orderId, ${COLUMN_LIST} from json_populate_recordset(null::results, :rows)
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
  const { lastSeq, version, at } = appended;
  const publishedAt = at.toISOString();
  const rows = appended.rows.map((row, index) =>
    toColumns({ seq: lastSeq + index + 1, version, publishedAt, ...row }),
  );
  const [moved] = (await append(trx, { ...appended, rows: JSON.stringify(rows) })) as [Moved];
  return moved;
}
