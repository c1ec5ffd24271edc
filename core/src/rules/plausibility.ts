import { flagOf, type Bounds } from './flag';
import type { Value } from './value';

export interface Doubt {
  against: 'previous' | 'range';
  direction: 'above' | 'below';
  /** About how many times. Null for a zero or a negative, which has no such ratio. */
  times: number | null;
}

const FAR_TIMES = 3;
// Inside the range people vary widely, so only what looks like a slipped decimal mark is doubted.
const FAR_TIMES_INSIDE_RANGE = 8;

/** Why a typed value should be retyped or confirmed, if it should. */
export function doubtAbout(
  value: Value,
  range: Bounds | null,
  previous: number | null,
): Doubt | null {
  if (value.kind === 'text') return null;
  const number = Number(value.digits);
  const flag = flagOf(value, range);

  function compare(against: Doubt['against'], mark: number, farTimes: number): Doubt | null {
    const direction = number > mark ? 'above' : 'below';
    if (number <= 0) return { against, direction, times: null };
    const times = Math.max(number / mark, mark / number);
    return times >= farTimes ? { against, direction, times: Math.round(times) } : null;
  }

  if (previous !== null && previous > 0 && number > 0) {
    const farTimes = flag === 'normal' ? FAR_TIMES_INSIDE_RANGE : FAR_TIMES;
    const doubt = compare('previous', previous, farTimes);
    if (doubt) return doubt;
  }
  const [low, high] = [Number(range?.low), Number(range?.high)];
  if (flag === 'high' && high > 0) return compare('range', high, FAR_TIMES);
  if (flag === 'low' && (low >= 0 || number <= low * FAR_TIMES)) {
    return compare('range', low, FAR_TIMES);
  }
  return null;
}
