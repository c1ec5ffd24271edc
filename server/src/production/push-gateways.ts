import type { Platform, PushSender } from '../infra/senders';
import type { ProductionSettings } from './production-settings';

/** Sends each push through its platform's gateway. A gateway that is off is not even loaded. */
export async function pushGateways(settings: ProductionSettings): Promise<PushSender> {
  const { APNS_KEY_FILE: key, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId } = settings;
  const { APNS_TOPIC: topic, APNS_URL: url, FCM_SERVICE_ACCOUNT_FILE: account } = settings;
  const gateways: Partial<Record<Platform, PushSender>> = {};
  if (key && keyId && teamId && topic) {
    const { apnsSender } = await import('./apns');
    gateways.ios = apnsSender({ url, topic, token: { key, keyId, teamId } });
  }
  if (account) gateways.android = (await import('./fcm')).fcmSender(account);
  return {
    send: async (message, platform) =>
      gateways[platform]?.send(message, platform) ?? { kind: 'refused', reason: 'gateway is off' },
  };
}
