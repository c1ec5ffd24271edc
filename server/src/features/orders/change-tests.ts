import { MAX_ORDER_TESTS, type Order, type OrderChange } from '@lab/core/api/orders';
import { dateIn } from '@lab/core/rules/calendar';
import { BEFORE_SAMPLE } from '@lab/core/rules/order-status';
import { ApiError } from '../../http/api-error';
import type { Transaction } from '../../infra/database';
import type { Deps } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { lockOrder } from '../access/order-access';
import { queuePush } from '../push/deliver-push';
import { appendLines, priceLines } from './order-lines';
import { readOrder } from './read-orders';

type Change = Pick<OrderChange, 'kind' | 'testId'>;

async function addLine(trx: Transaction, order: Order, testId: string): Promise<void> {
  if (order.lines.length >= MAX_ORDER_TESTS) {
    throw new ApiError(409, 'too_many_tests', `An order holds at most ${MAX_ORDER_TESTS} tests`);
  }
  const date = dateIn(order.timezone, order.createdAt);
  const lines = await priceLines(trx, { cityId: order.cityId, date, testIds: [testId] });
  await appendLines(trx, order.id, lines);
}

async function dropLine(trx: Transaction, order: Order, testId: string): Promise<void> {
  if (order.lines.length === 1) {
    throw new ApiError(409, 'last_test', 'An order needs one test. Cancel the order instead');
  }
  await trx('orderLines').where({ orderId: order.id, testId }).delete();
}

/** Adds or drops one test and tells the patient. A repeat changes nothing and tells nobody. */
export function changeTests(
  { db, now }: Deps,
  actor: Actor,
  id: string,
  { kind, testId }: Change,
): Promise<Order> {
  return db.transaction(async (trx) => {
    const adding = kind === 'added';
    await lockOrder({ db: trx, now }, actor, id, adding ? 'add a test' : 'drop a test');
    const order = await readOrder(trx, id);
    if (!BEFORE_SAMPLE.includes(order.status)) {
      const message = 'Tests can be changed only until the sample is taken';
      throw new ApiError(409, 'not_changeable', message);
    }
    if (order.testIds.includes(testId) === adding) return order;

    const at = now();
    if (adding) await addLine(trx, order, testId);
    await trx.raw(
      `insert into order_changes (order_id, kind, test_id, name, name_en, amount, at)
       select order_id, :kind, test_id, name, name_en, amount, :at
       from order_lines where order_id = :id and test_id = :testId`,
      { id, kind, testId, at },
    );
    if (!adding) await dropLine(trx, order, testId);
    await trx('orders')
      .where({ id })
      .update({ total: trx('orderLines').where({ orderId: id }).sum('amount'), updatedAt: at });
    await queuePush(trx, id, 'order_changed');
    return readOrder(trx, id);
  });
}
