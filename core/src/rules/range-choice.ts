import type { Sex } from '../api/fields';
import { ageInDays, ageInYears } from './age';
import { DAYS_A_YEAR } from './durations';

/** Whom a catalogue range is for. Both ages are inside the band. */
export interface Band {
  sex: Sex | 'any';
  ageMinYears: number;
  ageMaxYears: number;
  /** Something that the app can't know, such as a phase of the cycle. */
  condition?: string | null;
}

/** A person on the day that their sample was taken. */
export interface Subject {
  sex: Sex;
  wholeYears: number;
  exactYears: number;
}

export interface RangeChoice<Range> {
  /** The range that judges a value. */
  applied: Range | null;
  /** One range for each condition. It judges nothing until an operator accepts it. */
  conditional: Range[];
}

export const subjectOn = (person: { sex: Sex; birthDate: string }, date: string): Subject => ({
  sex: person.sex,
  wholeYears: ageInYears(person.birthDate, date),
  exactYears: ageInDays(person.birthDate, date) / DAYS_A_YEAR,
});

function covers({ sex, ageMinYears, ageMaxYears }: Band, subject: Subject): boolean {
  const ageAgainst = (bound: number): number =>
    Number.isInteger(bound) ? subject.wholeYears : subject.exactYears;
  return (
    (sex === 'any' || sex === subject.sex) &&
    ageAgainst(ageMinYears) >= ageMinYears &&
    ageAgainst(ageMaxYears) <= ageMaxYears
  );
}

const closestFirst = (a: Band, b: Band): number =>
  Number(a.sex === 'any') - Number(b.sex === 'any') || b.ageMinYears - a.ageMinYears;

export function chooseRange<Range extends Band>(
  ranges: readonly Range[],
  subject: Subject,
): RangeChoice<Range> {
  const covering = ranges.filter((range) => covers(range, subject)).sort(closestFirst);
  const isClosestOfItsCondition = (range: Range): boolean =>
    range === covering.find(({ condition }) => condition === range.condition);
  // A broader band must not judge those for whom the lab has said that it depends.
  const closest = covering.filter((range) => closestFirst(range, covering[0] ?? range) === 0);
  return {
    applied: closest.find(({ condition }) => !condition) ?? null,
    conditional: covering.filter((range) => range.condition && isClosestOfItsCondition(range)),
  };
}

/** Whether some person falls in both bands with nothing to choose between them. */
export const bandsTie = (a: Band, b: Band): boolean =>
  a.sex === b.sex && a.ageMinYears === b.ageMinYears && (a.condition ?? '') === (b.condition ?? '');
