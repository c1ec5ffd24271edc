import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const PROBE_TIMEOUT_MS = 10_000;
const PROBE_EVERY_MS = { online: 60_000, offline: 5_000 };

let server: string | undefined;
/** The probe whose answer still counts. */
let underWay: AbortController | undefined;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

function conclude(online: boolean): void {
  underWay = undefined;
  clearTimeout(nextProbe);
  if (server) nextProbe = setTimeout(probe, PROBE_EVERY_MS[online ? 'online' : 'offline']);
  onlineManager.setOnline(online);
}

function probe(): void {
  if (!server) return;
  const attempt = (underWay = new AbortController());
  const deadline = setTimeout(() => attempt.abort(), PROBE_TIMEOUT_MS);
  void fetch(`${server}/health`, { method: 'HEAD', signal: attempt.signal })
    .catch(() => undefined)
    .then((response) => {
      clearTimeout(deadline);
      if (underWay === attempt) conclude(response?.status === 200);
    });
}

/** Tells the queries when our server can be reached and when the app is in front. */
export function watchConnection(url: string): () => void {
  server = url;
  // NetInfo's own probe won't do: on Android, whether Google answers overrides its outcome.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopListening = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? conclude(false) : probe(),
  );
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') probe();
    focusManager.setFocused(state === 'active');
  });
  return () => {
    server = undefined;
    stopListening();
    appState.remove();
  };
}

/** An answer may have come just before the network went, so only a probe ends being offline. */
export const noteAnswer = (): void => (onlineManager.isOnline() ? conclude(true) : probe());

/** One lost request proves little, so a probe decides. */
export function noteSilence(): void {
  if (onlineManager.isOnline() && !underWay) probe();
}

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

/** False while the device has no network or our server does not answer. */
export const useOnline = (): boolean =>
  useSyncExternalStore(subscribe, () => onlineManager.isOnline());
