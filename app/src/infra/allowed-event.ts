import type { ErrorEvent, Exception } from '@sentry/react-native';

/** An error's message may quote the data that caused it, so only its type and place are kept. */
const allowedException = ({ type, mechanism, stacktrace }: Exception): Exception => ({
  type,
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: {
    frames: stacktrace?.frames?.map((frame) => ({
      filename: frame.filename?.replace(/[?#].*/, ''),
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    })),
  },
});

/** Builds the event anew from the fields that may leave the device. */
export function allowedEvent(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, environment, user, tags, exception } =
    event;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    // Otherwise Sentry adds the sender's address to a JavaScript event.
    sdk: { settings: { infer_ip: 'never' } },
    user: user?.id ? { id: user.id } : undefined,
    message: typeof tags?.call === 'string' ? tags.call : undefined,
    exception: exception && { values: exception.values?.map(allowedException) },
  };
}
