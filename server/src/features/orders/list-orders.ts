import type { InputOf } from '@lab/core/api/endpoint';
import { recordId, type Page } from '@lab/core/api/fields';
import type * as api from '@lab/core/api/orders';
import { readCursor, writeCursor } from '../../http/paging';
import type { Deps } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { audit, visibleOrders } from '../access/order-access';
import { readOrders } from './read-orders';
import { searchOrders } from './search-orders';

/** `found` holds one id more than the page if another page follows. */
async function readPage(
  deps: Deps,
  actor: Actor,
  action: string,
  { found, limit }: { found: string[]; limit: number },
): Promise<Page<api.Order>> {
  const ids = found.slice(0, limit);
  const [items] = await Promise.all([readOrders(deps.db, ids), audit(deps, actor, action, ids)]);
  return { items, next: found.length > limit ? writeCursor(ids.at(-1)) : null };
}

export async function listOrders(
  deps: Deps,
  actor: Actor,
  { status, officeId, q, cursor, limit }: InputOf<typeof api.listOrders>['query'],
): Promise<Page<api.Order>> {
  const orders = visibleOrders(deps.db, actor);
  if (status) orders.where({ status });
  if (officeId) orders.where('orders.officeId', officeId);
  const found = await searchOrders(deps.db, q, {
    orders,
    limitedTo: {
      oneAccount: actor.role === 'patient',
      officeId: actor.officeId ?? officeId,
      status,
    },
    after: cursor && readCursor(cursor, recordId),
    count: limit + 1,
  });
  return readPage(deps, actor, 'list orders', { found, limit });
}

export async function listHomeVisits(
  deps: Deps,
  actor: Actor,
  { date, officeId, cursor, limit }: InputOf<typeof api.listHomeVisits>['query'],
): Promise<Page<api.Order>> {
  const visits = visibleOrders(deps.db, actor)
    .where({ slotDate: date })
    .whereNot({ status: 'cancelled' })
    .orderBy(['slotWindow', 'id'])
    .limit(limit + 1);
  if (officeId) visits.where({ officeId });
  if (cursor) {
    visits.whereRaw('(slot_window, id) > (select slot_window, id from orders where id = ?)', [
      readCursor(cursor, recordId),
    ]);
  }
  return readPage(deps, actor, 'list home visits', { found: await visits.pluck('id'), limit });
}
