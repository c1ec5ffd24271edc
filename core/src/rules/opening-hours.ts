import { DateTime } from 'luxon';
import type { Office } from '../api/offices';

type Schedule = Pick<Office, 'hours' | 'closedDates'>;

export type OpeningStatus =
  /** `until` is null if it stays open for the next 24 hours. */
  | { open: true; until: string | null }
  /** `next` is null if it does not open within `DAYS_AHEAD`. */
  | { open: false; next: { date: string; time: string; inDays: number } | null };

const DAYS_AHEAD = 31;
const DAY = 24 * 60;

// Times here are minutes of the office's wall clock since 1970, so no zone enters the arithmetic.
const asText = (minute: number): string => new Date(minute * 60_000).toISOString();
const dateOf = (minute: number): string => asText(minute).slice(0, 10);
const timeOf = (minute: number): string => asText(minute).slice(11, 16);
const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The spans that begin on a day. A night shift belongs to the day that it begins on. */
function spansFrom({ hours, closedDates }: Schedule, midnight: number): [number, number][] {
  if (closedDates.length > 0 && closedDates.includes(dateOf(midnight))) return [];
  const weekday = new Date(midnight * 60_000).getUTCDay();
  return hours
    .filter(({ day }) => day === weekday)
    .map(({ open, close }): [number, number] => [
      midnight + minutesOf(open),
      midnight + minutesOf(close) + (close <= open ? DAY : 0),
    ])
    .sort(([a], [b]) => a - b);
}

export const isOpenOn = (schedule: Schedule, date: string): boolean =>
  spansFrom(schedule, Date.parse(`${date}T00:00:00Z`) / 60_000).length > 0;

function statusAt(schedule: Schedule, now: number): OpeningStatus {
  const today = now - (now % DAY);
  let closes: number | undefined;
  for (let inDays = -1; inDays <= (closes ? 1 : DAYS_AHEAD); inDays++) {
    for (const [from, to] of spansFrom(schedule, today + inDays * DAY)) {
      if (to <= now) continue;
      if (from <= (closes ?? now)) closes = Math.max(to, closes ?? to);
      else if (!closes)
        return { open: false, next: { date: dateOf(from), time: timeOf(from), inDays } };
    }
  }
  if (!closes) return { open: false, next: null };
  return { open: true, until: closes - now > DAY ? null : timeOf(closes) };
}

/** Judges any number of offices at one instant, each by its own clock. */
export function openingStatusAt(
  instant: Date,
): (office: Schedule & Pick<Office, 'timezone'>) => OpeningStatus {
  const clocks = new Map<string, number>();
  return (office) => {
    let now = clocks.get(office.timezone);
    if (now === undefined) {
      const { offset } = DateTime.fromJSDate(instant, { zone: office.timezone });
      now = Math.floor(instant.getTime() / 60_000) + offset;
      clocks.set(office.timezone, now);
    }
    return statusAt(office, now);
  };
}
