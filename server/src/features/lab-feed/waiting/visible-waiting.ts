import type { WaitingItem, WaitingReason } from '@lab/core/api/lab-feed';
import type { Knex } from 'knex';
import { ApiError, notFound } from '../../../http/api-error';
import type { Database } from '../../../infra/database';
import type { InTransaction } from '../../../infra/deps';
import type { Actor } from '../../access/actor';
import { handlesUnmatched, visibleOrders } from '../../access/order-access';
import type { Part } from '../hl7/message';
import type { HeldRow } from './add-waiting';

export interface WaitingRow {
  id: string;
  messageId: string;
  orderId: string | null;
  reason: WaitingReason;
  cause: WaitingItem['cause'];
  part: Part | null;
  heldRows: HeldRow[] | null;
  outcome: 'released' | 'dismissed' | null;
}

export const rowsOf = ({ heldRows, part }: WaitingRow): HeldRow[] =>
  heldRows ?? part?.requests.flatMap(({ rows }) => rows) ?? [];

export function visibleWaiting(db: Database, actor: Actor): Knex.QueryBuilder {
  const items = db('labWaiting').select('labWaiting.*');
  if (handlesUnmatched(actor)) return items;
  return items.whereExists(visibleOrders(db, actor).whereRaw('orders.id = lab_waiting.order_id'));
}

export async function openWaiting(db: Database, actor: Actor, id: string): Promise<WaitingRow> {
  const [item] = (await visibleWaiting(db, actor).where({ id })) as WaitingRow[];
  if (!item) throw notFound();
  return item;
}

/** Of two operators who act on one item, the second gets a 409. */
export async function closeWaiting(
  { db, now }: InTransaction,
  actor: Actor,
  id: string,
  ending: { outcome: 'released' | 'dismissed'; note?: string },
): Promise<void> {
  const closed = await db('labWaiting')
    .where({ id, outcome: null })
    .update({ ...ending, closedAt: now(), closedBy: actor.id });
  if (!closed) throw new ApiError(409, 'already_handled', 'Someone has already dealt with this');
}
