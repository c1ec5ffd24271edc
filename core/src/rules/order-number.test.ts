import fc from 'fast-check';
import { orderNumberFrom, readOrderNumber, splitScan } from './order-number';

test("the check digit is Luhn's", () => expect(orderNumberFrom('7992739871')).toBe('7992-7398713'));

test('two numbers never differ in one digit alone, and each reads back as printed', () =>
  fc.assert(
    fc.property(fc.stringMatching(/^\d{7,11}$/), fc.nat(6), fc.nat(9), (digits, place, slip) => {
      fc.pre(digits[place] !== String(slip));
      const number = orderNumberFrom(digits);
      const neighbour = orderNumberFrom([...digits].with(place, slip).join(''));
      expect(neighbour.at(-1)).not.toBe(number.at(-1));
      expect(readOrderNumber(` № ${number.replace('-', ' – ')}\n`)).toBe(number);
    }),
  ));

test.each(['4807', 'Соколова', '4807-22x6', '+79161234567'])('%s is no number', (typed) =>
  expect(readOrderNumber(typed)).toBeNull(),
);

test('a number scanned into a value is told apart from it by its check digit', () => {
  const number = orderNumberFrom('4807221');
  expect(splitScan(`5,20${number}`)).toEqual({ before: '5,20', number });
  expect(splitScan('1000-5000')).toBeNull();
});
