import { Children, type ReactNode } from 'react';
import { Dimensions, type TextProps } from 'react-native';
import { withSoftHyphens } from './soft-hyphens';

/** Margins and a button beside a row's text, and the width of a wide letter, in points. */
const AROUND_TEXT = 140;
const LETTER = 11;
const LONGEST_WORD = 22;

/** Lets a word that may not fit its line break between syllables. iOS would cut it anywhere. */
export function hyphenated(children: ReactNode): TextProps | undefined {
  const { width, fontScale } = Dimensions.get('window');
  const lettersInLine = Math.floor((width - AROUND_TEXT) / (LETTER * fontScale));
  if (lettersInLine >= LONGEST_WORD) return undefined;
  const parts = Children.toArray(children);
  const marked = parts.map((part) =>
    typeof part === 'string' ? withSoftHyphens(part, lettersInLine) : part,
  );
  if (marked.every((part, at) => part === parts[at])) return undefined;
  // Without a frequency, Android ignores the marks.
  return { children: marked, android_hyphenationFrequency: 'normal' };
}
