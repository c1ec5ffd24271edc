import { isDeepStrictEqual } from 'node:util';
import type { Range } from '@lab/core/api/results';
import { flagOf, type Mark } from '@lab/core/rules/flag';
import { rangeInForce, type RangeStatement } from '@lab/core/rules/range-in-force';
import type { ResultContent, Slot } from '@lab/core/rules/result-row';
import { isSameUnit, isUnitOf } from '@lab/core/rules/unit';
import type { Value } from '@lab/core/rules/value';
import Decimal from 'decimal.js';
import { answerInEnglish } from './answer-in-english';
import type { PatientAnalyte } from './read-analytes';

/** What an operator or the lab's system says of one value. */
export type Observation = RangeStatement & {
  /**
   * Names the value within its order. An ordered analyte's key is its id. Any other key also
   * names the value's trend, unless `analyteId` is given, so it should come from the lab's code.
   */
  key: string;
  /** These three are needed only with a key that the order doesn't call for. */
  testId?: string | null;
  analyteId?: string | null;
  name?: string;
  /** Left out, the published unit or else the catalogue's. */
  unit?: string;
  loinc?: string | null;
  method?: string | null;
  /** Left out, these two stay for as long as the value does. */
  marks?: Mark[];
  /** Of what was not performed, why not. */
  comment?: string | null;
  /** Needed to change or withdraw a published value. */
  reason?: string | null;
} & ({ state: 'final'; value: Value } | { state: 'not_performed' | 'withdrawn' });

interface Surroundings {
  /** The last row with the observation's key. */
  before: ResultContent | undefined;
  slot: Slot | undefined;
  analyte: PatientAnalyte | undefined;
  /** The patient has changed, so a range from the catalogue is chosen again. */
  rejudge: boolean;
}

type Problem = { problem: string };

function unitFor(
  { unit }: Observation,
  { before, analyte }: Surroundings,
): Pick<ResultContent, 'unit' | 'unitEn'> {
  const listed = (spelling: string): boolean => !!analyte && isUnitOf(analyte, spelling);
  const fits = (known: { unit: string } | undefined): boolean =>
    !!known &&
    (unit === undefined || isSameUnit(known.unit, unit) || (listed(known.unit) && listed(unit)));
  const known = [before?.value ? before : undefined, analyte].find(fits);
  return { unit: known?.unit ?? unit ?? before?.unit ?? '', unitEn: known?.unitEn ?? null };
}

export function nameFor(
  { name }: Pick<Observation, 'name'>,
  { before, slot, analyte }: Omit<Surroundings, 'rejudge'>,
): Pick<ResultContent, 'name' | 'nameEn'> | undefined {
  return analyte ?? (name ? { name, nameEn: null } : (before ?? slot?.test));
}

/** The row that an observation stands for, with all that it left to the catalogue filled in. */
export function contentOf(observation: Observation, around: Surroundings): ResultContent | Problem {
  const { before, slot, analyte, rejudge } = around;
  const named = nameFor(observation, around);
  if (!named) return { problem: 'This analyte is not in the order' };
  const value = observation.state === 'final' ? observation.value : null;
  const unit = unitFor(observation, around);
  const published = before?.value && before.unit === unit.unit ? before : undefined;
  const inSameUnit = analyte && isUnitOf(analyte, unit.unit) ? analyte : undefined;
  const ranges = value
    ? rangeInForce(observation, { published, listed: inSameUnit?.ranges, rejudge })
    : { range: null, ownRange: false, conditionalRanges: [] };
  if ('problem' in ranges) return ranges;

  const kept =
    before?.state === observation.state && isDeepStrictEqual(before.value, value) ? before : null;
  const { marks = kept?.marks ?? [], comment = kept?.comment ?? null } = observation;
  const veilingTestId = slot?.test.sensitive ? slot.test.testId : null;
  return {
    key: observation.key,
    state: observation.state,
    testId: before?.testId ?? veilingTestId ?? observation.testId ?? slot?.test.testId ?? null,
    analyteId: analyte?.id ?? null,
    name: named.name,
    nameEn: named.nameEn,
    value,
    textValueEn: analyte && value?.kind === 'text' ? answerInEnglish(value.text, analyte) : null,
    ...unit,
    ucum: inSameUnit?.ucum ?? null,
    ...ranges,
    flag: value ? flagOf(value, ranges.range) : 'none',
    marks: [...new Set(marks)].sort(),
    expectedText: analyte?.expectedText ?? null,
    expectedTextEn: analyte?.expectedTextEn ?? null,
    loinc: observation.loinc ?? before?.loinc ?? analyte?.loinc ?? null,
    method: observation.method ?? before?.method ?? null,
    comment: comment || null,
    reason: observation.reason || null,
  };
}

function statement(row: ResultContent): unknown[] {
  const exactly = ({ low, high, text, condition }: Range): unknown[] => [
    [low, high].map((end) => end && new Decimal(end).toString()),
    text,
    condition,
  ];
  const ranges = [row.range && exactly(row.range), row.conditionalRanges.map(exactly)];
  return [row.state, row.value, row.unit, ranges, row.marks, row.comment];
}

export const saysTheSame = (a: ResultContent, b: ResultContent): boolean =>
  isDeepStrictEqual(statement(a), statement(b));
