import { MAX_TERMS, type Term } from './terms';
import type { Field, TestIndex } from './test-index';
import type { Entry, Matches } from './vocabulary';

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
/** A match that the patient can see in the name beats one in a hidden synonym. */
const NAME_SHARE = 0.2;
const NOT_AT_START = 0.94;
const OUT_OF_ORDER = 0.98;

interface Wanted {
  terms: Term[];
  matches: Matches[];
  entries: Entry[];
  /** By word id: one bit for each term that the word answers. */
  answers: Int32Array;
  /** By word id: 1 if another wording of the query has the word, so that it is no surplus. */
  expected: Uint8Array;
  /** One bit for each such term. */
  required: number;
  glued: number;
}

// Shared, because thousands of fields are scored for each keystroke.
const qualities = new Float64Array(MAX_TERMS);
let masks = new Int32Array();

/** One bit for each term that the field answers. */
function termsIn({ words }: Field, { answers, glued }: Wanted): number {
  let found = 0;
  let before = 0;
  for (let at = 0; at < words.length; at++) {
    const bits = answers[words[at]!]!;
    found |= bits & (~glued | (before << 1));
    before = bits;
  }
  return found;
}

function scoreField({ kind, words, weights }: Field, wanted: Wanted): number {
  const { terms, matches, entries, answers, expected, glued } = wanted;
  let found = 0;
  let before = 0;
  let covered = 0;
  let surplus = 0;
  let order = 1;
  for (let at = 0; at < words.length; at++) {
    const word = words[at]!;
    const bits = answers[word]! & (~glued | (before << 1));
    if (!(bits & ~found) && !expected[word]) surplus += weights[at]!;
    for (let term = 0, bit = 1; bit <= bits; term++, bit <<= 1) {
      if (!(bits & bit)) continue;
      const quality = matches[term]!.get(entries[word]!)!;
      qualities[term] = Math.max(found & bit ? qualities[term]! : 0, quality);
      if (found & bit) continue;
      const { weight, required } = terms[term]!;
      if (required && covered >= 1 && !((before << 1) & bit)) order *= OUT_OF_ORDER;
      if (required && covered < 1 && surplus >= 1) order *= NOT_AT_START;
      covered += weight;
    }
    found |= bits;
    before = bits;
  }

  let earned = 0;
  let possible = 0;
  for (let term = 0; term < terms.length; term++) {
    const { weight, required } = terms[term]!;
    if (found & (1 << term)) earned += weight * qualities[term]!;
    else if (required) earned += weight * FOUND_ELSEWHERE;
    possible += weight;
  }
  const closeness = BARE_MATCH + ((1 - BARE_MATCH) * covered) / (covered + surplus);
  return FIELD_WEIGHT[kind] * (earned / possible) * closeness * order;
}

function scoreTest(fields: Field[], wanted: Wanted): number {
  let best = 0;
  let ofName = 0;
  let foundAnywhere = 0;
  for (const field of fields) {
    const found = termsIn(field, wanted) & wanted.required;
    // Else «Общий белок» among «Анализы крови» would answer «общий анализ крови».
    if (!found || (field.kind === 'category' && found !== wanted.required)) continue;
    const score = scoreField(field, wanted);
    foundAnywhere |= found;
    if (score > best) best = score;
    if (field.kind === 'name') ofName = score;
  }
  return foundAnywhere === wanted.required ? (1 - NAME_SHARE) * best + NAME_SHARE * ofName : 0;
}

/** Gives each test that has all the required terms a score up to 1, which is an exact name. */
export function scoreTests(
  index: TestIndex,
  { terms, matches, expected }: Pick<Wanted, 'terms' | 'matches' | 'expected'>,
  report: (position: number, score: number) => void,
): void {
  const { entries } = index.vocabulary;
  const size = entries.length + index.tests.length;
  masks = masks.length === size ? masks.fill(0) : new Int32Array(size);
  const [answers, foundIn] = [masks, masks.subarray(entries.length)];
  let required = 0;
  let glued = 0;
  terms.forEach((term, at) => {
    const bit = 1 << at;
    if (term.required) required |= bit;
    if (term.glued) glued |= bit;
    for (const word of matches[at]!.keys()) {
      answers[word.id]! |= bit;
      if (term.required) for (const position of word.tests) foundIn[position]! |= bit;
    }
  });
  if (!required) return;

  const wanted = { terms, matches, entries, answers, expected, required, glued };
  for (let at = foundIn.indexOf(required); at >= 0; at = foundIn.indexOf(required, at + 1)) {
    const score = scoreTest(index.fields[at]!, wanted);
    if (score > 0) report(at, score);
  }
}
