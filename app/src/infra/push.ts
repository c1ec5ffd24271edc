import { registerDevice } from '@lab/core/api/account';
import { recordId } from '@lab/core/api/fields';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { getFixedT } from 'i18next';
import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { confirm } from '../ui/confirm';
import { accountState } from './account-state';
import { useApi } from './services';
import { session } from './session';

const t = getFixedT(null, 'account');
const offer = accountState('push-offer', { made: false });

// Expo Go can receive no push from our server.
const supported = !isRunningInExpoGo();

// Read again whenever the app returns, perhaps from the system's settings.
const permissionQuery = queryOptions({
  queryKey: ['push-permission'],
  queryFn: () => Notifications.getPermissionsAsync(),
  enabled: supported,
});

const tokenQuery = queryOptions({
  queryKey: ['push-token'],
  queryFn: async () => {
    await createChannel();
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },
  staleTime: 'static',
});

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent one.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android asks for no permission until a channel exists. app.config.ts makes this one the default. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('results', {
    name: t('push.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function askSystem(): Promise<void> {
  await createChannel();
  session.cache.client.setQueryData(
    permissionQuery.queryKey,
    await Notifications.requestPermissionsAsync(),
  );
}

/** Call after an order is placed, when the reason for pushes is plain. It asks only once. */
export async function offerPush(): Promise<void> {
  if (!supported || offer.made) return;
  offer.made = true;
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return;
  const wanted = await confirm({
    title: t('push.offerTitle'),
    message: t('push.offerMessage'),
    action: t('push.offerAction'),
    cancel: t('push.offerCancel'),
    onAnyScreen: true,
  });
  if (wanted) await askSystem();
}

/** Undefined where this device can't get pushes. */
export function usePushPermission(): { granted: boolean; change: () => Promise<void> } | undefined {
  const { data } = useQuery(permissionQuery);
  if (!data) return undefined;
  const { granted, canAskAgain } = data;
  return {
    granted,
    change: () => (!granted && canAskAgain ? askSystem() : Linking.openSettings()),
  };
}

/** As queries, a failed step is tried again when the network or the app comes back. */
function useDeviceRegistration(): void {
  const api = useApi();
  const queries = useQueryClient();
  const granted = usePushPermission()?.granted ?? false;
  const { data: token = '' } = useQuery({ ...tokenQuery, enabled: granted });
  useQuery({
    queryKey: ['push-registration', token],
    queryFn: async () => {
      await api.call(registerDevice, {
        body: { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' },
      });
      return token;
    },
    enabled: token !== '',
    staleTime: 'static',
  });

  useEffect(() => {
    if (!granted) return;
    const changes = Notifications.addPushTokenListener(({ data }) =>
      queries.setQueryData(tokenQuery.queryKey, String(data)),
    );
    return () => {
      changes.remove();
      if (session.account) return;
      // The server may not hear of the sign-out for a while.
      void Promise.allSettled([
        Notifications.unregisterForNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    };
  }, [granted, queries]);
}

/** Registers this device, refreshes the screens when a push arrives, and opens a tapped one's report. */
export function usePush(): void {
  const queries = useQueryClient();
  const tapped = Notifications.useLastNotificationResponse();
  useDeviceRegistration();

  useEffect(() => {
    const arrivals = Notifications.addNotificationReceivedListener(
      () => void queries.invalidateQueries(),
    );
    return () => arrivals.remove();
  }, [queries]);

  useEffect(() => {
    const { data: orderId } = recordId.safeParse(
      tapped?.notification.request.content.data?.orderId,
    );
    if (!orderId) return;
    Notifications.clearLastNotificationResponse();
    void queries.invalidateQueries();
    router.push(`/report/${orderId}?from=push`);
  }, [tapped, queries]);
}
