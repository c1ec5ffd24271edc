import type { IndexedTest } from '../api/catalogue-download';
import { addTo } from '../group-by';
import { twinsToLatin } from './alphabets';
import { dictionaryWords } from './dictionary/dictionary';
import { isPreposition, withoutDenied } from './terms';
import { Vocabulary, type Entry } from './vocabulary';
import { wordsOf, type Word } from './words';

/** One of a test's names. */
export interface Field {
  kind: 'name' | 'english' | 'synonym' | 'category';
  /** Their ids in the vocabulary. */
  words: number[];
  /** What each word costs a match that leaves it out. */
  weights: number[];
}

export interface TestIndex {
  tests: readonly IndexedTest[];
  vocabulary: Vocabulary;
  /** These two are by a test's position in `tests`. */
  fields: Field[][];
  boosts: number[];
  byName: Map<string, number[]>;
  byCode: Map<string, number[]>;
}

const BRACKETED_WEIGHT = 0.3;
const POPULARITY_BOOST = 0.45;

export const codeKey = (code: string): string =>
  twinsToLatin(
    code
      .trim()
      .toLowerCase()
      .replace(/^(\d+) (?=\D)/, '$1'),
  );

export const nameKey = (words: Word[]): string => words.map((word) => word.text).join(' ');

/** What one lab writes as «глюкозо-толерантный», others write as one word. */
function compoundEndingAt(text: string, words: Word[], at: number): string | undefined {
  const [first, second] = [words[at - 1], words[at]];
  if (!first || !second || text.slice(first.end, second.start) !== '-') return undefined;
  return first.text.length > 3 && second.text.length > 4 ? first.text + second.text : undefined;
}

function addField(index: TestIndex, position: number, kind: Field['kind'], name: string): Field {
  const text = withoutDenied(name);
  const field: Field = { kind, words: [], weights: [] };
  const words = wordsOf(text);
  const hasBrackets = text.includes('(');
  function addWord(word: string): Entry {
    const entry = index.vocabulary.add(word);
    if (entry.tests[entry.tests.length - 1] !== position) entry.tests.push(position);
    field.words.push(entry.id);
    return entry;
  }
  let asides = 0;
  words.forEach((word, at) => {
    const isCapitalLetter = word.text.length === 1 && text[word.start] !== word.text;
    if (!isCapitalLetter && isPreposition(text, words, at)) return;
    const entry = addWord(word.text);
    const isAside =
      hasBrackets && text.lastIndexOf('(', word.start) > text.lastIndexOf(')', word.start);
    // Labs list other names in brackets, at any length, so each further word there costs less.
    field.weights.push(entry.weight * (isAside ? BRACKETED_WEIGHT / ++asides : 1));
    const compound = compoundEndingAt(text, words, at);
    if (!compound) return;
    addWord(compound);
    field.weights.push(0);
  });
  if (kind === 'name' || kind === 'english') {
    addTo(index.byName, nameKey(text === name ? words : wordsOf(name)), position);
  }
  return field;
}

function* buildInSteps(tests: readonly IndexedTest[]): Generator<void, TestIndex> {
  const vocabulary = new Vocabulary();
  const index: TestIndex = {
    tests,
    vocabulary,
    fields: [],
    boosts: [],
    byName: new Map(),
    byCode: new Map(),
  };
  const topPopularity = tests.reduce((top, test) => Math.max(top, test.popularity), 1);

  for (const [position, test] of tests.entries()) {
    const add = (kind: Field['kind'], texts: (string | null)[]): Field[] =>
      texts.flatMap((text) => (text ? addField(index, position, kind, text) : []));
    index.fields.push([
      ...add('name', [test.name]),
      ...add('english', [test.nameEn]),
      ...add('synonym', test.synonyms),
      ...add('category', [test.category, test.categoryEn]),
    ]);
    addTo(index.byCode, codeKey(test.code), position);
    const popularity = Math.sqrt(Math.max(0, test.popularity) / topPopularity);
    // Of equal matches, the shorter name is the plainer test.
    index.boosts.push(1 + POPULARITY_BOOST * popularity - Math.min(test.name.length, 200) / 5000);
    yield;
  }
  for (const words of dictionaryWords()) {
    for (const word of words) vocabulary.add(word);
    yield;
  }
  return index;
}

/** Works for `sliceMs` at a time and then awaits `pause`, so that nothing else has to wait. */
export async function buildIndex(
  tests: readonly IndexedTest[],
  { sliceMs, pause }: { sliceMs: number; pause: () => Promise<unknown> },
): Promise<TestIndex> {
  const steps = buildInSteps(tests);
  let sliceEnd = 0;
  for (;;) {
    if (Date.now() >= sliceEnd) {
      await pause();
      sliceEnd = Date.now() + sliceMs;
    }
    const step = steps.next();
    if (step.done) return step.value;
  }
}
