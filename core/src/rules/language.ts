import type { Locale } from '../api/fields';

/** A lab's text in the reader's language: its English twin is optional. */
export function inLanguage<Text extends string | readonly unknown[] | null>(
  locale: Locale,
  original: Text,
  english: Text | null | undefined,
): Text {
  return locale === 'en' && english?.length ? english : original;
}
