import { timingSafeEqual } from 'node:crypto';
import type * as api from '@lab/core/api/auth';
import type { InputOf, ResponseOf } from '@lab/core/api/endpoint';
import { shifted } from '@lab/core/rules/durations';
import { ApiError } from '../../http/api-error';
import type { Transaction } from '../../infra/database';
import type { Deps } from '../../infra/deps';
import { readUser, type UserRow } from '../account/read-user';
import { LIFETIME } from './lifetimes';
import { normalisePhone } from './phone-number';
import { keyedHash, newToken, tokenHash } from './secrets';
import { openAttempt, type SignInAttempt } from './sign-in-attempt';

type Answers = InputOf<typeof api.verifyCode>['body'];
type SignedIn = ResponseOf<typeof api.verifyCode>;

const MAX_MISSES = 5;

async function countMiss(
  trx: Transaction,
  { phone, misses }: SignInAttempt,
  now: Date,
  refusal: ApiError,
): Promise<ApiError> {
  const attempt = trx('signInAttempts').where({ phone });
  if (misses + 1 < MAX_MISSES) {
    await attempt.update({ misses: misses + 1 });
  } else {
    await attempt.update({ misses: 0, codeHash: null, lockedUntil: shifted(now, LIFETIME.lock) });
    refusal.details.retryAfterSeconds = LIFETIME.lock / 1000;
  }
  return refusal;
}

const isRecent = (instant: Date | null, now: Date): boolean =>
  instant !== null && instant > shifted(now, -LIFETIME.trustInNumber);

/** An operator's idle number may have a new holder too, and only the lab can vouch for it. */
const isIdleOperator = ({ role, lastUsedAt, roleGrantedAt }: UserRow, now: Date): boolean =>
  role === 'operator' && !isRecent(lastUsedAt, now) && !isRecent(roleGrantedAt, now);

/** The birth dates that prove an idle account to be the caller's; none if it needs no proof. */
async function proofsOfOwnership(trx: Transaction, user: UserRow, now: Date): Promise<string[]> {
  if (isRecent(user.lastUsedAt, now)) return [];
  const orders = await trx('orders')
    .where({ userId: user.id })
    .distinct<{ patientBirthDate: string }[]>('patientBirthDate');
  // An account that only ever ordered for dependants may have no birth date of its own.
  return orders.map(({ patientBirthDate }) => user.birthDate ?? patientBirthDate);
}

/** Returns a refusal instead of throwing it, so that the counted miss is committed. */
async function tryAnswers(
  deps: Deps,
  trx: Transaction,
  { phone, code, birthDate, notMine, locale }: Answers,
): Promise<SignedIn | ApiError> {
  const attempt = await openAttempt(trx, phone, deps.now);
  const now = deps.now();
  const { codeHash, expiresAt } = attempt;
  const live = codeHash && expiresAt && expiresAt > now;
  if (!live || !timingSafeEqual(codeHash, keyedHash(deps.settings, phone, code))) {
    return countMiss(trx, attempt, now, new ApiError(401, 'code_incorrect', 'Code incorrect'));
  }

  const holder = await trx<UserRow>('users').where({ phone }).forUpdate().first();
  const proofs = holder ? await proofsOfOwnership(trx, holder, now) : [];
  if (proofs.length > 0) {
    if (notMine) {
      // The role was granted to the number, and `account move` must not hand it to a patient.
      await trx('users').where({ phone }).update({ phone: null, role: 'patient', officeId: null });
    } else if (!birthDate) {
      return new ApiError(401, 'birth_date_required', 'Enter your birth date to open this account');
    } else if (!proofs.includes(birthDate)) {
      const refusal = new ApiError(401, 'birth_date_incorrect', 'Birth date incorrect');
      return countMiss(trx, attempt, now, refusal);
    }
  } else if (holder && isIdleOperator(holder, now)) {
    const message = 'This number was unused for 90 days. Ask the lab to grant the role again';
    return new ApiError(403, 'operator_idle', message);
  }

  const [{ id }] = (await trx('users')
    .insert({ phone, locale, createdAt: now, lastUsedAt: now })
    .onConflict('phone')
    .merge(['lastUsedAt'])
    .returning('id')) as [{ id: string }];
  const token = newToken();
  await trx('sessions').insert({
    tokenHash: tokenHash(token),
    userId: id,
    createdAt: now,
    lastUsedAt: now,
  });
  await trx('signInAttempts').where({ phone }).delete();
  return { token, user: await readUser(trx, id) };
}

export async function verifyCode(deps: Deps, answers: Answers): Promise<SignedIn> {
  const phone = normalisePhone(answers.phone);
  const outcome = await deps.db.transaction((trx) => tryAnswers(deps, trx, { ...answers, phone }));
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
