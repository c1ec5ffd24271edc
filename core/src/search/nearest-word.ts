import { MAX_CHECKED_LENGTH, spellingDistance } from './spelling-distance';
import { stem } from './stem';

interface Candidate {
  text: string;
  stem: string;
  letters: number;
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

function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest; rest &= rest - 1) count++;
  return count;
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
export function nearestWord(typed: string, words: readonly Candidate[]): string | undefined {
  const limit = allowedSlips(typed);
  if (limit === 0) return undefined;
  const typedStem = stem(typed);
  const start = typedStem.length >= MIN_COMPARED_STEM ? typedStem : typed;
  const [needed, allowed] = [lettersOf(start), lettersOf(typed)];
  const strangeLetters = Math.min(2, limit * 2);
  const alphabet = typed.charCodeAt(0) >> 8;

  let best: { text: string; cost: number } | undefined;
  for (const word of words) {
    // These three cheap checks spare nearly every word the costly one.
    if (countBits(needed & ~word.letters) > strangeLetters) continue;
    const { text } = word;
    if (text.charCodeAt(0) >> 8 !== alphabet || text.length < start.length - 2 * limit) continue;
    if (countBits(lettersOf(text, start.length) & ~allowed) > strangeLetters) continue;

    const distance = Math.min(
      spellingDistance(typed, text, limit),
      start === typed ? Infinity : spellingDistance(start, word.stem, limit) + OTHER_ENDING,
    );
    const slips = distance + (text[0] === typed[0] ? 0 : OTHER_INITIAL);
    const cost = slips + Math.abs(text.length - typed.length) / 50 + 0.2 / (2 + word.tests.length);
    if (slips <= limit && (!best || cost < best.cost)) best = { text, cost };
  }
  return best?.text;
}
