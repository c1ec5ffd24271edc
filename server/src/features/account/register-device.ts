import type { Deps } from '../../infra/deps';
import type { Platform } from '../../infra/senders';
import type { Actor } from '../access/actor';
import { notSignedIn } from '../auth/authenticate';

const MAX_DEVICES = 20;
const FOREIGN_KEY_VIOLATION = '23503';

/** A token belongs to the last account that registered it, and ends with that session. */
export async function registerDevice(
  { db, now }: Deps,
  { id: userId, sessionId }: Actor,
  device: { token: string; platform: Platform },
): Promise<void> {
  await db('deviceTokens')
    .insert({ ...device, userId, sessionId, registeredAt: now() })
    .onConflict('token')
    .merge()
    .catch((error: NodeJS.ErrnoException) => {
      // The session ended while this request was on its way.
      throw error.code === FOREIGN_KEY_VIOLATION ? notSignedIn() : error;
    });
  const oldest = db('deviceTokens')
    .select('token')
    .where({ userId })
    .orderBy('registeredAt', 'desc')
    .offset(MAX_DEVICES);
  await db('deviceTokens').whereIn('token', oldest).delete();
}
