import { FILLERS, LETTERED_NOUNS, PREPOSITIONS, USUAL_VARIANTS } from './dictionary/minor-words';
import { stem } from './stem';
import { wordsOf, type Word } from './words';

/** A word to look for. */
export interface Term {
  text: string;
  stem: string;
  /** Its share in a match, 1 for a word that names something. */
  weight: number;
  required: boolean;
  isPreposition: boolean;
  /** Must come right after the term before it, as the 4 of «Т4» does. */
  glued: boolean;
  /** Where in a longer word it may stand. */
  part: 'whole' | 'start' | 'anywhere';
}

/** A term is one bit of a 32-bit mask. */
export const MAX_TERMS = 30;

const MIN_INNER_PART = 5;

/** How much a word tells one test from another. */
export function weightOf(wordStem: string): number {
  if (FILLERS.has(wordStem)) return 0.06;
  return USUAL_VARIANTS.has(wordStem) ? 0.15 : 1;
}

const takesLetter = (word: Word | undefined): boolean =>
  word !== undefined && LETTERED_NOUNS.has(stem(word.text));

/** «В» is a preposition in «в моче», and a name in «гепатит В», «В12» and «В-клетки». */
export function isPreposition(text: string, words: Word[], at: number): boolean {
  const word = words[at];
  if (!word || !PREPOSITIONS.has(word.text)) return false;
  if (!'вкс'.includes(word.text)) return true;
  const isName = /^(?:-|\d| \d+(?![-,\d]))/.test(text.slice(word.end, word.end + 6));
  return !isName && !takesLetter(words[at - 1]);
}

function partOf(word: Word, isLast: boolean, before: Word | undefined): Term['part'] {
  if (/\d/.test(word.text)) return isLast ? 'start' : 'whole';
  if (word.text.length === 1) return isLast && !takesLetter(before) ? 'start' : 'whole';
  return word.text.length < MIN_INNER_PART ? 'start' : 'anywhere';
}

/** A test «без СОЭ» is no answer to «СОЭ». */
export const withoutDenied = (text: string): string =>
  text.replace(/((?:^|[\s(])(?:без|without))\s[^,;()]*/gi, '$1');

export function termsOf(typed: string): Term[] {
  const query = withoutDenied(typed);
  const words = wordsOf(query).slice(0, MAX_TERMS);
  const terms = words.map((word, at): Term => {
    const before = words[at - 1];
    const wordStem = stem(word.text);
    const preposition = words.length > 1 && isPreposition(query, words, at);
    const weight = preposition ? 0.06 : weightOf(wordStem);
    const isLast = at === words.length - 1;
    return {
      text: word.text,
      stem: wordStem,
      weight,
      required: weight === 1,
      isPreposition: preposition,
      glued: before?.end === word.start && before.text.length <= 3 && /^(?:\d+|.)$/.test(word.text),
      part: preposition && !isLast ? 'whole' : partOf(word, isLast, before),
    };
  });
  return terms.some((term) => term.required) ? terms : allRequired(terms);
}

/** In a set phrase, such as «общий анализ крови», even the dull words count. */
export const allRequired = (terms: Term[]): Term[] =>
  terms.map((term) => (term.isPreposition ? term : { ...term, required: true, weight: 1 }));
