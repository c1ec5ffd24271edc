// Money is a decimal string with two places, and never passes through a binary fraction.
import { Decimal } from 'decimal.js';

/** Halves round up: 8.70 less 5% is 8.27. */
export const discounted = (price: string, discountPercent: number): string =>
  new Decimal(price)
    .times(100 - discountPercent)
    .dividedBy(100)
    .toFixed(2, Decimal.ROUND_HALF_UP);

export const sumOf = (amounts: readonly string[]): string => Decimal.sum(0, ...amounts).toFixed(2);

export const difference = (amount: string, less: string): string =>
  Decimal.sub(amount, less).toFixed(2);

export const sameAmount = (one: string, other: string): boolean => new Decimal(one).equals(other);
