// English twins are paired with answers by position, so a slip turns an answer into its opposite.
import { answerInEnglish, type KnownAnswers } from '../../results/answer-in-english';
import { quoted } from '../cells/cell';
import { describePlace, type Findings } from '../findings';
import type { FileRow } from '../read-rows';

const originalsOf = ({ answers, expectedText }: KnownAnswers): string[] =>
  expectedText ? [...answers, expectedText] : answers;

const meaning = (twin: string, known: KnownAnswers): string[] =>
  originalsOf(known).filter(
    (original) => answerInEnglish(original, known)?.toLowerCase() === twin.toLowerCase(),
  );

function unevenLists({ answers, answersEn }: KnownAnswers): string | undefined {
  if ([0, answers.length].includes(answersEn.length)) return undefined;
  return `it lists ${answersEn.length} where answers lists ${answers.length}`;
}

function twoExpected(known: KnownAnswers): string | undefined {
  const { expectedText, expectedTextEn } = known;
  if (!expectedText || !expectedTextEn) return undefined;
  const listed = { ...known, expectedText: null };
  const twin = answerInEnglish(expectedText, listed);
  const agrees = !twin || twin.toLowerCase() === expectedTextEn.toLowerCase();
  if (agrees || meaning(expectedTextEn, listed).length === 0) return undefined;
  return `the expected answer is ${quoted(twin)} here, but ${quoted(expectedTextEn)} in expected_text_en`;
}

/** Such as in an export whose answers were sorted. A file that moves only twins mends them. */
function twinLeftBehind(known: KnownAnswers, before: KnownAnswers): string | undefined {
  if (originalsOf(known).join('|') === originalsOf(before).join('|')) return undefined;
  for (const original of originalsOf(known)) {
    const twin = answerInEnglish(original, before) ?? '';
    const heirs = meaning(twin, known);
    if (!heirs[0] || heirs.includes(original)) continue;
    return `${quoted(twin)} was the twin of ${quoted(original)}, and would now be that of ${quoted(heirs[0])}`;
  }
  return undefined;
}

export function wrongTwins(known: KnownAnswers, before = known): string | undefined {
  const cause = unevenLists(known) ?? twoExpected(known) ?? twinLeftBehind(known, before);
  return cause && `${cause}; give a twin for each answer, in the same order`;
}

/** Where a file lacks an English column, each stored text keeps its twin, wherever it now stands. */
export function withKeptTwins<Row extends Partial<KnownAnswers>>(
  given: FileRow<Row>,
  before: KnownAnswers,
  findings: Findings,
): FileRow<Row> {
  const { expectedText, answers = [], answersEn } = given.row;
  const kept: Partial<KnownAnswers> = {};
  const ofExpected = expectedText && answerInEnglish(expectedText, before);
  if (ofExpected && expectedText !== before.expectedText) kept.expectedTextEn = ofExpected;

  const twins = answers.map((answer) => answerInEnglish(answer, before));
  if (!answersEn && before.answersEn.length > 0 && twins.some(Boolean)) {
    kept.answersEn = answers.map((answer, place) => twins[place] ?? answer);
    for (const answer of answers.filter((_, place) => !twins[place])) {
      findings.notes.push(
        `The new answer ${quoted(answer)} on ${describePlace(given)} reads the same in English. Add answers_en to translate it.`,
      );
    }
  }
  return { ...given, row: { ...kept, ...given.row } };
}
