import { addTo } from '../../group-by';
import { allRequired, termsOf, type Term } from '../terms';
import { LAY_NAMES } from './lay-names';
import { PATHOGENS } from './pathogens';
import { SAME_NAMES, SAME_WORDS } from './same-names';

/** Another way to say a phrase, and how surely it is what was meant. */
export interface Wording {
  terms: Term[];
  certainty: number;
}

const SAME_NAME = 0.96;
const FIRST_GUESS = 0.94;
const NEXT_GUESS = 0.93;
const MIN_UNFINISHED = 4;

const wordings = new Map<string, Wording[]>();
/** The keys of one word, by their first letters. */
const keysByStart = new Map<string, string[]>();
const mereWords = new Set<string>();
const wordsByLine: string[][] = [];

/** The same for any order and any forms of the words. */
const keyOf = (terms: Term[]): string =>
  terms
    .filter((term) => !term.isPreposition)
    .map((term) => term.stem)
    .sort()
    .join(' ');

const phrasesOf = (line: string): Term[][] =>
  line
    .split(', ')
    .map((phrase) => allRequired(termsOf(phrase)).map((term) => ({ ...term, part: 'whole' })));

function define(phrases: Term[][], meanings: Wording[]): void {
  for (const key of new Set(phrases.map(keyOf))) {
    const isNewWord = !wordings.has(key) && !key.includes(' ');
    if (isNewWord) addTo(keysByStart, key.slice(0, MIN_UNFINISHED), key);
    wordings.set(key, [...(wordings.get(key) ?? []), ...meanings]);
  }
  wordsByLine.push(phrases.flat().map((term) => term.text));
}

function* readLines(): Generator<void> {
  for (const line of [...SAME_WORDS, ...SAME_NAMES, ...PATHOGENS]) {
    const phrases = phrasesOf(line);
    if (SAME_WORDS.includes(line)) for (const phrase of phrases) mereWords.add(keyOf(phrase));
    yield define(
      phrases,
      phrases.map((terms) => ({ terms, certainty: SAME_NAME })),
    );
  }
  const sameNames = new Map(wordings);
  for (const [said, meant] of LAY_NAMES) {
    const meanings = phrasesOf(meant).flatMap((phrase, rank) =>
      (sameNames.get(keyOf(phrase)) ?? [{ terms: phrase }]).map(({ terms }) => ({
        terms,
        certainty: FIRST_GUESS * NEXT_GUESS ** rank,
      })),
    );
    yield define(phrasesOf(said), meanings);
  }
}
const unreadLines = readLines();

/** The words of each line. The first pass also reads the dictionary in, a line at a time. */
export function* dictionaryWords(): Generator<string[]> {
  for (let line = 0; line < wordsByLine.length || !unreadLines.next().done; line++) {
    yield wordsByLine[line] ?? [];
  }
}

/** Undefined for a phrase that the dictionary lacks. */
export function otherWordings(phrase: Term[]): Wording[] | undefined {
  const key = keyOf(phrase);
  return wordings.get(key)?.filter(({ terms }) => keyOf(terms) !== key);
}

export const isMereWord = (phrase: Term[]): boolean => mereWords.has(keyOf(phrase));

export const isTestName = (phrase: Term[]): boolean =>
  wordings.has(keyOf(phrase)) && !isMereWord(phrase);

/** For a word that is still being typed: «кови» already finds what «ковид» will. */
export function wordingsOfUnfinished({ text }: Term): Wording[] {
  if (text.length < MIN_UNFINISHED) return [];
  return (keysByStart.get(text.slice(0, MIN_UNFINISHED)) ?? [])
    .flatMap((key) => (key.startsWith(text) ? wordings.get(key)! : []))
    .map(({ terms, certainty }) => ({ terms, certainty: certainty * 0.7 }));
}
