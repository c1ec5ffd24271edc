import type { Identity } from '@lab/core/api/account';
import { BEFORE_SAMPLE } from '@lab/core/rules/order-status';
import type { Transaction } from '../../infra/database';
import { patientColumns, type OrderRow } from '../orders/order-row';

/** With no `dependantId`, everyone on the account. */
type Whose = { userId: string; dependantId?: string | null };

async function change(trx: Transaction, whose: Whose, columns: Partial<OrderRow>): Promise<void> {
  await trx('orders').where(whose).whereIn('status', BEFORE_SAMPLE).update(columns);
}

/** An order follows its patient's details until the sample is taken, and never after. */
export async function renameOnUnsampledOrders(
  trx: Transaction,
  whose: Required<Whose>,
  { name, sex, birthDate }: Partial<Identity>,
  now: Date,
): Promise<void> {
  if (!name && !sex && !birthDate) return;
  await change(trx, whose, { ...patientColumns({ name, sex, birthDate }), updatedAt: now });
}

export const cancelUnsampledOrders = (trx: Transaction, whose: Whose, now: Date): Promise<void> =>
  change(trx, whose, { status: 'cancelled', cancelledAt: now, updatedAt: now });
