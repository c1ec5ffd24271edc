import Decimal from 'decimal.js';

export const COMPARATORS = ['<', '<=', '>', '>='] as const;
export type Comparator = (typeof COMPARATORS)[number];

interface NumericValue {
  kind: 'number';
  comparator: Comparator | null;
  /** As the lab gave them, with a decimal point: `5.20`, `05.100`, `1.5e3`. */
  digits: string;
}

export type Value = NumericValue | { kind: 'text'; text: string };

export interface RefusedValue {
  kind: 'refused';
  message:
    | 'Enter a value'
    | 'Enter a number such as 5.2 or <0.5'
    | 'This number is too large'
    | 'This number has too many digits';
}

const NUMBER = /^(<=|>=|<|>)?\s*([+-]?)(\d+(?:\.\d+)?|\.\d+)(e[+-]?\d{1,4})?$/i;
const TITRE = /^(?:<=|>=|<|>)?\s*\d+\s*:\s*\d+$/;
const SPELLINGS: Record<string, string> = { '≤': '<=', '≥': '>=', '−': '-', ',': '.' };
const LARGEST = new Decimal('1e15');
const MAX_DIGITS = 40;

const refuse = (message: RefusedValue['message']): RefusedValue => ({ kind: 'refused', message });

/** Reads a measured value: the whole of it, or none. A titre is text. */
export function parseValue(given: string | number): Value | RefusedValue {
  const typed = typeof given === 'number' ? new Decimal(given).toFixed() : given.trim();
  if (typed === '') return refuse('Enter a value');
  const plain = typed.replace(/[≤≥−,]/g, (sign) => SPELLINGS[sign] ?? sign);
  if (TITRE.test(plain)) return { kind: 'text', text: typed };

  const [, comparator, sign = '', mantissa, exponent = ''] = NUMBER.exec(plain) ?? [];
  if (mantissa === undefined) return refuse('Enter a number such as 5.2 or <0.5');
  // A bare `.5` is easily read as 5.
  const digits = sign + mantissa.replace(/^\./, '0.') + exponent;
  const number = new Decimal(digits);
  if (number.abs().gt(LARGEST)) return refuse('This number is too large');
  if (Math.max(mantissa.length, number.decimalPlaces()) > MAX_DIGITS) {
    return refuse('This number has too many digits');
  }
  return { kind: 'number', comparator: (comparator as Comparator | undefined) ?? null, digits };
}

/** The digits of one end of a range, or null if it is not a plain number. */
export function parseBound(given: string | number): string | null {
  const bound = parseValue(given);
  return bound.kind === 'number' && bound.comparator === null ? bound.digits : null;
}

export const displayOf = (value: Value): string =>
  value.kind === 'text' ? value.text : (value.comparator ?? '') + value.digits;
