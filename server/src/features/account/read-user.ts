import type { Dependant, User } from '@lab/core/api/account';
import type { Database, Transaction } from '../../infra/database';
import { notSignedIn } from '../auth/authenticate';

export interface UserRow extends Omit<User, 'phone' | 'dependants' | 'createdAt'> {
  phone: string | null;
  createdAt: Date;
  lastUsedAt: Date;
  roleGrantedAt: Date | null;
}

export interface DependantRow extends Dependant {
  userId: string;
}

export async function readUser(db: Database, id: string): Promise<User> {
  const user = await db<UserRow>('users').where({ id }).first();
  if (!user) throw notSignedIn();
  const dependants = await db<DependantRow>('dependants').where({ userId: id }).orderBy('position');
  return { ...user, phone: user.phone ?? '', dependants, createdAt: user.createdAt.toISOString() };
}

/** Makes changes to one account wait for each other. Take it before any lock on an order. */
export async function lockUser(trx: Transaction, id: string): Promise<UserRow> {
  const user = await trx<UserRow>('users').where({ id }).forNoKeyUpdate().first();
  if (!user) throw notSignedIn();
  return user;
}
