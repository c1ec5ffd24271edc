import type { Result } from '@lab/core/api/results';

export type FlagPlace = 'none' | 'beside' | 'beneath';

/** Of the table's width. */
export const FLAG_PERCENT = 47;
/** In points, at the usual size of text. */
const WIDTHS = { dateAndGaps: 96, digit: 10, flag: 120, mark: 260 };

/** The same for a whole table: rows that wrapped one by one would leave their headings. */
export function flagPlace(results: Result[], width: number, textScale: number): FlagPlace {
  const hasMarks = results.some(({ marks }) => marks.length > 0);
  if (!hasMarks && results.every(({ flag }) => flag === 'none')) return 'none';
  const room = width / textScale;
  const forFlags = (room * FLAG_PERCENT) / 100;
  const digits = Math.max(...results.map(({ display }) => display.length));
  const fits =
    WIDTHS[hasMarks ? 'mark' : 'flag'] <= forFlags &&
    WIDTHS.dateAndGaps + digits * WIDTHS.digit <= room - forFlags;
  return fits ? 'beside' : 'beneath';
}
