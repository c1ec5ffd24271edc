import { DateTime, FixedOffsetZone } from 'luxon';

const STAMP =
  /^(\d{4})(\d\d)(\d\d)(?:(\d\d)(?:(\d\d)(?:(\d\d)(?:\.\d{1,6})?)?)?)?(?:([+-][01]\d):?([0-5]\d))?$/;

/** A time stamp that holds at least a day. `timezone` applies unless it has an offset. */
export function readTime(stamp: string, timezone: string): DateTime<true> | undefined {
  const found = STAMP.exec(stamp);
  if (!found) return undefined;
  const [year, month, day, hour, minute, second] = found.slice(1, 7).map((n) => Number(n ?? 0));
  const zone = found[7] ? FixedOffsetZone.parseSpecifier(`UTC${found[7]}:${found[8]}`) : timezone;
  const time = DateTime.fromObject({ year, month, day, hour, minute, second }, { zone });
  return time.isValid ? time : undefined;
}

/** Good only for comparing one sender's stamps, since their zone may be unknown. */
export const stampMs = (stamp: string): number | null => readTime(stamp, 'utc')?.toMillis() ?? null;
