import type { CatalogueRange } from '../api/catalogue';
import { chooseRange, type Subject } from './range-choice';

type Causes = Pick<CatalogueRange, 'deviationCauses' | 'deviationCausesEn'>;

const distinctCauses = (ranges: readonly Causes[]): Causes[] =>
  [...new Map(ranges.map((range) => [range.deviationCauses, range])).values()].filter(
    (range) => range.deviationCauses,
  );

/** The causes given with a person's own bands or, if those give none, with any band. */
export function causesFor(ranges: readonly CatalogueRange[], subject: Subject): Causes[] {
  const { applied, conditional } = chooseRange(ranges, subject);
  const own = distinctCauses(applied ? [applied, ...conditional] : conditional);
  return own.length > 0 ? own : distinctCauses(ranges);
}
