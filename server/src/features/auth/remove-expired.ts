import { DAY_MS, HOUR_MS, shifted } from '@lab/core/rules/durations';
import type { Deps } from '../../infra/deps';
import { SESSION_IS_LIVE, sessionLimits } from './authenticate';

/** Deletes sessions, codes and counters that no longer let anyone in or keep anyone out. */
export async function removeExpired({ db, now }: Deps): Promise<void> {
  await db.raw(
    `delete from sessions using users where users.id = user_id and not ${SESSION_IS_LIVE}`,
    sessionLimits(now()),
  );
  await db('signInAttempts')
    .whereRaw('? > all (codes_sent_at)', [shifted(now(), -DAY_MS)])
    .delete();
  await db('clientCodeCounts').where('hourStartedAt', '<', shifted(now(), -HOUR_MS)).delete();
}
