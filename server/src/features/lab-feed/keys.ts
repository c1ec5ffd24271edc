import { ApiError } from '../../http/api-error';
import { preparedQuery, type Database } from '../../infra/database';
import type { DbAndClock } from '../../infra/deps';
import { ExplainedError } from '../../infra/explained-error';
import { bearerToken, newToken, tokenHash } from '../auth/secrets';

export async function issueKey({ db, now }: DbAndClock, name: string): Promise<string> {
  if (!/^[\p{L}\d._-]{1,60}$/u.test(name)) {
    throw new ExplainedError("A key's name is up to 60 letters, digits, dots and dashes.");
  }
  const key = newToken();
  const added = await db('labFeedKeys')
    .insert({ name, keyHash: tokenHash(key), createdAt: now() })
    .onConflict('name')
    .ignore()
    .returning('name');
  if (added.length === 0) throw new ExplainedError(`A key named ${name} exists. Revoke it first.`);
  return key;
}

export async function revokeKey(db: Database, name: string): Promise<void> {
  const removed = await db('labFeedKeys').where({ name }).delete();
  if (!removed) throw new ExplainedError(`No key is named ${name}.`);
}

export const listKeys = (db: Database): Promise<{ name: string; createdAt: Date }[]> =>
  db('labFeedKeys').select('name', 'createdAt').orderBy('name');

const findKey = preparedQuery<{ name: string }>(
  'select name from lab_feed_keys where key_hash = :hash',
);

/** The name of the caller's key. */
export async function authenticateLabSystem(
  db: Database,
  authorization: string | undefined,
): Promise<string> {
  const key = bearerToken(authorization);
  const [found] = key ? await findKey(db, { hash: tokenHash(key) }) : [];
  if (!found) throw new ApiError(401, 'invalid_key', 'Send a lab feed key as the Bearer token');
  return found.name;
}
