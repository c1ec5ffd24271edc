import * as Sentry from '@sentry/react-native';
import { allowedEvent } from './allowed-event';
import type { Monitor } from './monitor';

export function sentryMonitor(dsn: string): Monitor {
  Sentry.init({
    dsn,
    // The native SDKs send events of their own, which never pass through `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: allowedEvent,
  });
  return {
    setUser: (id) => Sentry.setUser(id ? { id } : null),
    reportCrash: (error) => void Sentry.captureException(error),
    reportFailedCall: ({ method, path }, status) =>
      void Sentry.captureEvent({ level: 'error', tags: { call: `${method} ${path} ${status}` } }),
  };
}
