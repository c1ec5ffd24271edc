export interface KnownAnswers {
  expectedText: string | null;
  expectedTextEn: string | null;
  answers: string[];
  answersEn: string[];
}

// A Latin letter's case may be the result itself: C and c are different antigens.
const foldCyrillic = (text: string): string =>
  text.replace(/\p{Script=Cyrillic}+/gu, (letters) => letters.toLowerCase());

/** The catalogue's own translation of the whole text, if it has one. */
export function answerInEnglish(text: string, known: KnownAnswers): string | null {
  const answers = [...known.answers, known.expectedText];
  const answer = answers.includes(text)
    ? text
    : answers.find((each) => each && foldCyrillic(each) === foldCyrillic(text));
  const ofExpected = answer === known.expectedText ? known.expectedTextEn : null;
  return known.answersEn[known.answers.findIndex((each) => each === answer)] ?? ofExpected;
}
