import type { Deps } from '../../infra/deps';
import { SESSION_IS_LIVE, sessionLimits } from './authenticate';
import { DAY, HOUR, shifted } from './lifetimes';

/** Deletes sessions, codes and counters that no longer let anyone in or keep anyone out. */
export async function removeExpired({ db, now }: Deps): Promise<void> {
  await db.raw(
    `delete from sessions using users where users.id = user_id and not ${SESSION_IS_LIVE}`,
    sessionLimits(now()),
  );
  await db('signInAttempts')
    .whereRaw('? > all (codes_sent_at)', [shifted(now(), -DAY)])
    .delete();
  await db('clientCodeCounts').where('hourStartedAt', '<', shifted(now(), -HOUR)).delete();
}
