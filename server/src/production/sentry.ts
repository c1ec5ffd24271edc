import * as Sentry from '@sentry/node';
import { safeError } from '../infra/safe-error';

interface Monitoring {
  capture: (error: unknown, userId?: string) => void;
  flush: () => Promise<unknown>;
}

/** An event holds the error's type, code and stack, and the user's id. Nothing else leaves. */
export function startSentry(dsn: string): Monitoring {
  Sentry.init({
    dsn,
    defaultIntegrations: false,
    sendClientReports: false,
    skipOpenTelemetrySetup: true,
    registerEsmLoaderHooks: false,
    beforeSend: ({ event_id, timestamp, platform, level, environment, exception, user }) => ({
      type: undefined,
      event_id,
      timestamp,
      platform,
      level,
      environment,
      exception,
      user: user?.id ? { id: user.id } : undefined,
    }),
  });
  return {
    capture(error, userId) {
      const { type, code, frames } = safeError(error);
      const stack = frames.map((frame) => `    at ${frame}`).join('\n');
      const stacktrace = { frames: Sentry.defaultStackParser(stack) };
      Sentry.captureEvent({
        level: 'error',
        exception: { values: [{ type, value: code, stacktrace }] },
        user: { id: userId },
      });
    },
    flush: () => Sentry.flush(2000),
  };
}
