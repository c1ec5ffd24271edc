import type { Page } from '@lab/core/api/fields';
import type { OrderRecord } from '@lab/core/api/records';
import type { Database } from '../../infra/database';
import type { Actor } from '../access/actor';
import { visibleOrders } from '../access/order-access';
import { readOrders } from '../orders/read-orders';
import { readLedgers } from './read-ledger';
import { toReports } from './read-report';

export async function readManifest(
  db: Database,
  patient: Actor,
): Promise<Page<{ id: string; revision: number }>> {
  const items = await visibleOrders(db, patient)
    .select('id', 'revision')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
  return { items, next: null };
}

export async function fetchRecords(
  db: Database,
  patient: Actor,
  wanted: string[],
): Promise<Page<OrderRecord>> {
  const own = new Set(await visibleOrders(db, patient).whereIn('id', wanted).pluck('id'));
  const ids = [...new Set(wanted)].filter((id) => own.has(id));
  // Revisions first: a report that changes in between is then fetched again, not missed.
  const orders = await readOrders(db, ids);
  const reports = await toReports(db, await readLedgers(db, ids));
  const byOrder = new Map(reports.map((report) => [report.orderId, report]));
  const items = orders.map((order) => ({ order, report: byOrder.get(order.id) ?? null }));
  return { items, next: null };
}
