import { MAX_QUERY_LENGTH, type Correction } from '../api/catalogue';
import type { IndexedTest } from '../api/catalogue-download';
import { rankCorrected, type CorrectedRanking } from './correct-query';
import { rankTests } from './rank-tests';
import { splitList } from './split-list';
import type { TestIndex } from './test-index';

export const MIN_QUERY_LENGTH = 2;
export const MAX_LIST_ITEMS = 50;
const MAX_UNSEPARATED_WORDS = 12;
const MAX_WORDS_IN_ITEM = 4;
const NAMES_A_TEST = 0.7;

export interface Found {
  query: string;
  /** Best first. */
  tests: IndexedTest[];
  correction: Correction | null;
  /** The words that matched, for `highlight`. */
  words: ReadonlySet<string>;
}

export interface SearchAnswer extends Found {
  /** An answer for each item if the query is a list; `tests` then have all of it in one. */
  list: { items: Found[]; leftOut: number } | null;
}

/** Reads «оак ферритин ттг» as a list, if every word belongs to the name of some test. */
function splitUnseparated(index: TestIndex, query: string): string[] {
  const words = query.split(/[\s+/]+/).filter((word) => !/^(?:и|and|)$/i.test(word));
  if (words.length > MAX_UNSEPARATED_WORDS) return [];
  const items: string[] = [];
  while (words.length > 0) {
    let length = Math.min(words.length, MAX_WORDS_IN_ITEM);
    const item = (): string => words.slice(0, length).join(' ');
    while (length > 0 && rankTests(index, item()).strength < NAMES_A_TEST) length--;
    if (item().length < MIN_QUERY_LENGTH) return [];
    items.push(item());
    words.splice(0, length);
  }
  return splitList(items.join('\n'));
}

function itemsOf(index: TestIndex, query: string, whole: CorrectedRanking): string[] {
  // In the wrong layout, commas and semicolons are the letters «б» and «ж».
  if (whole.isExact || whole.correction?.kind === 'layout') return [];
  const items = splitList(query);
  const isOneTest = whole.positions.length > 0 && whole.correction?.kind !== 'fewer-words';
  return items.length > 1 || isOneTest ? items : splitUnseparated(index, query);
}

export function searchTests(index: TestIndex, typed: string): SearchAnswer {
  const query = typed.slice(0, MAX_QUERY_LENGTH).trim();
  if (query.length < MIN_QUERY_LENGTH) {
    return { query, tests: [], correction: null, words: new Set(), list: null };
  }
  const found = (text: string, { positions, correction, words }: CorrectedRanking): Found => ({
    query: text,
    tests: positions.map((position) => index.tests[position]!),
    correction,
    words,
  });
  const whole = rankCorrected(index, query);
  const texts = itemsOf(index, query, whole);
  if (texts.length < 2) return { ...found(query, whole), list: null };

  const items = texts
    .slice(0, MAX_LIST_ITEMS)
    .map((text) => found(text, rankCorrected(index, text)));
  return { ...found(query, whole), list: { items, leftOut: texts.length - items.length } };
}
