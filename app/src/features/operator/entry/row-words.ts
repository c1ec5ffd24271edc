import type { Range } from '@lab/core/api/results';
import type { SheetRow } from '@lab/core/api/results-entry';
import { rangeText } from '@lab/core/rules/range-text';
import { resultText } from '@lab/core/rules/result-text';
import { useFormat } from '../../../i18n/use-format';

/** A number or a text answer of this row, in the reader's language. */
export function useValueWords(row: SheetRow): (display: string) => string {
  const format = useFormat();
  return (display) => {
    const published = [row.current, row.previous].find((each) => each?.display === display);
    const twin = row.answersEn[row.answers.indexOf(display)] ?? published?.displayEn;
    return resultText(format.locale, { display, displayEn: twin ?? null });
  };
}

/** "3,0–5,2", with what the range assumes. */
export function useRangeWords(): (range: Range) => string {
  const format = useFormat();
  return (range) =>
    [rangeText(format.locale, range), format.pick(range.condition, range.conditionEn)]
      .filter(Boolean)
      .join(' · ');
}
