import { HOUR_MS, shifted } from '@lab/core/rules/durations';
import { ApiError } from '../../http/api-error';
import { preparedQuery } from '../../infra/database';
import type { Deps } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { LIFETIME } from './lifetimes';
import { bearerToken, tokenHash } from './secrets';

export const SESSION_IS_LIVE = `case users.role
  when 'operator' then sessions.created_at > :operatorSince
  else sessions.last_used_at > :patientSince end`;

export const sessionLimits = (now: Date): { operatorSince: Date; patientSince: Date } => ({
  operatorSince: shifted(now, -LIFETIME.operatorSession),
  patientSince: shifted(now, -LIFETIME.idlePatientSession),
});

const findSession = preparedQuery<Actor & { lastUsedAt: Date }>(
  `select users.id, role, office_id, locale, sessions.id as session_id, sessions.last_used_at
   from sessions join users on users.id = sessions.user_id
   where token_hash = :hash and ${SESSION_IS_LIVE}`,
);

export const notSignedIn = (): ApiError => new ApiError(401, 'unauthorized', 'Sign in first');

export async function authenticate(deps: Deps, authorization: string | undefined): Promise<Actor> {
  const token = bearerToken(authorization);
  if (!token) throw notSignedIn();
  const now = deps.now();
  const [actor] = await findSession(deps.db, { hash: tokenHash(token), ...sessionLimits(now) });
  if (!actor) throw notSignedIn();
  // Idleness is judged in months, so one write an hour is enough.
  if (actor.lastUsedAt < shifted(now, -HOUR_MS)) {
    await deps.db('users').where({ id: actor.id }).update({ lastUsedAt: now });
    await deps.db('sessions').where({ id: actor.sessionId }).update({ lastUsedAt: now });
  }
  return actor;
}
