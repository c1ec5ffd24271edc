import type { Range } from '@lab/core/api/results';
import type { Mark } from '@lab/core/rules/flag';
import type { ResultRow } from '@lab/core/rules/result-row';
import type { Comparator } from '@lab/core/rules/value';

type Maybe = string | null;

/** A row as an array of texts, which PostgreSQL writes much faster than an object. */
export type PackedRow = [
  seq: string,
  version: string,
  publishedAt: string,
  key: string,
  state: ResultRow['state'],
  testId: Maybe,
  analyteId: Maybe,
  name: string,
  nameEn: Maybe,
  comparator: Comparator | null,
  digits: Maybe,
  textValue: Maybe,
  unit: string,
  unitEn: Maybe,
  low: Maybe,
  high: Maybe,
  text: Maybe,
  condition: Maybe,
  conditionEn: Maybe,
  ownRange: string,
  conditionalRanges: string,
  flag: ResultRow['flag'],
  marks: string,
  expectedText: Maybe,
  expectedTextEn: Maybe,
  loinc: Maybe,
  method: Maybe,
  comment: Maybe,
  reason: Maybe,
];

/** SQL for a timestamp as `toISOString` would write it. */
export const instant = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"')`;

export const PACKED_ROW = `array[
  seq::text, version::text, ${instant('published_at')}, key, state, test_id::text,
  analyte_id::text, name, name_en, comparator, digits, text_value, unit, unit_en,
  range_low::text, range_high::text, range_text, range_condition, range_condition_en,
  own_range::text, conditional_ranges::text, flag, array_to_string(marks, ','),
  expected_text, expected_text_en, loinc, method, comment, reason]`;

export function unpackRow([
  seq,
  version,
  publishedAt,
  key,
  state,
  testId,
  analyteId,
  name,
  nameEn,
  comparator,
  digits,
  textValue,
  unit,
  unitEn,
  low,
  high,
  text,
  condition,
  conditionEn,
  ownRange,
  conditionalRanges,
  flag,
  marks,
  expectedText,
  expectedTextEn,
  loinc,
  method,
  comment,
  reason,
]: PackedRow): ResultRow {
  const answer = textValue === null ? null : ({ kind: 'text', text: textValue } as const);
  return {
    seq: Number(seq),
    version: Number(version),
    publishedAt,
    key,
    state,
    testId,
    analyteId,
    name,
    nameEn,
    value: digits === null ? answer : { kind: 'number', comparator, digits },
    unit,
    unitEn,
    range: (low ?? high ?? text) === null ? null : { low, high, text, condition, conditionEn },
    ownRange: ownRange === 'true',
    conditionalRanges: JSON.parse(conditionalRanges) as Range[],
    flag,
    marks: marks === '' ? [] : (marks.split(',') as Mark[]),
    expectedText,
    expectedTextEn,
    loinc,
    method,
    comment,
    reason,
  };
}
