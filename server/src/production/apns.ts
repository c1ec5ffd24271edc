import { Notification, Provider, type ProviderOptions } from '@parse/node-apn';
import type { PushOutcome, PushSender } from '../infra/senders';

interface ApnsOptions extends Pick<ProviderOptions, 'token' | 'ca'> {
  url: string;
  /** The app's bundle identifier. */
  topic: string;
}

function judge(status: number, reason: string): PushOutcome {
  // A wrong environment or topic gives BadDeviceToken for good tokens too, so only 410 deletes one.
  if (status === 410) return { kind: 'unregistered' };
  if (status >= 500) return { kind: 'retry', reason, afterSeconds: 15 * 60 };
  if (status === 429) return { kind: 'retry', reason, afterSeconds: 60 };
  if (!status || reason === 'ExpiredProviderToken') {
    return { kind: 'retry', reason, afterSeconds: 10 };
  }
  return { kind: 'refused', reason };
}

export function apnsSender({
  url,
  topic,
  ...options
}: ApnsOptions): PushSender & Pick<Provider, 'shutdown'> {
  const { hostname, port } = new URL(url);
  const provider = new Provider({
    address: hostname,
    port: Number(port || 443),
    requestTimeout: 10_000,
    // Its own retries follow each other within milliseconds; ours wait as Apple asks.
    connectionRetryLimit: 0,
    ...options,
  });
  return {
    async send({ to, title, body, data }) {
      const notification = new Notification();
      notification.topic = topic;
      notification.pushType = 'alert';
      // expo-notifications reads a push's data from the top-level `body` alone.
      notification.rawPayload = { aps: { alert: { title, body }, sound: 'default' }, body: data };
      // The provider puts the token into the request's path as it is.
      const [failure] = (await provider.send(notification, encodeURIComponent(to))).failed;
      if (!failure) return { kind: 'sent' };
      const status = Number(failure.status);
      const reason = status ? (failure.response?.reason ?? failure.error?.message) : undefined;
      return judge(status, reason ?? 'no answer');
    },
    shutdown: () => provider.shutdown(),
  };
}
