// A result's row on its way into the `results` table, and out of it.
import type { Range } from '@lab/core/api/results';
import type { Flag, Mark } from '@lab/core/rules/flag';
import type { ResultRow } from '@lab/core/rules/result-row';
import type { Comparator, Value } from '@lab/core/rules/value';
import { isoInstant } from '../../infra/database';

const COLUMNS = [
  'seq',
  'version',
  'published_at',
  'key',
  'state',
  'test_id',
  'analyte_id',
  'name',
  'name_en',
  'comparator',
  'digits',
  'text_value',
  'text_value_en',
  'unit',
  'unit_en',
  'ucum',
  'range_low',
  'range_high',
  'range_text',
  'range_condition',
  'range_condition_en',
  'own_range',
  'conditional_ranges',
  'flag',
  'marks',
  'expected_text',
  'expected_text_en',
  'loinc',
  'method',
  'comment',
  'reason',
] as const;
type Column = (typeof COLUMNS)[number];

export const COLUMN_LIST = COLUMNS.join(', ');

export function toColumns(row: ResultRow): Record<Column, unknown> {
  const { value, range } = row;
  const number = value?.kind === 'number' ? value : undefined;
  return {
    seq: row.seq,
    version: row.version,
    published_at: row.publishedAt,
    key: row.key,
    state: row.state,
    test_id: row.testId,
    analyte_id: row.analyteId,
    name: row.name,
    name_en: row.nameEn,
    comparator: number?.comparator,
    digits: number?.digits,
    text_value: value?.kind === 'text' ? value.text : undefined,
    text_value_en: row.textValueEn,
    unit: row.unit,
    unit_en: row.unitEn,
    ucum: row.ucum,
    range_low: range?.low,
    range_high: range?.high,
    range_text: range?.text,
    range_condition: range?.condition,
    range_condition_en: range?.conditionEn,
    own_range: row.ownRange,
    conditional_ranges: row.conditionalRanges,
    flag: row.flag,
    marks: row.marks,
    expected_text: row.expectedText,
    expected_text_en: row.expectedTextEn,
    loinc: row.loinc,
    method: row.method,
    comment: row.comment,
    reason: row.reason,
  };
}

/** A row as an array of texts, which PostgreSQL writes much faster than an object. */
export type PackedRow = (string | null)[];

const asText = (column: Column): string =>
  column === 'published_at' ? isoInstant(column) : `${column}::text`;

export const PACKED_ROW = `array[${COLUMNS.map(asText).join(', ')}]`;

const PLACES = new Map(COLUMNS.map((column, place) => [column, place]));

type Read = (column: Column) => string | null;

function readValue(read: Read): Value | null {
  const [digits, text] = [read('digits'), read('text_value')];
  if (digits === null) return text === null ? null : { kind: 'text', text };
  return { kind: 'number', comparator: read('comparator') as Comparator | null, digits };
}

function readRange(read: Read): Range | null {
  const range = {
    low: read('range_low'),
    high: read('range_high'),
    text: read('range_text'),
    condition: read('range_condition'),
    conditionEn: read('range_condition_en'),
  };
  return (range.low ?? range.high ?? range.text) === null ? null : range;
}

export function unpackRow(packed: PackedRow): ResultRow {
  const read: Read = (column) => packed[PLACES.get(column)!] ?? null;
  return {
    seq: Number(read('seq')),
    version: Number(read('version')),
    publishedAt: read('published_at')!,
    key: read('key')!,
    state: read('state') as ResultRow['state'],
    testId: read('test_id'),
    analyteId: read('analyte_id'),
    name: read('name')!,
    nameEn: read('name_en'),
    value: readValue(read),
    textValueEn: read('text_value_en'),
    unit: read('unit')!,
    unitEn: read('unit_en'),
    ucum: read('ucum'),
    range: readRange(read),
    ownRange: read('own_range') === 'true',
    conditionalRanges: JSON.parse(read('conditional_ranges')!) as Range[],
    flag: read('flag') as Flag,
    marks: (read('marks')!.match(/\w+/g) ?? []) as Mark[],
    expectedText: read('expected_text'),
    expectedTextEn: read('expected_text_en'),
    loinc: read('loinc'),
    method: read('method'),
    comment: read('comment'),
    reason: read('reason'),
  };
}
