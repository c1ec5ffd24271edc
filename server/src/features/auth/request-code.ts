import { randomInt } from 'node:crypto';
import type { Locale } from '@lab/core/api/fields';
import { DAY_MS, HOUR_MS, secondsUntil, shifted } from '@lab/core/rules/durations';
import { ApiError } from '../../http/api-error';
import { preparedQuery } from '../../infra/database';
import type { Deps } from '../../infra/deps';
import { LIFETIME } from './lifetimes';
import { normalisePhone } from './phone-number';
import { keyedHash } from './secrets';
import { openAttempt } from './sign-in-attempt';

const MAX_CODES_A_DAY = 10;

const tooManyCodes = (message: string, until: Date, now: Date): ApiError =>
  new ApiError(429, 'too_many_codes', message, { retryAfterSeconds: secondsUntil(until, now) });

const countClientCode = preparedQuery<{ codes: number; hourStartedAt: Date }>(
  `insert into client_code_counts as counts values (:clientHash, :now, 1)
   on conflict (client_hash) do update set
     codes = case when counts.hour_started_at > :hourAgo then counts.codes + 1 else 1 end,
     hour_started_at =
       case when counts.hour_started_at > :hourAgo then counts.hour_started_at else :now end
   returning codes, hour_started_at`,
);

async function limitClient({ db, settings }: Deps, client: string, now: Date): Promise<void> {
  const clientHash = keyedHash(settings, client);
  const [count] = await countClientCode(db, { clientHash, now, hourAgo: shifted(now, -HOUR_MS) });
  if (count && count.codes > settings.CODES_PER_ADDRESS_HOUR) {
    const until = shifted(count.hourStartedAt, HOUR_MS);
    throw tooManyCodes('Too many codes were requested from this network', until, now);
  }
}

export async function requestCode(
  deps: Deps,
  client: string,
  request: { phone: string; locale?: Locale },
): Promise<{ phone: string }> {
  const phone = normalisePhone(request.phone);
  const now = deps.now();
  await limitClient(deps, client, now);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = keyedHash(deps.settings, phone, code);
  await deps.db.transaction(async (trx) => {
    const attempt = await openAttempt(trx, phone, deps.now);
    const recent = attempt.codesSentAt.filter((sentAt) => sentAt > shifted(now, -DAY_MS));
    if (recent[0] && recent.length >= MAX_CODES_A_DAY) {
      const message = `A number gets at most ${MAX_CODES_A_DAY} codes a day`;
      throw tooManyCodes(message, shifted(recent[0], DAY_MS), now);
    }
    await trx('signInAttempts')
      .where({ phone })
      .update({ codesSentAt: [...recent, now] });
  });

  const attempt = deps.db('signInAttempts').where({ phone });
  try {
    await deps.codeSender.send({ phone, code, locale: request.locale ?? 'en' });
  } catch (error) {
    deps.reportError(error);
    const allButLast = 'codes_sent_at[1 : cardinality(codes_sent_at) - 1]';
    await attempt.update({ codesSentAt: deps.db.raw(allButLast) });
    throw new ApiError(503, 'code_not_sent', 'Sign-in unavailable');
  }
  // Only now can it be guessed at: an unsent code is not counted, so it must not work either.
  await attempt.update({ codeHash, expiresAt: shifted(now, LIFETIME.code) });
  return { phone };
}
