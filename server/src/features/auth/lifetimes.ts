import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lab/core/rules/durations';

/** In milliseconds. */
export const LIFETIME = {
  code: 5 * MINUTE_MS,
  lock: MINUTE_MS,
  operatorSession: 12 * HOUR_MS,
  idlePatientSession: 365 * DAY_MS,
  /** After this long unused, a carrier may have given the number to someone else. */
  trustInNumber: 90 * DAY_MS,
};
