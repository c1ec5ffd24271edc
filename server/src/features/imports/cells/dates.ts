import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { refuse, withPlainDashes, type Cell } from './cell';

const FORMATS = {
  ru: ['yyyy-M-d', 'yyyy.M.d', 'yyyy/M/d', 'yyyyMMdd', 'd.M.yyyy', 'd MMMM yyyy'],
  en: ['d/M/yyyy', 'M/d/yyyy', 'd-M-yyyy', 'M-d-yyyy'].concat(
    ['MMM', 'MMMM'].flatMap((month) => [`d ${month} yyyy`, `d-${month}-yyyy`, `${month} d, yyyy`]),
  ),
};
const MIDNIGHT_OR_YEAR_SIGN = /[ T]0?0:00(:00(\.0+)?)?$| ?г(\.|ода)?$/;
const FIRST_YEAR = 1900;

function readDate(cell: string): string {
  const plain = withPlainDashes(cell).replace(/\s+/g, ' ').replace(MIDNIGHT_OR_YEAR_SIGN, '');
  if (/^\d\d?[./-]\w{1,3}[./-]\d\d$/.test(plain)) {
    refuse(cell, 'is ambiguous: write the year in four digits, as in 13.01.2027');
  }
  const readings = new Set(
    Object.entries(FORMATS)
      .flatMap(([locale, formats]) =>
        formats.map((format) => DateTime.fromFormat(plain, format, { locale, zone: 'utc' })),
      )
      .filter(({ isValid, year }) => isValid && year >= FIRST_YEAR)
      .map((reading) => reading.toISODate()),
  );
  const [first, second] = readings;
  if (second) refuse(cell, `is ambiguous: it may be ${first} or ${second}; write one of those`);
  return first ?? refuse(cell, 'is not a date; write it as 13.01.2027 or 2027-01-13');
}

// A price list repeats a few dates millions of times.
const dates = new LRUCache<string, string>({ max: 10_000, memoMethod: readDate });

export const date: Cell<string> = {
  holds: 'date',
  read: (cell) => dates.get(cell) ?? dates.memo(cell),
  write: (value) => value,
};
