import type { Identity } from '@lab/core/api/account';
import type { City } from '@lab/core/api/cities';
import type { NewOrder, Order } from '@lab/core/api/orders';
import { dateIn } from '@lab/core/rules/calendar';
import { sameAmount, sumOf } from '@lab/core/rules/money';
import { ApiError } from '../../http/api-error';
import { preparedQuery, type Transaction } from '../../infra/database';
import type { DbAndClock } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { lockUser, type DependantRow, type UserRow } from '../account/read-user';
import { holdHomeSlot } from './home-slots';
import { insertOrder } from './insert-order';
import { orderKey, orderPlacedWith } from './order-keys';
import { appendLines, priceLines } from './order-lines';
import { patientColumns, type OrderRow } from './order-row';
import { readOrder } from './read-orders';

const MAX_ORDERS_A_DAY = 100;

const orderPastCap = preparedQuery(
  `select 1 from orders
   where user_id = :userId and created_at > :now::timestamptz - interval '24 hours'
   offset ${MAX_ORDERS_A_DAY - 1} limit 1`,
);

async function checkDailyCap(trx: Transaction, userId: string, now: Date): Promise<void> {
  if ((await orderPastCap(trx, { userId, now })).length === 0) return;
  const message = `An account places at most ${MAX_ORDERS_A_DAY} orders a day`;
  throw new ApiError(429, 'too_many_orders', message);
}

async function whomFor(
  trx: Transaction,
  user: UserRow,
  { dependantId }: NewOrder,
): Promise<Identity> {
  if (dependantId) {
    const dependant = await trx<DependantRow>('dependants')
      .where({ id: dependantId, userId: user.id, removed: false })
      .first();
    if (dependant) return dependant;
    throw new ApiError(404, 'unknown_dependant', 'This person is not on your account');
  }
  const { name, sex, birthDate } = user;
  if (name && sex && birthDate) return { name, sex, birthDate };
  throw new ApiError(400, 'profile_incomplete', 'Fill in your name, sex and birth date first');
}

/** Where the sample will be taken: the city, and the order's columns that say the rest. */
async function placeOf(
  trx: Transaction,
  user: UserRow,
  request: NewOrder,
  now: Date,
): Promise<{ city: City } & Partial<OrderRow>> {
  if (request.mode === 'office') {
    const { officeId } = request;
    const city = await trx<City>('cities')
      .whereIn('id', trx('offices').where({ id: officeId, retired: false }).select('cityId'))
      .first();
    if (!city) throw new ApiError(400, 'office_unavailable', 'This office takes no orders');
    return { city, officeId };
  }
  const id = request.cityId ?? user.cityId;
  const city = id && (await trx<City>('cities').where({ id }).first());
  if (!city) throw new ApiError(400, 'unknown_city', "cityId: choose the visit's city");
  const { homeAddress, slotDate, slotWindow } = request;
  const officeId = await holdHomeSlot(trx, city, request, now);
  return { city, officeId, homeAddress, slotDate, slotWindow, homeVisitFee: city.homeVisitFee };
}

export function placeOrder(
  deps: DbAndClock,
  actor: Pick<Actor, 'id'>,
  request: NewOrder,
  idempotencyKey?: string,
): Promise<Order> {
  return deps.db.transaction(async (trx) => {
    const user = await lockUser(trx, actor.id);
    const key = idempotencyKey && orderKey(user.id, idempotencyKey, request);
    const placedId = key && (await orderPlacedWith(trx, key));
    if (placedId) return readOrder(trx, placedId);

    const now = deps.now();
    await checkDailyCap(trx, user.id, now);
    const patient = await whomFor(trx, user, request);
    const { city, ...place } = await placeOf(trx, user, request, now);
    const { testIds, expectedTotal } = request;
    const date = dateIn(city.timezone, now);
    const lines = await priceLines(trx, { cityId: city.id, date, testIds });
    const bill = { total: sumOf(lines.map(({ amount }) => amount)), currency: city.currency };
    if (expectedTotal && !sameAmount(expectedTotal, bill.total)) {
      throw new ApiError(409, 'total_changed', 'The total has changed', bill);
    }

    const orderId = await insertOrder(trx, {
      ...place,
      ...bill,
      userId: user.id,
      dependantId: request.dependantId,
      ...patientColumns(patient),
      mode: request.mode,
      cityId: city.id,
      collectionFee: city.collectionFee,
      createdAt: now,
      updatedAt: now,
    });
    await appendLines(trx, orderId, lines);
    if (key) await trx('orderKeys').insert({ ...key, orderId });
    return readOrder(trx, orderId);
  });
}
