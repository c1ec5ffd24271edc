import { reword } from './reword';
import { scoreTests } from './score-tests';
import { termsOf, type Term } from './terms';
import { codeKey, nameKey, type TestIndex } from './test-index';
import type { Matches } from './vocabulary';
import { wordsOf } from './words';

export interface Ranking {
  /** Positions of tests, best first. */
  positions: number[];
  /** How good the best match is, from 0 to 1, whatever its popularity. */
  strength: number;
  /** Whether the query is a test's very code or name. */
  isExact: boolean;
  /** The words to show in bold. */
  words: Set<string>;
}

const EXACT_CODE = 100;
const EXACT_NAME = 10;
const START_OF_CODE = 0.5;

function scoreCodes({ byCode }: TestIndex, query: string, scores: Map<number, number>): void {
  const wanted = codeKey(query.replace(/^(?:код|code|№|#)\s*(?=\S*\d)/i, ''));
  for (const position of byCode.get(wanted) ?? []) scores.set(position, EXACT_CODE);
  if (!/\d/.test(wanted)) return;
  byCode.forEach((positions, code) => {
    if (!code.startsWith(wanted)) return;
    for (const position of positions)
      if (!scores.has(position)) scores.set(position, START_OF_CODE);
  });
}

/** The tests that answer a query as it is spelt. */
export function rankTests(index: TestIndex, query: string): Ranking {
  const known = new Map<string, Matches>();
  function matchesOf(term: Term): Matches {
    const key = `${term.part} ${term.text}`;
    const matches = known.get(key) ?? index.vocabulary.matches(term);
    known.set(key, matches);
    return matches;
  }
  const wordings = reword(index.vocabulary, termsOf(query), (term) => matchesOf(term).size > 0);

  const words = new Set<string>();
  const expected = new Uint8Array(index.vocabulary.entries.length);
  for (const term of new Set(wordings.flatMap(({ terms }) => terms))) {
    if (!term.required) continue;
    for (const word of matchesOf(term).keys()) {
      words.add(word.text);
      if (word.stem === term.stem) expected[word.id] = 1;
    }
  }

  const scores = new Map<number, number>();
  let strength = 0;
  for (const { terms, certainty } of wordings) {
    scoreTests(index, { terms, matches: terms.map(matchesOf), expected }, (position, score) => {
      strength = Math.max(strength, score * certainty);
      const boosted = score * certainty * index.boosts[position]!;
      if (boosted > (scores.get(position) ?? 0)) scores.set(position, boosted);
    });
  }
  for (const position of new Set(index.byName.get(nameKey(wordsOf(query))))) {
    const isVerbatim = index.tests[position]!.name === query;
    scores.set(position, EXACT_NAME * (isVerbatim ? 2 : 1) + (scores.get(position) ?? 0));
  }
  scoreCodes(index, query, scores);

  const ranked = [...scores].sort((a, b) => b[1] - a[1] || a[0] - b[0]);
  const best = ranked[0]?.[1] ?? 0;
  const isExact = best >= EXACT_NAME;
  return {
    positions: ranked.map((each) => each[0]),
    strength: isExact ? 1 : strength || best,
    isExact,
    words,
  };
}
