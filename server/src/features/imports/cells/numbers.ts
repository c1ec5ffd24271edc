import { parseBound } from '@lab/core/rules/value';
import { Decimal } from 'decimal.js';
import { refuse, withPlainDashes, type Cell, type CellContext } from './cell';

const PLAIN = /^(\d*)(?:[.,](\d+))?$/;
const GROUPED = [
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d+))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
];
const EXPONENT = /^-?\d(?:[.,](\d+))?e([+-]?\d\d?)$/i;
const THOUSANDS_OR_DECIMALS = /^\D?[1-9]\d{0,2}[.,]\d{3}$/;

/** The number with a point and no grouping, keeping every decimal digit. */
function digitsOf(cell: string): string {
  const signed = withPlainDashes(cell);
  const [, shown = '', exponent] = EXPONENT.exec(signed) ?? [];
  if (exponent) {
    const decimals = shown.length - Number(exponent);
    if (decimals < 0) refuse(cell, 'has lost digits in a spreadsheet; write the number in full');
    return digitsOf(new Decimal(signed.replace(',', '.')).toFixed(decimals));
  }
  const unsigned = signed.replace(/^[+-]/, '');
  const [, whole, decimals] =
    PLAIN.exec(unsigned) ?? GROUPED.map((form) => form.exec(unsigned)).find(Boolean) ?? [];
  if (!whole && !decimals) refuse(cell, 'is not a number');
  const integer = whole?.replace(/^0+|\D/g, '') || '0';
  const digits = decimals ? `${integer}.${decimals}` : integer;
  return signed.startsWith('-') && Number(digits) !== 0 ? `-${digits}` : digits;
}

function refuseIfAmbiguous(cell: string, advice: string): void {
  if (!THOUSANDS_OR_DECIMALS.test(cell)) return;
  const readings = `${cell.replace(/[.,]/, '')} or ${Number(digitsOf(cell))}`;
  refuse(cell, `is ambiguous: it may be ${readings}; ${advice}`);
}

function within(cell: string, digits: string, min: number, max: number): string {
  const value = Number(digits);
  return value >= min && value <= max ? digits : refuse(cell, `is not between ${min} and ${max}`);
}

const writeDecimal = (digits: string, { decimalComma }: CellContext): string =>
  decimalComma ? digits.replace('.', ',') : digits;

export const wholeNumber = (max: number): Cell<number> => ({
  holds: 'number',
  read(cell) {
    refuseIfAmbiguous(cell, 'write only digits');
    const value = Number(within(cell, digitsOf(cell), 0, max));
    return Number.isInteger(value) ? value : refuse(cell, 'is not a whole number');
  },
  write: String,
});

export const percent: Cell<number> = {
  holds: 'number',
  read(cell, context) {
    if (/^0[.,]\d*[1-9]\d*$/.test(cell)) {
      refuse(cell, 'is not a whole percentage; write 15 for 15%');
    }
    return wholeNumber(100).read(cell.replace(/\s*%$/, ''), context);
  },
  write: String,
};

export const degrees = (limit: number): Cell<number> => ({
  read: (cell) => Number(within(cell, digitsOf(cell.replace(/°$/, '')), -limit, limit)),
  write: (value, context) => writeDecimal(new Decimal(value).toFixed(), context),
});

const MAX_AGE_YEARS = 999;

export const years: Cell<string> = {
  read: (cell) => new Decimal(within(cell, digitsOf(cell), 0, MAX_AGE_YEARS)).toFixed(),
  write: writeDecimal,
};

/** Three decimals are usual here (urine density is 1.005), so only a comma can be in doubt. */
export const bound: Cell<string> = {
  holds: 'number',
  read(cell, { decimalComma }) {
    if (!decimalComma && cell.includes(',')) refuseIfAmbiguous(cell, 'write one of those');
    return parseBound(digitsOf(cell)) ?? refuse(cell, 'has too many digits');
  },
  write: writeDecimal,
};

export interface Money {
  /** With two decimals, as PostgreSQL prints it. */
  amount: string;
  /** Of the currency, where the cell has one. */
  sign?: string;
}

const ROUBLES = ['р', 'руб', 'рублей'];
const SIGNS_OF_COUNTRY: Record<string, string[]> = {
  RU: ['₽', 'rub', 'rur', ...ROUBLES],
  KZ: ['₸', 'kzt', 'тг', 'тенге'],
  BY: ['br', 'byn', ...ROUBLES],
  AM: ['֏', 'amd', 'драм'],
  KG: ['\u20c0', 'kgs', 'сом'],
};
const SIGNS = new Set([...Object.values(SIGNS_OF_COUNTRY).flat(), '$', 'usd', '€', 'eur']);
const CURRENCY_SIGN = /^[\p{L}\p{Sc}]+|[\p{L}\p{Sc}]+\.?$/u;
const STORED_AMOUNT = /^[1-9]\d{0,9}\.\d\d$/;
const MAX_AMOUNT = 9_999_999_999.99;

export const money: Cell<Money> = {
  holds: 'number',
  read(cell) {
    if (STORED_AMOUNT.test(cell)) return { amount: cell };
    const sign = CURRENCY_SIGN.exec(cell)?.[0].toLowerCase().replace('.', '');
    const number = sign && SIGNS.has(sign) ? cell.replace(CURRENCY_SIGN, '').trim() : cell;
    const digits = digitsOf(number);
    if (digits.startsWith('-')) refuse(cell, 'is negative');
    refuseIfAmbiguous(number, 'write it with two decimals');
    const [whole, decimals = ''] = within(cell, digits, 0, MAX_AMOUNT).split('.');
    if (/[1-9]/.test(decimals.slice(2))) refuse(cell, 'has more than two decimals; round it');
    return { amount: `${whole}.${decimals.padEnd(2, '0').slice(0, 2)}`, sign };
  },
  write: ({ amount }, context) => writeDecimal(amount, context),
};

/** What is wrong with a sum whose sign is not that of its city's currency. */
export const wrongCurrency = ({ sign }: Money, country: string): string | undefined =>
  sign && !SIGNS_OF_COUNTRY[country]?.includes(sign)
    ? `"${sign}" is not the currency of a city in ${country}`
    : undefined;
