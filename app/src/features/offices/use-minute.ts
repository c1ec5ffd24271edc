import { MINUTE_MS } from '@lab/core/rules/durations';
import { useMemo, useSyncExternalStore } from 'react';

function subscribe(check: () => void): () => void {
  // Timers stop while a phone sleeps, so one set for the next minute would be late on waking.
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** The start of the current minute. The component redraws when the next one begins. */
export function useMinute(): Date {
  const minute = useSyncExternalStore(subscribe, () => Math.floor(Date.now() / MINUTE_MS));
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
