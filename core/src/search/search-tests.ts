import type { Correction } from '../api/catalogue';
import type { IndexedTest } from '../api/catalogue-download';
import { convinces, rankCorrected, type CorrectedRanking } from './correct-query';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from './query-length';
import { rankTests } from './rank-tests';
import { splitList } from './split-list';
import { termsOf } from './terms';
import type { TestIndex } from './test-index';

export const MAX_LIST_ITEMS = 50;
/** Corrections cost the most, so a list of nonsense gets only so many. */
const MAX_CORRECTED_ITEMS = 10;
const MAX_UNSEPARATED_WORDS = 40;
const MAX_WORDS_IN_ITEM = 4;
const CONFIDENT = 0.4;
const CONNECTOR = /\s(?:и|and)\s|\+/gi;

export interface Found {
  query: string;
  /** Best first. */
  tests: IndexedTest[];
  correction: Correction | null;
  /** Whether the best match has every word, and more than a chance likeness. */
  isConfident: boolean;
  /** The words that matched, for `highlight`. */
  words: ReadonlySet<string>;
}

interface SearchAnswer extends Found {
  /** An answer for each item if the query is a list; `tests` then have all of it in one. */
  list: { items: Found[]; leftOut: number } | null;
}

function namesATest(index: TestIndex, text: string): boolean {
  const terms = termsOf(text);
  return (
    text.length >= MIN_QUERY_LENGTH &&
    terms.every((term) => index.vocabulary.has(term.text)) &&
    !terms.at(-1)?.isPreposition &&
    convinces(text, rankTests(index, text))
  );
}

/** Reads «оак ферритин ттг», which is what a one-line field makes of pasted lines, as a list. */
function splitUnseparated(index: TestIndex, query: string): string[] {
  const words = query.replace(CONNECTOR, ' ').trim().split(/\s+/);
  if (words.length > MAX_UNSEPARATED_WORDS) return [];
  // «Кал на дисбактериоз» is one test.
  const startsWithItem = (length: number): boolean =>
    words[length] !== 'на' && namesATest(index, words.slice(0, length).join(' '));
  let lines = '';
  let [tests, strayWords] = [0, 0];
  while (words.length > 0) {
    let length = Math.min(words.length, MAX_WORDS_IN_ITEM);
    while (length > 0 && !startsWithItem(length)) length--;
    const text = words.splice(0, length || 1).join(' ');
    lines += length > 0 ? `\n${text}\n` : ` ${text}`;
    if (length > 0) tests++;
    else if (text.length > 2) strayWords++;
  }
  return tests > 2 * strayWords ? splitList(lines) : [];
}

const answersAll = ({ positions, correction }: CorrectedRanking): boolean =>
  positions.length > 0 && correction?.kind !== 'fewer-words';

function itemsOf(index: TestIndex, query: string, whole: CorrectedRanking): string[] {
  // In the wrong layout, commas and semicolons are the letters «б» and «ж».
  if (whole.isExact || whole.correction?.kind === 'layout') return [];
  const items = splitList(query);
  const isOneTest = answersAll(whole) && query.search(CONNECTOR) < 0;
  return items.length > 1 || isOneTest ? items : splitUnseparated(index, query);
}

export function searchTests(index: TestIndex, typed: string): SearchAnswer {
  const query = typed.slice(0, MAX_QUERY_LENGTH).trim();
  const nothing: Found = {
    query,
    tests: [],
    correction: null,
    isConfident: false,
    words: new Set(),
  };
  if (query.length < MIN_QUERY_LENGTH) return { ...nothing, list: null };

  const found = (
    text: string,
    { positions, strength, correction, words }: CorrectedRanking,
  ): Found => ({
    query: text,
    tests: positions.map((position) => index.tests[position]!),
    correction,
    isConfident: strength >= CONFIDENT && correction?.kind !== 'fewer-words',
    words,
  });
  const whole = rankCorrected(index, query);
  const texts = itemsOf(index, query, whole);
  if (texts.length < 2) return { ...found(query, whole), list: null };

  let corrected = 0;
  const items = texts.slice(0, MAX_LIST_ITEMS).map((text) => {
    const ranking =
      corrected < MAX_CORRECTED_ITEMS
        ? rankCorrected(index, text)
        : { ...rankTests(index, text), correction: null };
    if (ranking.correction || !convinces(text, ranking)) corrected++;
    return found(text, ranking);
  });
  const list = { items, leftOut: texts.length - items.length };
  return { ...(answersAll(whole) ? found(query, whole) : nothing), list };
}

/** As a plain list: for a pasted one, the tests that cover all of it, then each item's best. */
export function bestMatches({ tests, list }: SearchAnswer): IndexedTest[] {
  if (!list) return tests;
  return [...new Set([...tests, ...list.items.flatMap((item) => item.tests.slice(0, 1))])];
}
