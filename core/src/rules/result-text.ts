import type { Locale } from '../api/fields';
import type { Result } from '../api/results';
import { formatDecimal } from './format';
import { inLanguage } from './language';

/**
 * A value for its reader. The expected answer is translated as it is beside the value, where it
 * would otherwise look like a different one. Any other text stays as the lab wrote it.
 */
export function resultText(
  locale: Locale,
  {
    display,
    expectedText,
    expectedTextEn,
  }: Pick<Result, 'display' | 'expectedText' | 'expectedTextEn'>,
): string {
  return display.toLowerCase() === expectedText?.toLowerCase()
    ? inLanguage(locale, display, expectedTextEn)
    : formatDecimal(locale, display);
}
