import type { Locale } from '@lab/core/api/fields';
import type { Range, Reading, Result } from '@lab/core/api/results';
import type { shownFlag } from '@lab/core/rules/flag';
import { rangeText } from '@lab/core/rules/range-text';
import { resultText } from '@lab/core/rules/result-text';
import { getFixedT } from 'i18next';
import { useLocale } from '../../i18n/language';
import { formats } from '../../i18n/use-format';

interface ReadingText {
  unit: (of: Pick<Reading, 'unit' | 'unitEn'>) => string;
  value: (of: Reading) => string;
  /** The value with its unit. */
  amount: (of: Result) => string;
  /** "Range 3.0–5.0" with any condition, or that there is none. */
  range: (of: Range | null) => string;
  /** What a result is read against: its range, the expected answer, or the conditional ranges. */
  reference: (of: Result) => string;
  flag: (flag: Exclude<ReturnType<typeof shownFlag>, 'none'>) => string;
  mark: (mark: Exclude<Reading['marks'][number], 'abnormal'>) => string;
}

function createReadingText(locale: Locale): ReadingText {
  const t = getFixedT(locale, 'results');
  const format = formats[locale];
  const unit: ReadingText['unit'] = (of) => format.pick(of.unit, of.unitEn);
  const value = (of: Reading): string => resultText(locale, of);

  function range(of: Range | null): string {
    if (!of) return t('range.none');
    const condition = format.pick(of.condition, of.conditionEn);
    const words = { range: rangeText(locale, of), condition };
    return t(condition ? 'range.conditional' : 'range.plain', words);
  }

  return {
    unit,
    value,
    range,
    flag: (flag) => t(`flags.${flag}`),
    mark: (mark) => t(`marks.${mark}`),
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

const texts = { ru: createReadingText('ru'), en: createReadingText('en') };

export const useReadingText = (): ReadingText => texts[useLocale()];
