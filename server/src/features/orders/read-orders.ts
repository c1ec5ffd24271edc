import type { Order } from '@lab/core/api/orders';
import { ORDER_STATUSES } from '@lab/core/rules/order-status';
import { notFound } from '../../http/api-error';
import { preparedQuery, type Database } from '../../infra/database';
import { patientOf, REACHED_AT, type OrderRow } from './order-row';

type FullRow = OrderRow & Pick<Order, 'phone' | 'timezone' | 'office' | 'lines' | 'changes'>;

// One statement, so that a total always agrees with its lines.
const findOrders = preparedQuery<FullRow>(
  `select orders.*,
     (select phone from users where id = orders.user_id),
     (select timezone from cities where id = orders.city_id),
     (select json_build_object(
        'name', name, 'nameEn', name_en, 'address', address, 'addressEn', address_en,
        'phone', phone)
      from offices where id = orders.office_id) as office,
     (select coalesce(json_agg(json_build_object(
        'testId', test_id::text, 'code', code, 'name', line.name, 'nameEn', line.name_en,
        'sensitive', sensitive, 'price', price::text, 'discountPercent', discount_percent,
        'amount', amount::text, 'turnaroundDays', line.turnaround_days) order by position), '[]')
      from order_lines line join tests on tests.id = test_id
      where order_id = orders.id) as lines,
     (select coalesce(json_agg(json_build_object(
        'testId', test_id::text, 'name', change.name, 'nameEn', change.name_en,
        'sensitive', sensitive, 'kind', kind, 'amount', amount::text, 'at', at)
        order by change.id), '[]')
      from order_changes change join tests on tests.id = test_id
      where order_id = orders.id) as changes
   from unnest(:ids::uuid[]) with ordinality as wanted (id, place) join orders using (id)
   order by place`,
);

const toOrder = (row: FullRow): Order => ({
  id: row.id,
  number: row.number,
  userId: row.userId,
  dependantId: row.dependantId,
  patient: patientOf(row),
  phone: row.phone,
  testIds: row.lines.map(({ testId }) => testId),
  lines: row.lines,
  changes: row.changes.map((change) => ({ ...change, at: new Date(change.at).toISOString() })),
  total: row.total,
  currency: row.currency,
  collectionFee: row.collectionFee,
  homeVisitFee: row.homeVisitFee,
  mode: row.mode,
  cityId: row.cityId,
  timezone: row.timezone,
  officeId: row.officeId,
  office: row.office,
  homeAddress: row.homeAddress,
  slotDate: row.slotDate,
  slotWindow: row.slotWindow,
  status: row.status,
  timeline: ORDER_STATUSES.flatMap((status) => {
    const at = row[REACHED_AT[status]];
    return at ? [{ status, at: at.toISOString() }] : [];
  }),
  cancelledByLab: row.cancelledByLab,
  cancelReason: row.cancelReason,
  takenAt: row.takenAt?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
  revision: row.revision,
});

/** Orders as the API gives them, in the order of `ids`. The caller has checked access. */
export async function readOrders(db: Database, ids: readonly string[]): Promise<Order[]> {
  return ids.length === 0 ? [] : (await findOrders(db, { ids })).map(toOrder);
}

export async function readOrder(db: Database, id: string): Promise<Order> {
  const [order] = await readOrders(db, [id]);
  if (!order) throw notFound();
  return order;
}
