const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** In milliseconds. */
export const LIFETIME = {
  code: 5 * MINUTE,
  lock: MINUTE,
  operatorSession: 12 * HOUR,
  idlePatientSession: 365 * DAY,
  /** After this long unused, a carrier may have given the number to someone else. */
  trustInNumber: 90 * DAY,
};

export const shifted = (instant: Date, milliseconds: number): Date =>
  new Date(instant.getTime() + milliseconds);

export const secondsUntil = (instant: Date, now: Date): number =>
  Math.ceil((instant.getTime() - now.getTime()) / 1000);
