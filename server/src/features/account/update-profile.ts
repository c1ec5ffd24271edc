import type { updateMe, User } from '@lab/core/api/account';
import type { InputOf } from '@lab/core/api/endpoint';
import { ApiError } from '../../http/api-error';
import type { Deps } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { cityById } from '../cities/cities';
import { checkBirthDate } from './check-birth-date';
import { readUser } from './read-user';
import { renameOnUnsampledOrders } from './unsampled-orders';

export async function updateProfile(
  deps: Deps,
  { id }: Actor,
  changes: InputOf<typeof updateMe>['body'],
): Promise<User> {
  const { birthDate, cityId, chosenOfficeId } = changes;
  checkBirthDate(birthDate, deps.now());
  if (cityId) await cityById(deps, cityId);
  if (chosenOfficeId && !(await deps.db('offices').where({ id: chosenOfficeId }).first('id'))) {
    throw new ApiError(400, 'unknown_office', 'chosenOfficeId: there is no such office');
  }
  return deps.db.transaction(async (trx) => {
    await trx('users')
      .where({ id })
      .update({ ...changes, lastUsedAt: deps.now() });
    await renameOnUnsampledOrders(trx, { userId: id, dependantId: null }, changes, deps.now());
    return readUser(trx, id);
  });
}
