import { secondsUntil } from '@lab/core/rules/durations';
import { ApiError } from '../../http/api-error';
import type { Transaction } from '../../infra/database';

export interface SignInAttempt {
  phone: string;
  codeHash: Buffer | null;
  expiresAt: Date | null;
  misses: number;
  lockedUntil: Date | null;
  codesSentAt: Date[];
}

/** Holds the number's row until the transaction ends. A locked number is refused. */
export async function openAttempt(
  trx: Transaction,
  phone: string,
  clock: () => Date,
): Promise<SignInAttempt> {
  const [attempt] = (await trx('signInAttempts')
    .insert({ phone })
    .onConflict('phone')
    .merge()
    .returning('*')) as [SignInAttempt];
  const [{ lockedUntil }, now] = [attempt, clock()];
  if (!lockedUntil || lockedUntil <= now) return attempt;
  const retryAfterSeconds = secondsUntil(lockedUntil, now);
  throw new ApiError(429, 'locked', `Too many attempts. Try again in ${retryAfterSeconds} s`, {
    retryAfterSeconds,
  });
}
