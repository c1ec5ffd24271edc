// Both arguments are calendar dates, YYYY-MM-DD, so no time zone can shift a birthday.
import { DateTime } from 'luxon';
import { DAY_MS } from './durations';

function ageInMonths(birthDate: string, onDate: string): number {
  const month = (date: string): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  const dayReached = onDate.slice(8) >= birthDate.slice(8);
  return month(onDate) - month(birthDate) - (dayReached ? 0 : 1);
}

/** Whole years. In a year with no 29 February, that birthday falls on 1 March. */
export const ageInYears = (birthDate: string, onDate: string): number =>
  Math.floor(ageInMonths(birthDate, onDate) / 12);

export function ageInDays(birthDate: string, onDate: string): number {
  const midnight = (date: string): number => DateTime.fromISO(date, { zone: 'utc' }).toMillis();
  return (midnight(onDate) - midnight(birthDate)) / DAY_MS;
}

/** An age as people say it: a baby's in days or months. */
export function spokenAge(
  birthDate: string,
  onDate: string,
): { count: number; unit: 'year' | 'month' | 'day' } {
  const months = ageInMonths(birthDate, onDate);
  if (months >= 12) return { count: ageInYears(birthDate, onDate), unit: 'year' };
  if (months >= 1) return { count: months, unit: 'month' };
  return { count: Math.max(0, ageInDays(birthDate, onDate)), unit: 'day' };
}
