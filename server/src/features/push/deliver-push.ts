import type { Locale } from '@lab/core/api/fields';
import { preparedQuery, type Transaction } from '../../infra/database';
import { enqueue, type Job } from '../../infra/jobs';
import { outcomeCounter } from '../../infra/outcome-counter';
import type { Platform, PushOutcome } from '../../infra/senders';
import { pushText, type PushKind } from './push-text';

interface Notice {
  kind: PushKind;
  orderId: string;
  /** Set once one device has failed: only that one is tried again. */
  retry?: { token: string; count: number };
}

const MAX_RETRIES = 3;

// Read when the push goes out, so a phone that has since changed hands is told nothing.
const findDevices = preparedQuery<{
  token: string;
  platform: Platform;
  locale: Locale;
  number: string;
}>(
  `select token, platform, locale, number
   from orders join users on users.id = orders.user_id join device_tokens using (user_id)
   where orders.id = :orderId and token = coalesce(:token, token)`,
);

const countOutcome = outcomeCounter<PushOutcome['kind']>('pushes_total', 'Push attempts');

export const deliverPush: Job<Notice> = {
  name: 'push',
  async run(deps, { kind, orderId, retry }) {
    const devices = await findDevices(deps.db, { orderId, token: retry?.token ?? null });
    const deliveries = devices.map(async ({ token, platform, locale, number }) => {
      const message = { to: token, ...pushText(kind, locale, number), data: { orderId } };
      const outcome = await deps.pushSender
        .send(message, platform)
        .catch((): PushOutcome => ({ kind: 'retry', reason: 'no answer', afterSeconds: 10 }));
      countOutcome(deps, outcome.kind);
      const retries = retry?.count ?? 0;
      if (outcome.kind === 'unregistered') {
        await deps.db('deviceTokens').where({ token }).delete();
      } else if (outcome.kind === 'retry' && retries < MAX_RETRIES) {
        const wait = outcome.afterSeconds * 2 ** retries * (1 + Math.random() / 4);
        const again = { kind, orderId, retry: { token, count: retries + 1 } };
        await enqueue(deps.db, deliverPush, again, wait);
      } else if (outcome.kind !== 'sent') {
        deps.log.warn({ platform, reason: outcome.reason }, 'push not delivered');
      }
    });
    await Promise.all(deliveries);
  },
};

/** Tells the order's account, if the transaction commits. */
export const queuePush = (trx: Transaction, orderId: string, kind: PushKind): Promise<void> =>
  enqueue(trx, deliverPush, { kind, orderId });
