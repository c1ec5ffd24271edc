import { flagPlace } from './flag-place';

test.each([
  ['a short value on a small phone', {}, 256, 1, 'beside'],
  ['a long value there', { display: '1112.5' }, 256, 1, 'beneath'],
  ['larger text', {}, 326, 1.5, 'beneath'],
  ['a critical value on a phone', { marks: ['critical'] }, 326, 1, 'beneath'],
  ['a critical value in a wide window', { marks: ['critical'] }, 656, 1, 'beside'],
  ['values that were not judged', { flag: 'none' }, 326, 1, 'none'],
])('the flags of a table with %s', (_, latest, width, textScale, place) => {
  const earlier = { display: '9', flag: 'none', marks: [] };
  expect(flagPlace([earlier, { ...earlier, flag: 'low', ...latest }], width, textScale)).toBe(
    place,
  );
});
