import fc from 'fast-check';
import { framed, frameReader } from './frames';

const cut = (bytes, places) =>
  [0, ...places.map((place) => place % (bytes.length + 1)).sort((a, b) => a - b)].map(
    (from, index, all) => bytes.subarray(from, all[index + 1]),
  );
const read = (chunks, maxBytes = 1000) =>
  chunks
    .flatMap(frameReader(maxBytes))
    .map(({ bytes, tooLarge }) => [bytes.toString('hex'), tooLarge]);
const hex = (text) => Buffer.from(text).toString('hex');

test('two joined frames are read the same when split at any two bytes', () => {
  const texts = ['MSH|Жук\r', 'a\x1cb\x1c'];
  const stream = Buffer.concat(
    texts.flatMap((text) => [framed(Buffer.from(text)), Buffer.from('\n')]),
  );
  for (let first = 0; first <= stream.length; first++) {
    for (let second = first; second <= stream.length; second++) {
      expect(read(cut(stream, [first, second]))).toEqual(texts.map((text) => [hex(text), false]));
    }
  }
});

test('a frame over the limit keeps its beginning, and the next is whole', () => {
  const stream = Buffer.from('\x0b12345\x1c\r\x0bcut short\x0b1234\x1c\r');
  expect(read([stream], 4)).toEqual([
    [hex('1234'), true],
    [hex('1234'), false],
  ]);
});

test('any bytes, cut anywhere, give the frames that a pattern finds in the whole', () => {
  const bytes = fc.array(fc.constantFrom(0x0b, 0x1c, 0x0d, 0x41, 0xd0), { size: 'medium' });
  fc.assert(
    fc.property(bytes, fc.array(fc.nat()), (values, places) => {
      const spelt = values.map((value) => value.toString(16).padStart(2, '0')).join(' ');
      const expected = [...spelt.matchAll(/0b ((?:(?!0b).. )*?)1c 0d/g)]
        .map(([, inner]) => inner.replaceAll(' ', ''))
        .map((inner) => [inner.slice(0, 6), inner.length > 6]);
      expect(read(cut(Buffer.from(values), places), 3)).toEqual(expected);
    }),
    { numRuns: 2000 },
  );
});
