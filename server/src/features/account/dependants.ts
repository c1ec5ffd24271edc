import type { Dependant, Identity } from '@lab/core/api/account';
import { ApiError, notFound } from '../../http/api-error';
import type { DbAndClock } from '../../infra/deps';
import { checkBirthDate } from './check-birth-date';
import { lockUser, type DependantRow } from './read-user';
import { cancelUnsampledOrders, renameOnUnsampledOrders } from './unsampled-orders';

const MAX_DEPENDANTS = 30;

export function addDependant(
  { db, now }: DbAndClock,
  userId: string,
  person: Identity,
): Promise<Dependant> {
  checkBirthDate(person.birthDate, now());
  return db.transaction(async (trx) => {
    await lockUser(trx, userId);
    const known = await trx<DependantRow>('dependants').where({ userId });
    // A double tap, or a person removed and added again, must not split one history in two.
    const same = known.find(
      ({ name, sex, birthDate }) =>
        name === person.name && sex === person.sex && birthDate === person.birthDate,
    );
    if (known.filter((other) => other !== same && !other.removed).length >= MAX_DEPENDANTS) {
      const message = `An account holds at most ${MAX_DEPENDANTS} dependants`;
      throw new ApiError(409, 'too_many_dependants', message);
    }
    const [dependant] = (await trx('dependants')
      .insert({ ...person, userId, id: same?.id })
      .onConflict('id')
      .merge({ removed: false })
      .returning('*')) as [DependantRow];
    return dependant;
  });
}

export function updateDependant(
  { db, now }: DbAndClock,
  userId: string,
  id: string,
  changes: Partial<Identity>,
): Promise<Dependant> {
  checkBirthDate(changes.birthDate, now());
  return db.transaction(async (trx) => {
    await lockUser(trx, userId);
    const [dependant] = await trx<DependantRow>('dependants')
      .where({ id, userId, removed: false })
      .update({ ...changes, userId })
      .returning('*');
    if (!dependant) throw notFound();
    await renameOnUnsampledOrders(trx, { userId, dependantId: id }, changes, now());
    return dependant;
  });
}

/** One with orders is only marked, so that their results are neither lost nor taken for another's. */
export function removeDependant(
  { db, now }: DbAndClock,
  userId: string,
  id: string,
): Promise<void> {
  return db.transaction(async (trx) => {
    await lockUser(trx, userId);
    const dependant = trx('dependants').where({ id, userId, removed: false });
    const hasOrders: unknown = await trx('orders').where({ dependantId: id }).first('id');
    const found = await (hasOrders ? dependant.update({ removed: true }) : dependant.delete());
    if (!found) throw notFound();
    await cancelUnsampledOrders(trx, { userId, dependantId: id }, now());
  });
}
