import type { InputOf } from '@lab/core/api/endpoint';
import type { Order, setOrderStatus } from '@lab/core/api/orders';
import { MOVES_FROM } from '@lab/core/rules/order-status';
import { ApiError } from '../../http/api-error';
import type { DbAndClock } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { lockOrder } from '../access/order-access';
import { queuePush } from '../push/deliver-push';
import { REACHED_AT } from './order-row';
import { readOrder } from './read-orders';

export function moveOrder(
  { db, now }: DbAndClock,
  actor: Actor,
  id: string,
  { status, reason, revision }: InputOf<typeof setOrderStatus>['body'],
): Promise<Order> {
  return db.transaction(async (trx) => {
    const order = await lockOrder({ db: trx, now }, actor, id, `set status ${status}`);
    const cancelledByLab = status === 'cancelled' && actor.role === 'operator';
    const at = now();
    const moved = await trx('orders')
      .where({ id, revision: revision ?? order.revision })
      .whereIn('status', MOVES_FROM[status])
      .update({
        status,
        [REACHED_AT[status]]: at,
        updatedAt: at,
        ...(cancelledByLab && { cancelledByLab, cancelReason: reason || null }),
      });
    if (!moved) {
      const [code, message] = MOVES_FROM[status].includes(order.status)
        ? ['order_changed', 'The order has changed. Check it again']
        : ['illegal_move', "The order's status does not allow this"];
      throw new ApiError(409, code, message, { status: order.status });
    }
    if (cancelledByLab) await queuePush(trx, id, 'order_cancelled');
    return readOrder(trx, id);
  });
}
