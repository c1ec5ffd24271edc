import type { WaitingItem, WaitingReason } from '@lab/core/api/lab-feed';
import { preparedQuery, type Transaction } from '../../../infra/database';
import { digestOf } from '../../../infra/digest';
import type { Arrival } from '../arrival';
import type { Part, Row } from '../hl7/message';
import type { Statement } from '../matching/memory';

export type HeldRow = Row & Partial<Pick<Statement, 'key' | 'times'>>;

interface Waiting {
  reason: WaitingReason;
  cause?: WaitingItem['cause'];
  orderId?: string;
  part?: Part;
  /** Left out, the whole part waits. */
  rows?: HeldRow[];
}

const insert = preparedQuery(
  `insert into lab_waiting (message_id, order_id, reason, cause, part, held_rows, digest)
   values (:messageId, :orderId, :reason, :cause, :part, :rows, :digest)
   on conflict do nothing`,
);

/** Puts something in the operators' list, unless the same is there or was dismissed from it. */
export async function addWaiting(
  trx: Transaction,
  { id: messageId }: Arrival,
  { reason, cause, orderId, part, rows }: Waiting,
): Promise<void> {
  const unstamped = rows?.map((row) => ({ ...row, times: undefined }));
  await insert(trx, {
    messageId,
    reason,
    orderId: orderId ?? null,
    cause: cause ? JSON.stringify(cause) : null,
    part: part ? JSON.stringify(part) : null,
    rows: rows ? JSON.stringify(rows) : null,
    digest: digestOf([reason, orderId, part ?? messageId, unstamped]),
  });
}
