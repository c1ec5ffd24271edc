import { DateTime } from 'luxon';

/** The calendar date, as YYYY-MM-DD, that a city's clocks show at an instant. */
export function dateIn(timezone: string, instant: Date | string): string {
  const date = DateTime.fromJSDate(new Date(instant), { zone: timezone }).toISODate();
  if (date === null) throw new RangeError('Not a valid instant or time zone');
  return date;
}

export function addDays(date: string, days: number): string {
  const later = DateTime.fromISO(date, { zone: 'utc' }).plus({ days }).toISODate();
  if (later === null) throw new RangeError('Not a calendar date');
  return later;
}
