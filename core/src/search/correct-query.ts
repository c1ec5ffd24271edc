import type { Correction } from '../api/catalogue';
import { hasCyrillic, hasLatin, inOtherLayout, transliterate } from './alphabets';
import { isMereWord, isTestName } from './dictionary/dictionary';
import { rankTests, type Ranking } from './rank-tests';
import { stem } from './stem';
import { termsOf, weightOf } from './terms';
import type { TestIndex } from './test-index';
import type { Vocabulary } from './vocabulary';
import { wordsOf } from './words';

export interface CorrectedRanking extends Ranking {
  correction: Correction | null;
}

/** A match this strong is taken as typed. */
const CONVINCING = 0.6;
/** As little as a whole word scores in a long name. */
const BURIED = 0.35;
/** How many times stronger a correction must be than a weak match as typed. */
const CLEARLY_BETTER = 1.5;
const MAX_CORRECTED_WORDS = 8;

const letterCount = (text: string): number => text.replace(/[^a-zа-яё]/gi, '').length;

const isKnown = (vocabulary: Vocabulary, word: string): boolean =>
  /\d/.test(word) || vocabulary.has(word) || vocabulary.startingWith(word).length > 0;

/** «ВИЧ» names a test however long the lab's name for it is. */
export const convinces = (query: string, { strength }: Ranking): boolean =>
  strength >= (query.length > 2 && isTestName(termsOf(query)) ? BURIED : CONVINCING);

/** «витаминд» is two words. */
function splitInTwo(vocabulary: Vocabulary, word: string): string | undefined {
  for (let at = word.length - 1; at > 0 && word.length > 4; at--) {
    const parts = [word.slice(0, at), word.slice(at)];
    if (parts.every((part) => vocabulary.has(part))) return parts.join(' ');
  }
}

function byEar(vocabulary: Vocabulary, word: string): string | undefined {
  if (word.length <= 3 && hasCyrillic(word)) return undefined;
  const heard = transliterate(word);
  // One Latin letter stands for both «е» and «э».
  const withHardE = heard.replace('е', 'э');
  if (vocabulary.has(withHardE)) return withHardE;
  if (vocabulary.has(heard) || (word.length > 3 && isKnown(vocabulary, heard))) return heard;
  return word.length > 4 ? vocabulary.nearest(heard) : undefined;
}

/** Replaces words and keeps what stands between them. */
function respell(query: string, spell: (word: string) => string | undefined): string {
  return wordsOf(query).reduceRight((text, { text: word, start, end }) => {
    const better = !/\d/.test(word) && spell(word);
    return better ? text.slice(0, start) + better + text.slice(end) : text;
  }, query);
}

/** Likeliest and cheapest first. */
function* corrections(vocabulary: Vocabulary, typed: string): Generator<Correction> {
  const unknownWords = (query: string, spell: (word: string) => string | undefined): string =>
    respell(query, (word) => (isKnown(vocabulary, word) ? undefined : spell(word)));
  const nearest = (word: string): string | undefined => vocabulary.nearest(word);
  const isReadable = (text: string): boolean =>
    wordsOf(text).every((word) => isKnown(vocabulary, word.text));

  yield { kind: 'layout', query: inOtherLayout(typed) };
  yield {
    kind: 'layout',
    query: typed.replace(/\S+/g, (keys) => (isReadable(keys) ? keys : inOtherLayout(keys))),
  };
  if (!hasCyrillic(typed)) {
    // An apostrophe stands for the soft sign, and short words are prepositions.
    const query = respell(typed.replace(/['’]/g, ''), (word) =>
      word.length < 3 ? transliterate(word) : byEar(vocabulary, word),
    );
    yield { kind: 'transliteration', query };
  }
  yield { kind: 'spelling', query: unknownWords(typed, (word) => splitInTwo(vocabulary, word)) };
  const respelt = unknownWords(typed, nearest);
  yield { kind: 'spelling', query: respelt };
  yield {
    kind: 'transliteration',
    query: unknownWords(respelt, (word) => byEar(vocabulary, word)),
  };
  if (hasLatin(typed) && typed.length > 6) {
    yield { kind: 'layout', query: unknownWords(inOtherLayout(typed), nearest) };
  }
}

/** Leaves out an unknown word or a common one, never the most telling one, a letter or a number. */
function withFewerWords(index: TestIndex, typed: string): CorrectedRanking | undefined {
  const commonness = (word: string): number =>
    isMereWord(termsOf(word))
      ? index.tests.length
      : (index.vocabulary.frequency(word) ?? Number.MAX_VALUE);
  const rarestFirst = wordsOf(typed)
    .filter(({ text }) => /^\D{3}/.test(text) && weightOf(stem(text)) === 1)
    .map((word) => ({ ...word, tests: commonness(word.text) }))
    .sort((a, b) => a.tests - b.tests);
  if (!index.vocabulary.has(rarestFirst[0]?.text ?? '')) return undefined;
  for (const { start, end } of rarestFirst.slice(1).reverse()) {
    const query = `${typed.slice(0, start).trim()} ${typed.slice(end).trim()}`.trim();
    const ranking = rankTests(index, query);
    if (convinces(query, ranking)) {
      return { ...ranking, isExact: false, correction: { kind: 'fewer-words', query } };
    }
  }
}

/** Ranks tests for the query as typed or, if that finds little, for what was likely meant. */
export function rankCorrected(index: TestIndex, typed: string): CorrectedRanking {
  let best: CorrectedRanking = { ...rankTests(index, typed), correction: null };
  const words = wordsOf(typed);
  const isSpeltRight = best.strength > 0 && words.every(({ text }) => index.vocabulary.has(text));
  if (words.length > MAX_CORRECTED_WORDS || (isSpeltRight && hasCyrillic(typed))) return best;

  let toBeat = best.strength * CLEARLY_BETTER;
  const tried = new Set([typed, typed.toLowerCase()]);
  const candidates = corrections(index.vocabulary, typed);
  while (best.strength < CONVINCING) {
    const next = candidates.next();
    if (next.done) break;
    const correction = next.value;
    // Some Russian letters are punctuation in the other layout, and would simply vanish.
    const losesLetters = letterCount(correction.query) < letterCount(typed);
    if (tried.has(correction.query) || (correction.kind === 'layout' && losesLetters)) continue;
    tried.add(correction.query);
    const ranking = rankTests(index, correction.query);
    if (ranking.strength <= toBeat) continue;
    best = { ...ranking, correction };
    toBeat = ranking.strength;
  }
  return best.strength > 0 ? best : (withFewerWords(index, typed) ?? best);
}
