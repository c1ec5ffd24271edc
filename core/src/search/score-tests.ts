import type { Term } from './terms';
import type { Field, TestIndex } from './test-index';
import type { Matches } from './vocabulary';

const FIELD_WEIGHT: Record<Field['kind'], number> = {
  name: 1,
  english: 0.92,
  synonym: 0.8,
  category: 0.4,
};
/** The credit for a term that only another of the test's names has. */
const FOUND_ELSEWHERE = 0.3;
/** The score of a match in a name that is mostly about something else. */
const BARE_MATCH = 0.4;
const NOT_AT_START = 0.94;
const OUT_OF_ORDER = 0.98;

interface Wanted {
  terms: Term[];
  matches: Matches[];
  /** By word id: one bit for each term that the word answers. */
  answers: Int32Array;
  /** By word id: 1 if another wording of the query has the word, so that it is no surplus. */
  expected: Uint8Array;
}

function scoreField(field: Field, wanted: Wanted): { score: number; found: number } {
  const { terms, matches, answers, expected } = wanted;
  const qualities = terms.map(() => 0);
  let [found, before, covered, surplus, order] = [0, 0, 0, 0, 1];

  field.words.forEach((word, at) => {
    const bits = answers[word.id]!;
    const foundSoFar = found;
    for (let term = 0; bits >> term; term++) {
      const follows = (before << 1) & (1 << term);
      if (!(bits & (1 << term)) || (terms[term]!.glued && !follows)) continue;
      qualities[term] = Math.max(qualities[term]!, matches[term]!.get(word)!);
      if (found & (1 << term)) continue;
      if (terms[term]!.required && covered >= 1 && !follows) order *= OUT_OF_ORDER;
      if (terms[term]!.required && covered < 1 && surplus >= 1) order *= NOT_AT_START;
      // One word answers one new term: «ан ан» is not satisfied twice by «анализ».
      if (found === foundSoFar) covered += terms[term]!.weight;
      found |= 1 << term;
    }
    if (found === foundSoFar && !expected[word.id]) surplus += field.weights[at]!;
    before = bits;
  });
  if (!found) return { score: 0, found };

  let [earned, possible] = [0, 0];
  terms.forEach(({ weight, required }, term) => {
    earned += weight * (qualities[term] || (required ? FOUND_ELSEWHERE : 0));
    possible += weight;
  });
  const closeness = BARE_MATCH + ((1 - BARE_MATCH) * covered) / (covered + surplus);
  return { score: FIELD_WEIGHT[field.kind] * (earned / possible) * closeness * order, found };
}

function scoreTest(fields: Field[], wanted: Wanted, required: number): number {
  let [best, ofName, foundAnywhere] = [0, 0, 0];
  for (const field of fields) {
    if (!field.words.some((word) => wanted.answers[word.id]! & required)) continue;
    const { score, found } = scoreField(field, wanted);
    // Else «Общий белок» among «Анализы крови» would answer «общий анализ крови».
    if (field.kind === 'category' && (found & required) !== required) continue;
    foundAnywhere |= found;
    best = Math.max(best, score);
    if (field.kind === 'name') ofName = score;
  }
  return (foundAnywhere & required) === required ? 0.9 * best + 0.1 * ofName : 0;
}

/** Gives each test that has all the required terms a score up to 1, which is an exact name. */
export function scoreTests(
  index: TestIndex,
  { terms, matches, expected }: Omit<Wanted, 'answers'>,
  report: (position: number, score: number) => void,
): void {
  const answers = new Int32Array(index.vocabulary.entries.length);
  const foundIn = new Int32Array(index.tests.length);
  let required = 0;
  terms.forEach((term, at) => {
    const bit = 1 << at;
    if (term.required) required |= bit;
    for (const word of matches[at]!.keys()) {
      answers[word.id]! |= bit;
      if (term.required) for (const position of word.tests) foundIn[position]! |= bit;
    }
  });
  if (!required) return;

  const wanted = { terms, matches, answers, expected };
  for (let at = foundIn.indexOf(required); at >= 0; at = foundIn.indexOf(required, at + 1)) {
    const score = scoreTest(index.fields[at]!, wanted, required);
    if (score > 0) report(at, score);
  }
}
