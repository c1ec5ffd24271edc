import type { DbAndClock } from '../../../infra/deps';
import type { Actor } from '../../access/actor';
import { auditLabMessages } from '../../access/order-access';
import { closeWaiting, openWaiting } from './visible-waiting';

/** Takes an item off the list. Its message stays in the lab's record. */
export function dismissWaiting(
  { db, now }: DbAndClock,
  actor: Actor,
  id: string,
  note: string,
): Promise<void> {
  return db.transaction(async (trx) => {
    const item = await openWaiting(trx, actor, id);
    await closeWaiting({ db: trx, now }, actor, id, { outcome: 'dismissed', note });
    await auditLabMessages({ db: trx, now }, actor, 'dismiss', [item]);
  });
}
