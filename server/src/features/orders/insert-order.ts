import { randomInt } from 'node:crypto';
import { orderNumberFrom } from '@lab/core/rules/order-number';
import type { Transaction } from '../../infra/database';
import type { OrderRow } from './order-row';

const RANDOM_DIGITS = { fewest: 7, most: 11 };

/**
 * Stores an order under a random number, and returns its id. A number that is taken is followed by
 * a longer one, so a small lab's stay short and a large one's 90 billion do not run out.
 */
export async function insertOrder(trx: Transaction, columns: Partial<OrderRow>): Promise<string> {
  for (let digits = RANDOM_DIGITS.fewest; ; digits = Math.min(digits + 1, RANDOM_DIGITS.most)) {
    const number = orderNumberFrom(String(randomInt(10 ** (digits - 1), 10 ** digits)));
    const [order] = await trx<OrderRow>('orders')
      .insert({ ...columns, number })
      .onConflict('number')
      .ignore()
      .returning('id');
    if (order) return order.id;
  }
}
