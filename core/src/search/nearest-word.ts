import { MAX_CHECKED_LENGTH, spellingDistance } from './spelling-distance';
import { stem } from './stem';

interface Candidate {
  text: string;
  stem: string;
  tests: readonly unknown[];
}

const MIN_COMPARED_STEM = 5;
const OTHER_ENDING = 0.25;
const OTHER_INITIAL = 0.25;

/** One bit for each letter among the first `length`. */
export function lettersOf(text: string, length = text.length): number {
  let letters = 0;
  for (let at = Math.min(length, text.length) - 1; at >= 0; at--) {
    letters |= 1 << (text.charCodeAt(at) & 31);
  }
  return letters;
}

/** Counts no further than three. */
export function countBits(bits: number): number {
  const butOne = bits & (bits - 1);
  return butOne & (butOne - 1) ? 3 : butOne ? 2 : bits ? 1 : 0;
}

/** Nothing for abbreviations: one letter is all that tells АЛТ from АСТ. */
function allowedSlips({ length }: string): number {
  if (length < 4 || length > MAX_CHECKED_LENGTH) return 0;
  if (length < 5) return 0.5;
  if (length < 8) return 1;
  if (length < 10) return 1.5;
  return length < 13 ? 2 : 3;
}

/** Of equally near words, the one closest in length wins, and then the commonest. */
export function nearestWord(
  typed: string,
  withLettersOf: (text: string, mayLack: number) => Candidate[],
): string | undefined {
  const limit = allowedSlips(typed);
  if (limit === 0) return undefined;
  const typedStem = stem(typed);
  const start = typedStem.length >= MIN_COMPARED_STEM ? typedStem : typed;
  const allowed = lettersOf(typed);
  const strangeLetters = Math.min(2, limit * 2);
  const alphabet = typed.charCodeAt(0) >> 8;

  function nearestOf(words: Candidate[]): string | undefined {
    let best: { text: string; cost: number } | undefined;
    for (const { text, stem, tests } of words) {
      // These cheap checks spare most words the costly one.
      if (text.charCodeAt(0) >> 8 !== alphabet || text.length < start.length - 2 * limit) continue;
      if (countBits(lettersOf(text, start.length) & ~allowed) > strangeLetters) continue;

      const distance = Math.min(
        spellingDistance(typed, text, limit),
        start === typed ? Infinity : spellingDistance(start, stem, limit) + OTHER_ENDING,
      );
      const slips = distance + (text[0] === typed[0] ? 0 : OTHER_INITIAL);
      const cost = slips + Math.abs(text.length - typed.length) / 50 + 0.2 / (2 + tests.length);
      if (slips <= limit && (!best || cost < best.cost)) best = { text, cost };
    }
    return best?.text;
  }

  // People seldom miss the first letter.
  const words = withLettersOf(start, strangeLetters);
  return nearestOf(words.filter(({ text }) => text[0] === typed[0])) ?? nearestOf(words);
}
