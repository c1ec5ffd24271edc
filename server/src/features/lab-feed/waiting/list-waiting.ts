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
import { intentOf } from '../hl7/row-status';
import { statementFinder, type Statement } from '../matching/memory';
import { isOlderThanApplied, isOvertaken, isRevisedAfter } from '../matching/statement';
import { joinNotes } from '../to-observations';
import type { HeldRow } from './add-waiting';
import { rowsOf, visibleWaiting, type WaitingRow } from './visible-waiting';

type Listed = WaitingRow & { receivedAt: Date; statements: Statement[] | null };

const LISTED = `(select received_at from lab_messages where id = message_id),
  (select memory->'statements' from lab_order_memory
   where order_id = lab_waiting.order_id and held_rows is not null) as statements`;

/** A value that came late is the operator's to accept or dismiss. A file that did is out of date. */
function ageOf(
  row: HeldRow,
  item: Listed,
  statements: Statement[],
): { superseded: boolean; older: boolean } {
  const said = { ...row, intent: intentOf(row), messageId: Number(item.messageId) };
  const isFile = item.reason === 'unshowable' && !!row.fileDigest;
  const superseded = isRevisedAfter(statements, said) || (isFile && isOvertaken(statements, said));
  const older = item.reason === 'conflict' && !superseded && isOlderThanApplied(statements, said);
  return { superseded, older };
}

function toItem(item: Listed, order?: OrderRow, results: readonly ResultRow[] = []): WaitingItem {
  const requests = item.part?.requests ?? [];
  const numbers = requests.flatMap(({ placers, filler }) => [...placers, filler]);
  const published = latestByKey(results);
  const saidOf = statementFinder(item.statements ?? []);
  return {
    id: item.id,
    messageId: item.messageId,
    receivedAt: item.receivedAt.toISOString(),
    reason: item.reason,
    cause: item.cause,
    numbers: [...new Set(numbers)].filter(Boolean),
    tests: [...new Set(requests.map(({ name, code }) => name || code))].filter(Boolean),
    patient: item.part?.patient ?? null,
    order: order
      ? {
          id: order.id,
          number: order.number,
          patient: patientOf(order),
          reportVersion: order.reportVersion,
        }
      : null,
    rows: rowsOf(item).map((row) => {
      const standing = published.get(row.key ?? '');
      return {
        position: row.position,
        name: row.name || row.code,
        display: row.value && displayOf(row.value),
        unit: row.unit,
        range: row.range?.text ?? null,
        comment: joinNotes(row.notes),
        intent: intentOf(row),
        attachment: !!row.fileDigest,
        critical: marksOf(row).includes('critical'),
        ...ageOf(row, item, saidOf(row.key)),
        published: standing?.value
          ? { display: displayOf(standing.value), unit: standing.unit, range: standing.range }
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
    .select(db.raw(LISTED))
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
