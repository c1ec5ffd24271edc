import type { Database } from '../../infra/database';
import type { DbAndClock } from '../../infra/deps';
import { ExplainedError } from '../../infra/explained-error';
import { normalisePhone } from '../auth/phone-number';

/** Also for a number with no account yet. Returns the account's id. */
export async function grantOperator(
  { db, now }: DbAndClock,
  typedPhone: string,
  officeCode?: string,
): Promise<string> {
  const phone = normalisePhone(typedPhone);
  const office =
    officeCode === undefined
      ? { id: null }
      : await db('offices').where({ code: officeCode }).first<{ id: string } | undefined>('id');
  if (!office) throw new ExplainedError(`No office has the code "${officeCode}".`);
  const role = { role: 'operator', officeId: office.id, roleGrantedAt: now() };
  const [{ id }] = (await db('users')
    .insert({ phone, ...role, createdAt: now(), lastUsedAt: now() })
    .onConflict('phone')
    .merge(role)
    .returning('id')) as [{ id: string }];
  return id;
}

/** Ends the sessions too: one left open at a desk would otherwise last a patient's year. */
export function revokeOperator(db: Database, typedPhone: string): Promise<void> {
  const phone = normalisePhone(typedPhone);
  return db.transaction(async (trx) => {
    const [operator] = await trx('users')
      .where({ phone, role: 'operator' })
      .update({ role: 'patient', officeId: null })
      .returning<{ id: string }[]>('id');
    if (!operator) throw new ExplainedError(`${phone} is not an operator.`);
    await trx('sessions').where({ userId: operator.id }).delete();
  });
}

export const listOperators = (
  db: Database,
): Promise<{ phone: string; name: string | null; office: string | null }[]> =>
  db('users')
    .leftJoin('offices', 'offices.id', 'users.officeId')
    .where({ role: 'operator' })
    .orderBy('users.phone')
    .select('users.phone', 'users.name', 'offices.code as office');
