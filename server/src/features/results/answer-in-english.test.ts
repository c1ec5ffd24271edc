import { answerInEnglish } from './answer-in-english';

const known = {
  expectedText: 'не обнаружено',
  expectedTextEn: 'not detected',
  answers: ['обнаружено', 'CCee'],
  answersEn: ['detected', 'CCee (R1R1)'],
};

test.each([
  ['ОБНАРУЖЕНО', 'detected'],
  ['Не обнаружено', 'not detected'],
  ['обнаружено дважды', null],
  ['CCee', 'CCee (R1R1)'],
  ['ccEE', null],
])('%s reads %s', (text, twin) => expect(answerInEnglish(text, known)).toBe(twin));

test('with no twins of the answers, only the expected one is translated', () => {
  const some = { ...known, answers: ['обнаружено', 'не обнаружено'], answersEn: [] };
  expect(some.answers.map((text) => answerInEnglish(text, some))).toEqual([null, 'not detected']);
});
