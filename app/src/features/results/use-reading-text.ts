import type { Range, Reading, Result } from '@lab/core/api/results';
import { rangeText } from '@lab/core/rules/range-text';
import { resultText } from '@lab/core/rules/result-text';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';

interface ReadingText {
  unit: (of: Pick<Reading, 'unit' | 'unitEn'>) => string;
  value: (of: Result) => string;
  /** The value with its unit. */
  amount: (of: Result) => string;
  /** "Range 3.0–5.0" with any condition, or that there is none. */
  range: (of: Range | null) => string;
  /** What a result is read against: its range, the expected answer, or the conditional ranges. */
  reference: (of: Result) => string;
}

export function useReadingText(): ReadingText {
  const { t } = useTranslation('results');
  const format = useFormat();
  const unit: ReadingText['unit'] = (of) => format.pick(of.unit, of.unitEn);
  const value = (of: Result): string => resultText(format.locale, of);

  function range(of: Range | null): string {
    if (!of) return t('range.none');
    const condition = format.pick(of.condition, of.conditionEn);
    const words = { range: rangeText(format.locale, of), condition };
    return t(condition ? 'range.conditional' : 'range.plain', words);
  }

  return {
    unit,
    value,
    range,
    amount: (of) => `${value(of)} ${unit(of)}`.trim(),
    reference(of) {
      if (of.range) return range(of.range);
      const answer = format.pick(of.expectedText, of.expectedTextEn);
      if (answer) return t('range.expected', { answer });
      if (of.conditionalRanges.length === 0) return range(null);
      return [t('range.depends'), ...of.conditionalRanges.map(range)].join('\n');
    },
  };
}
