import { ApiError } from '../../http/api-error';
import { secondsUntil } from './lifetimes';

export interface SignInAttempt {
  phone: string;
  codeHash: Buffer | null;
  expiresAt: Date | null;
  misses: number;
  lockedUntil: Date | null;
  codesSentAt: Date[];
}

export function refuseIfLocked({ lockedUntil }: SignInAttempt, now: Date): void {
  if (!lockedUntil || lockedUntil <= now) return;
  const retryAfterSeconds = secondsUntil(lockedUntil, now);
  throw new ApiError(429, 'locked', `Too many attempts. Try again in ${retryAfterSeconds} s`, {
    retryAfterSeconds,
  });
}
