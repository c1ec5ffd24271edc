import type { User } from '@lab/core/api/account';
import type { Deps } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { lockUser, readUser } from './read-user';
import { cancelUnsampledOrders } from './unsampled-orders';

/** Dependants, sessions, device tokens and logged mails go with the user's row. */
export function deleteAccount({ db, now }: Deps, { id }: Actor): Promise<User> {
  return db.transaction(async (trx) => {
    const user = await readUser(trx, id);
    // In the order that sign-in locks them.
    await trx('signInAttempts').where({ phone: user.phone }).delete();
    await lockUser(trx, id);
    await cancelUnsampledOrders(trx, { userId: id }, now());
    await trx('orders').where({ userId: id }).update({ userId: null, dependantId: null });
    await trx('users').where({ id }).delete();
    return user;
  });
}
