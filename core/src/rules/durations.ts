export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_A_YEAR = 365.25;

export const shifted = (instant: Date, milliseconds: number): Date =>
  new Date(instant.getTime() + milliseconds);

export const secondsUntil = (instant: Date, now: Date): number =>
  Math.ceil((instant.getTime() - now.getTime()) / 1000);
