import { formatDecimal, formatMoney, formatNumericDate, formatTime } from './format';

test.each([
  ['5.20', '5,20', '5.20'],
  ['0.004', '0,004', '0.004'],
  ['<0.5', '<0,5', '<0.5'],
  ['>=90', '≥90', '≥90'],
  ['-2.5', '-2,5', '-2.5'],
  ['1:320', '1:320', '1:320'],
  ['rs1801133 c.665C>T', 'rs1801133 c.665C>T', 'rs1801133 c.665C>T'],
])('%s keeps its digits in both languages', (value, russian, english) => {
  expect([formatDecimal('ru', value), formatDecimal('en', value)]).toEqual([russian, english]);
});

test.each([
  ['ru', '1312.00', 'RUB', '1 312 ₽'],
  ['ru', '8.27', 'BYN', '8,27 Br'],
  ['ru', '-158.5', 'KGS', '−158,50 сом'],
  ['en', '9999999999.99', 'KZT', '9,999,999,999.99 ₸'],
])('money in %s: %s %s', (locale, amount, currency, shown) => {
  expect(formatMoney(locale, amount, currency).replaceAll('\u00a0', ' ')).toBe(shown);
});

test("a date is written day first, and a time by the city's clock", () => {
  expect(formatNumericDate('2027-03-05')).toBe('05.03.2027');
  expect(formatTime('Asia/Vladivostok', '2027-03-05T14:05:00Z')).toBe('00:05');
});
