import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tells the queries when our server can be reached and when the app is in front. */
export function watchConnection(server: string): () => void {
  NetInfo.configure({
    // By default a phone would probe a third party, which says nothing of our server.
    useNativeReachability: false,
    reachabilityUrl: `${server}/health`,
    reachabilityRequestTimeout: 10_000,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  const stopProbing = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopProbing();
    appState.remove();
  };
}

export const noteAnswer = (): void => onlineManager.setOnline(true);

/** One lost request proves little, so the probe decides, at once instead of within a minute. */
export function noteSilence(): void {
  if (onlineManager.isOnline()) void NetInfo.refresh();
}

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

/** False while the device has no network or our server does not answer. */
export const useOnline = (): boolean =>
  useSyncExternalStore(subscribe, () => onlineManager.isOnline());
