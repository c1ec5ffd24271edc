import type { Bounds } from '@lab/core/rules/flag';

/** Places along the bar, in percent. */
interface RangeBarGeometry {
  bandStart: number;
  bandEnd: number;
  marker: number;
}

const BAND = { start: 25, end: 75 };
const EDGE = 2;

/** The width of a one-sided range, which is measured from 0. */
const reach = (bound: number): number => Math.abs(bound) || 1;

function place(value: number, low: number | null, high: number | null): number | null {
  if (low !== null && high !== null) {
    const share = low === high && value === low ? 0.5 : (value - low) / (high - low);
    return BAND.start + (BAND.end - BAND.start) * share;
  }
  if (high !== null) return BAND.end * (1 + (value - high) / reach(high));
  return low === null ? null : BAND.start * (1 + (value - low) / reach(low));
}

/** Null where the range has no numeric end. */
export function rangeBarGeometry(value: number, { low, high }: Bounds): RangeBarGeometry | null {
  const marker = place(
    value,
    low === null ? null : Number(low),
    high === null ? null : Number(high),
  );
  if (marker === null) return null;
  return {
    bandStart: low === null ? 0 : BAND.start,
    bandEnd: high === null ? 100 : BAND.end,
    marker: Math.min(100 - EDGE, Math.max(EDGE, marker)),
  };
}
