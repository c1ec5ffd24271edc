import { resultText } from './result-text';

test.each([
  ['en', 'Не обнаружено', 'not detected'],
  ['en', 'обнаружено', 'обнаружено'],
  ['ru', 'Не обнаружено', 'Не обнаружено'],
  ['ru', '<0.50', '<0,50'],
])('in %s, %s reads %s', (locale, display, text) => {
  const expected = { expectedText: 'не обнаружено', expectedTextEn: 'not detected' };
  expect(resultText(locale, { display, ...expected })).toBe(text);
});
