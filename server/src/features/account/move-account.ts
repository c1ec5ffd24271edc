import type { Database } from '../../infra/database';
import { ExplainedError } from '../../infra/explained-error';
import { normalisePhone } from '../auth/phone-number';
import { orderByNumber } from '../orders/order-by-number';
import type { UserRow } from './read-user';

/** Gives the account that holds an order a new number, and ends its sessions. */
export function moveAccount(db: Database, orderNumber: string, typedPhone: string): Promise<void> {
  const phone = normalisePhone(typedPhone);
  return db.transaction(async (trx) => {
    const { userId } = await orderByNumber(trx, orderNumber);
    if (!userId) throw new ExplainedError(`The account of order ${orderNumber} was deleted.`);

    // People often sign in with their new number, and find it empty, before they ring the lab.
    const holder = await trx<UserRow>('users').where({ phone }).forUpdate().first();
    if (holder && holder.id !== userId) {
      const order: unknown = await trx('orders').where({ userId: holder.id }).first('id');
      if (order || holder.role === 'operator') {
        const whose = order ? 'an account with orders' : 'an operator';
        throw new ExplainedError(`${phone} belongs to ${whose}. Nothing was changed.`);
      }
      await trx('users').where({ id: holder.id }).delete();
    }
    await trx('users').where({ id: userId }).update({ phone });
    await trx('sessions').where({ userId }).delete();
  });
}
