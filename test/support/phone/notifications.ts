import { useSyncExternalStore } from 'react';
import { device, emit, listen } from './device';

// The part of expo-notifications that the app uses.

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async () => null;
export const dismissAllNotificationsAsync = async () => undefined;

export async function getPermissionsAsync() {
  const status = device.push.permission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function requestPermissionsAsync() {
  if (device.push.permission === 'undetermined') device.push.permission = device.push.answer;
  return getPermissionsAsync();
}

export const getDevicePushTokenAsync = async () => ({ data: device.push.token });

export async function unregisterForNotificationsAsync() {
  device.push.token += '-renewed';
}

export const addPushTokenListener = (handle) => listen('push-token', handle);
export const addNotificationReceivedListener = (handle) => listen('push', handle);

const subscribeToTaps = (handle) => listen('push-tap', handle).remove;
export const useLastNotificationResponse = () =>
  useSyncExternalStore(subscribeToTaps, () => device.push.tapped);

export function clearLastNotificationResponse() {
  device.push.tapped = null;
  emit('push-tap');
}
