import type { City } from '@lab/core/api/cities';
import type { HomeVisit, Order } from '@lab/core/api/orders';
import { canBecomeHomeVisit } from '@lab/core/rules/home-visits';
import { ApiError } from '../../http/api-error';
import type { Deps } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { lockOrder } from '../access/order-access';
import { holdHomeSlot } from './home-slots';
import { readOrder } from './read-orders';

/** The visit is in the order's own city, so its prices stand. */
export function changeToHomeVisit(
  { db, now }: Deps,
  actor: Actor,
  id: string,
  visit: HomeVisit,
): Promise<Order> {
  return db.transaction(async (trx) => {
    const order = await lockOrder({ db: trx, now }, actor, id, 'change to a home visit');
    const isRetry =
      order.status === 'preliminary' &&
      order.homeAddress === visit.homeAddress &&
      order.slotDate === visit.slotDate &&
      order.slotWindow === visit.slotWindow;
    if (isRetry) return readOrder(trx, id);
    if (!canBecomeHomeVisit(order)) {
      const message = 'Only a preliminary office order can become a home visit';
      throw new ApiError(409, 'not_changeable', message);
    }
    const city = await trx('cities').where({ id: order.cityId }).first<City>();
    const officeId = await holdHomeSlot(trx, city, visit, now());
    await trx('orders')
      .where({ id })
      .update({
        ...visit,
        mode: 'home',
        officeId,
        homeVisitFee: city.homeVisitFee,
        updatedAt: now(),
      });
    return readOrder(trx, id);
  });
}
