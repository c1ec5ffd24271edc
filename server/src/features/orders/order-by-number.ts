import { readOrderNumber } from '@lab/core/rules/order-number';
import type { Database } from '../../infra/database';
import { ExplainedError } from '../../infra/explained-error';
import type { OrderRow } from './order-row';

/** For the command line, whose user holds the database's password and so sees every order. */
export async function orderByNumber(db: Database, typed: string): Promise<OrderRow> {
  const number = readOrderNumber(typed) ?? typed;
  const order = await db<OrderRow>('orders').where({ number }).first();
  if (!order) throw new ExplainedError(`No order has the number ${typed}.`);
  return order;
}
