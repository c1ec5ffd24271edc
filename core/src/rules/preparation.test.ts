import fc from 'fast-check';
import { instructionsOf, mergePreparation } from './preparation';

test.each([
  [null, []],
  ['Не есть 8 часов. Не курить!', ['Не есть 8 часов.', 'Не курить!']],
  [
    '1. Натощак\r\n2) Выпить 0.5 л воды\n\n• Взять паспорт',
    ['Натощак', 'Выпить 0.5 л воды', 'Взять паспорт'],
  ],
  ['За 2 ч. до сдачи не пить, в т.ч. Боржоми.', ['За 2 ч. до сдачи не пить, в т.ч. Боржоми.']],
  ['Stop biotin. This needs your doctor. Fast.', ['Stop biotin. This needs your doctor.', 'Fast.']],
  ['Нельзя:\n- курить\n- пить кофе\nВзять паспорт', ['Нельзя: курить; пить кофе', 'Взять паспорт']],
  ['Do not:\nsmoke,\neat\n\nBring ID', ['Do not: smoke, eat', 'Bring ID']],
])('the instructions of %j', (text, expected) => expect(instructionsOf(text)).toEqual(expected));

test('each distinct instruction appears once, with its tests', () => {
  const texts = {
    glucose: 'Не есть 8–12 часов. Приём лекарств обсудить с врачом.',
    ferritin: 'прием лекарств обсудить с врачом\nне есть 8-12 часов',
    blood: 'Не есть 4 часа.',
  };
  expect(mergePreparation(Object.keys(texts), (test) => texts[test])).toEqual([
    {
      instructions: ['Не есть 8–12 часов.', 'Приём лекарств обсудить с врачом.'],
      tests: ['glucose', 'ferritin'],
    },
    { instructions: ['Не есть 4 часа.'], tests: ['blood'] },
  ]);
});

const merged = (...texts) =>
  mergePreparation(texts, (text) => text).flatMap(({ instructions }) => instructions);

test.each([
  ['Не есть 4 часа, воду пить можно.', 'Не есть 12 часов, воду пить можно.'],
  ['Do not eat for 4 hours; water is fine.', 'Do not eat for 8 hours; water is fine.'],
  ['Fast for 1 hour', 'Do not eat for 8 hours.'],
])('%j gives way to %j, which then stands for both tests', (shorter, longer) => {
  expect(mergePreparation([shorter, longer], (text) => text)).toEqual([
    { instructions: [longer], tests: [shorter, longer] },
  ]);
  expect(merged(longer, shorter)).toEqual([longer]);
});

test.each([
  ['Не есть 4 часа.', 'Не есть 8 часов, воду пить можно.'],
  ['Не есть 4 часа, но не дольше.', 'Не есть 8 часов, но не дольше.'],
  ['Не есть 2–4 часа.', 'Не есть 8 часов.'],
  ['Детям не есть 2 часа.', 'Не есть 8 часов.'],
  ['Не есть 4 часа. Затем выпить раствор глюкозы.', 'Не есть 8 часов.'],
  ['Collect urine for 12 hours.', 'Collect urine for 24 hours.'],
])('%j stays beside %j', (...texts) => expect(merged(...texts)).toEqual(texts));

test('no word of any text is dropped', () => {
  const piece = fc.constantFrom('Не', 'есть', 'Это', 'т.ч.', ' ', '. ', ':', '\n', '- ', '• ');
  const lettersOf = (text) => text.replace(/\P{L}/gu, '');
  fc.assert(
    fc.property(fc.string({ unit: piece, size: 'medium' }), (text) => {
      expect(lettersOf(instructionsOf(text).join(''))).toBe(lettersOf(text));
    }),
  );
});
