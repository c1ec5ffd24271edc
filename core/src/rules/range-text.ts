import type { Locale } from '../api/fields';
import type { Bounds } from './flag';
import { formatDecimal } from './format';

/** "3,0–5,2", "≤ 5" or "≥ 60". A range that the lab's system wrote stays as written. */
export function rangeText(locale: Locale, range: Bounds & { text?: string | null }): string {
  if (range.text) return range.text;
  const [low, high] = [range.low, range.high].map((end) => end && formatDecimal(locale, end));
  // A dash beside a minus would be misread.
  if (low && high) return low.startsWith('-') ? `${low} … ${high}` : `${low}–${high}`;
  if (high) return `≤\u00a0${high}`;
  return low ? `≥\u00a0${low}` : '';
}
