import { JWT } from 'google-auth-library';
import { z } from 'zod';
import type { PushOutcome, PushSender } from '../infra/senders';
import type { ServiceAccount } from './production-settings';

const TIMEOUT_MS = 10_000;

const failure = z.object({
  error: z.object({
    details: z.array(z.object({ '@type': z.string(), errorCode: z.string().optional() })),
  }),
});

async function judge(response: Response): Promise<PushOutcome> {
  const answer: unknown = await response.json().catch(() => null);
  if (response.ok) return { kind: 'sent' };

  const details = failure.safeParse(answer).data?.error.details ?? [];
  const reason = details.find(({ errorCode }) => errorCode)?.errorCode ?? `HTTP ${response.status}`;
  // INVALID_ARGUMENT blames the token only if no field of the request is named beside it.
  const requestAtFault = details.some((detail) => detail['@type'].endsWith('.BadRequest'));
  if (reason === 'UNREGISTERED' || (reason === 'INVALID_ARGUMENT' && !requestAtFault)) {
    return { kind: 'unregistered' };
  }
  if (response.status !== 429 && response.status < 500) return { kind: 'refused', reason };
  const asked = Number(response.headers.get('retry-after')) || (response.status === 429 ? 60 : 0);
  return { kind: 'retry', reason, afterSeconds: Math.max(10, asked) };
}

/** Google's library fixes its token address, so a proxy or a test replaces `fetch` instead. */
export function fcmSender(account: ServiceAccount, { fetch = globalThis.fetch } = {}): PushSender {
  const credentials = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
    transporterOptions: { fetchImplementation: fetch, timeout: TIMEOUT_MS },
  });
  const url = `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`;
  return {
    async send({ to, title, body, data }) {
      const { token } = await credentials.getAccessToken();
      const message = {
        token: to,
        notification: { title, body },
        data,
        android: { priority: 'high' },
      };
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      return judge(response);
    },
  };
}
