// Who may see or change an order. Every operation on one asks here first.
import type { Knex } from 'knex';
import { notFound } from '../../http/api-error';
import { preparedQuery, type Database } from '../../infra/database';
import type { DbAndClock } from '../../infra/deps';
import type { OrderRow } from '../orders/order-row';
import type { Actor } from './actor';

/** The columns that an order must match to be the actor's. */
function reach({ id, role, officeId }: Actor): Partial<Pick<OrderRow, 'userId' | 'officeId'>> {
  if (role === 'patient') return { userId: id };
  return officeId === null ? {} : { officeId };
}

/** The start of any query that lists orders. Pass what it finds to `audit`. */
export function visibleOrders(db: Database, actor: Actor): Knex.QueryBuilder<OrderRow, OrderRow[]> {
  const query = db<OrderRow, OrderRow[]>('orders');
  for (const [column, value] of Object.entries(reach(actor))) {
    query.where(`orders.${column}`, value);
  }
  return query;
}

const addAuditEntry = preparedQuery(
  `insert into audit_log (at, operator_id, action, order_ids)
   values (:at, :operatorId, :action, :orderIds)`,
);

/** Records what an operator read or changed. */
export async function audit(
  { db, now }: DbAndClock,
  actor: Actor,
  action: string,
  orderIds: string[],
): Promise<void> {
  if (actor.role !== 'operator' || orderIds.length === 0) return;
  await addAuditEntry(db, { at: now(), operatorId: actor.id, action, orderIds });
}

/** A lab message that matches no order may be any office's, so it is for the network's operators. */
export const handlesUnmatched = ({ role, officeId }: Actor): boolean =>
  role === 'operator' && officeId === null;

/** As `audit`, but a lab message is personal even if it matches no order. */
export async function auditLabMessages(
  { db, now }: DbAndClock,
  actor: Actor,
  deed: string,
  items: { messageId: string; orderId: string | null }[],
): Promise<void> {
  if (items.length === 0) return;
  const action = `${deed} lab message ${[...new Set(items.map(({ messageId }) => messageId))].join()}`;
  const orderIds = items.flatMap(({ orderId }) => orderId ?? []);
  await addAuditEntry(db, { at: now(), operatorId: actor.id, action, orderIds });
}

const ORDER_WITHIN_REACH = `
  from orders
  where id = :orderId
    and (:userId::uuid is null or user_id = :userId)
    and (:officeId::bigint is null or office_id = :officeId)`;

type Opener<Row> = (
  deps: DbAndClock,
  actor: Actor,
  orderId: string,
  action: string,
) => Promise<Row>;

/** Makes an `openOrder` that reads these columns in the same statement. */
export function orderOpener<Row>(columns: string, lock = ''): Opener<Row> {
  const find = preparedQuery<Row>(`select ${columns} ${ORDER_WITHIN_REACH} ${lock}`);
  return async (deps, actor, orderId, action) => {
    const [order] = await find(deps.db, { orderId, userId: null, officeId: null, ...reach(actor) });
    if (!order) throw notFound();
    await audit(deps, actor, action, [orderId]);
    return order;
  };
}

/** The order, or a 404 if it is not the actor's. `action` names the deed in the audit log. */
export const openOrder = orderOpener<OrderRow>('*');

/** As `openOrder`, and holds the row until the transaction given as `db` ends. */
export const lockOrder = orderOpener<OrderRow>('*', 'for no key update');
