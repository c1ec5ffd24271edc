// `import()` needs the loader that this installs.
import 'expo';
import type { Monitor } from './monitor';

/** Sentry's SDK is nearly as large as the rest of the app, so it loads apart, and only with a DSN. */
export function loadMonitor(dsn: string | undefined): Monitor {
  const loading = dsn
    ? import('./sentry-monitor')
        .then(({ sentryMonitor }) => sentryMonitor(dsn))
        .catch(() => undefined)
    : undefined;
  return {
    setUser: (id) => void loading?.then((monitor) => monitor?.setUser(id)),
    reportCrash: (error) => void loading?.then((monitor) => monitor?.reportCrash(error)),
    reportFailedCall: (...call) =>
      void loading?.then((monitor) => monitor?.reportFailedCall(...call)),
  };
}
