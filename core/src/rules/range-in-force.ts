import type { Range } from '../api/results';
import { isInverted, type Bounds } from './flag';
import type { RangeChoice } from './range-choice';
import type { ResultContent } from './result-row';
import { parseBound } from './value';

/** What the sender of a value says of its range. */
export interface RangeStatement {
  /** Replaces the catalogue's. Null gives the catalogue's; left out, a published range stays. */
  range?: (Bounds & { text?: string | null }) | null;
  /** Judges by the catalogue's range with this condition. */
  acceptCondition?: string;
}

type Ranges = Pick<ResultContent, 'range' | 'ownRange' | 'conditionalRanges'>;
type Problem = { problem: string };
type TypedEnd = string | number | null | undefined;

interface Known {
  /** Those of the value that is replaced, if it has the same unit. */
  published?: Ranges | null;
  /** The catalogue's, for this patient and unit. */
  listed?: RangeChoice<Range>;
  /** The patient has changed, so a range from the catalogue is chosen again. */
  rejudge?: boolean;
}

/** Reads the two ends as an operator typed them. */
export function readRange(...ends: [TypedEnd, TypedEnd]): Pick<RangeStatement, 'range'> | Problem {
  if (ends.every((end) => end === undefined)) return {};
  const [low, high] = ends.map((end) =>
    end == null || String(end).trim() === '' ? undefined : parseBound(end),
  );
  if (low === null || high === null) return { problem: 'Enter the range as plain numbers' };
  return { range: { low: low ?? null, high: high ?? null } };
}

/** The range that judges a value: on the entry sheet, and again when it is published. */
export function rangeInForce(
  { range: given, acceptCondition }: RangeStatement,
  { published, listed, rejudge }: Known,
): Ranges | Problem {
  if (given && (given.low ?? given.high ?? given.text)) {
    if (isInverted(given)) return { problem: 'The range starts above its end' };
    const { low, high, text = null } = given;
    const range = { low, high, text, condition: null, conditionEn: null };
    return { range, ownRange: true, conditionalRanges: [] };
  }

  const publishedCondition = published?.range?.condition ?? undefined;
  const condition = acceptCondition ?? (given === undefined ? publishedCondition : undefined);
  const stays = published?.ownRange
    ? given === undefined && !acceptCondition
    : !rejudge && condition === publishedCondition;
  if (published && stays) {
    const { range, ownRange, conditionalRanges } = published;
    return { range, ownRange, conditionalRanges };
  }

  const { applied = null, conditional = [] } = listed ?? {};
  const accepted = conditional.find((each) => each.condition === condition);
  if (acceptCondition && !accepted) return { problem: 'No range has this condition' };
  const range = accepted ?? applied;
  return { range, ownRange: false, conditionalRanges: range ? [] : conditional };
}
