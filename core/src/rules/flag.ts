import Decimal from 'decimal.js';
import type { Value } from './value';

export const FLAGS = ['low', 'normal', 'high', 'none'] as const;
export type Flag = (typeof FLAGS)[number];

/** What the lab itself says of a value. The last three are a microbe's answer to a drug. */
export const MARKS = ['abnormal', 'critical', 'susceptible', 'intermediate', 'resistant'] as const;
export type Mark = (typeof MARKS)[number];

/** Decimal digits. A missing end is open, and both ends are inside the range. */
export interface Bounds {
  low: string | null;
  high: string | null;
}

/** A value with a comparator is flagged only if every number that it may stand for agrees. */
export function flagOf(value: Value, range: Bounds | null): Flag {
  if (value.kind === 'text' || !range) return 'none';
  const { low, high } = range;
  if (low === null && high === null) return 'none';

  const number = new Decimal(value.digits);
  const { comparator } = value;
  const isLow = low !== null && (comparator === '<' ? number.lte(low) : number.lt(low));
  const isHigh = high !== null && (comparator === '>' ? number.gte(high) : number.gt(high));

  if (comparator === '<' || comparator === '<=') {
    if (isLow) return 'low';
    // A range that starts at 0 is of something that can't be negative.
    const mayBeLow = low !== null && !new Decimal(low).isZero();
    return mayBeLow || isHigh ? 'none' : 'normal';
  }
  if (comparator === '>' || comparator === '>=') {
    if (isHigh) return 'high';
    return high !== null || isLow ? 'none' : 'normal';
  }
  return isLow ? 'low' : isHigh ? 'high' : 'normal';
}

export const isInverted = ({ low, high }: Bounds): boolean =>
  low !== null && high !== null && new Decimal(low).gt(high);

interface Judged {
  flag: Flag;
  marks: readonly Mark[];
}

/** The flag to show: what the lab marks as abnormal never looks normal. */
export function shownFlag({ flag, marks }: Judged): Flag | 'abnormal' {
  if (flag === 'low' || flag === 'high') return flag;
  return marks.includes('abnormal') || marks.includes('critical') ? 'abnormal' : flag;
}

export const isOutOfRange = (result: Judged): boolean =>
  !['normal', 'none'].includes(shownFlag(result));
