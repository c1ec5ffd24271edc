import fc from 'fast-check';
import { discounted, sumOf } from './money';

const cents = fc.bigInt({ min: 0n, max: 999_999_999_999n });
const asMoney = (amount) => `${amount / 100n}.${String(amount % 100n).padStart(2, '0')}`;

test('halves round up', () => {
  expect(discounted('8.70', 5)).toBe('8.27');
  expect(discounted('2.01', 50)).toBe('1.01');
});

test('a discount agrees with arithmetic in whole cents', () =>
  fc.assert(
    fc.property(cents, fc.nat(100), (price, percent) => {
      const expected = (price * BigInt(100 - percent) + 50n) / 100n;
      expect(discounted(asMoney(price), percent)).toBe(asMoney(expected));
    }),
  ));

test('so does a sum', () =>
  fc.assert(
    fc.property(fc.array(cents, { maxLength: 50 }), (amounts) => {
      expect(sumOf(amounts.map(asMoney))).toBe(asMoney(amounts.reduce((a, b) => a + b, 0n)));
    }),
  ));
