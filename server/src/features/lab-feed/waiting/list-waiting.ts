import type { Page, PageQuery } from '@lab/core/api/fields';
import { waitingId, type WaitingItem } from '@lab/core/api/lab-feed';
import { latestByKey, type ResultRow } from '@lab/core/rules/result-row';
import { displayOf } from '@lab/core/rules/value';
import { readCursor, writeCursor } from '../../../http/paging';
import type { DbAndClock, Deps } from '../../../infra/deps';
import type { Actor } from '../../access/actor';
import { auditLabMessages, visibleOrders } from '../../access/order-access';
import { patientOf, type OrderRow } from '../../orders/order-row';
import { readLedgers } from '../../results/read-ledger';
import { marksOf } from '../hl7/marks';
import { intentOf, isAttachment } from '../hl7/row-status';
import type { HeldRow } from './add-waiting';
import { visibleWaiting, type WaitingRow } from './visible-waiting';

type Listed = WaitingRow & { receivedAt: Date };

function toItem(item: Listed, order?: OrderRow, results: readonly ResultRow[] = []): WaitingItem {
  const requests = item.part?.requests ?? [];
  const rows: HeldRow[] = item.heldRows ?? requests.flatMap((request) => request.rows);
  const numbers = requests.flatMap(({ placers, filler }) => [...placers, filler]);
  const published = latestByKey(results);
  return {
    id: item.id,
    messageId: item.messageId,
    receivedAt: item.receivedAt.toISOString(),
    reason: item.reason,
    cause: item.cause,
    numbers: [...new Set(numbers)].filter(Boolean),
    tests: [...new Set(requests.map(({ name, code }) => name || code))].filter(Boolean),
    patient: item.part?.patient ?? null,
    order: order ? { id: order.id, number: order.number, patient: patientOf(order) } : null,
    rows: rows.map((row) => {
      const standing = published.get(row.key ?? '');
      return {
        name: row.name || row.code,
        display: row.value && displayOf(row.value),
        unit: row.unit,
        intent: intentOf(row),
        attachment: isAttachment(row),
        critical: marksOf(row).includes('critical'),
        published: standing?.value
          ? { display: displayOf(standing.value), unit: standing.unit }
          : null,
      };
    }),
  };
}

export async function listWaiting(
  deps: DbAndClock,
  actor: Actor,
  { cursor, limit }: PageQuery,
): Promise<Page<WaitingItem>> {
  const { db } = deps;
  const found = (await visibleWaiting(db, actor)
    .select(db.raw('(select received_at from lab_messages where id = message_id)'))
    .whereNull('outcome')
    .where('id', '>', cursor ? readCursor(cursor, waitingId) : 0)
    .orderBy('id')
    .limit(limit + 1)) as Listed[];
  const page = found.slice(0, limit);
  const idsOf = (items: Listed[]): string[] => items.flatMap(({ orderId }) => orderId ?? []);
  const [orders, ledgers] = await Promise.all([
    visibleOrders(db, actor).whereIn('id', idsOf(page)),
    readLedgers(db, idsOf(page.filter(({ heldRows }) => heldRows))),
    auditLabMessages(deps, actor, 'read', page),
  ]);
  return {
    items: page.map((item) =>
      toItem(
        item,
        orders.find(({ id }) => id === item.orderId),
        ledgers.find(({ heading }) => heading.orderId === item.orderId)?.rows,
      ),
    ),
    next: found.length > limit ? writeCursor(page.at(-1)?.id) : null,
  };
}

export async function countWaiting({ db }: Pick<Deps, 'db'>, actor: Actor): Promise<number> {
  const open = visibleWaiting(db, actor).clearSelect().whereNull('outcome');
  const [{ count }] = (await open.count()) as [{ count: string }];
  return Number(count);
}
