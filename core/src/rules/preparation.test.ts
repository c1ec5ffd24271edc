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

test('no word of any text is dropped', () => {
  const piece = fc.constantFrom('Не', 'есть', 'Это', 'т.ч.', ' ', '. ', ':', '\n', '- ', '• ');
  const lettersOf = (text) => text.replace(/\P{L}/gu, '');
  fc.assert(
    fc.property(fc.string({ unit: piece, size: 'medium' }), (text) => {
      expect(lettersOf(instructionsOf(text).join(''))).toBe(lettersOf(text));
    }),
  );
});
