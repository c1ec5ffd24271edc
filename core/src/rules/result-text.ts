import type { Locale } from '../api/fields';
import type { Reading } from '../api/results';
import { formatDecimal } from './format';
import { inLanguage } from './language';

/** A value for its reader. A text with no English twin stays as the lab wrote it. */
export const resultText = (
  locale: Locale,
  { display, displayEn }: Pick<Reading, 'display' | 'displayEn'>,
): string => formatDecimal(locale, inLanguage(locale, display, displayEn));
