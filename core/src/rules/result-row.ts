import type { Range } from '../api/results';
import type { Flag, Mark } from './flag';
import type { Value } from './value';

/** What one version of a value says. */
export interface ResultContent {
  key: string;
  state: 'final' | 'not_performed' | 'withdrawn';
  /** Null if the value belongs to no ordered test. */
  testId: string | null;
  analyteId: string | null;
  name: string;
  nameEn: string | null;
  /** Only a final row has one. */
  value: Value | null;
  textValueEn: string | null;
  unit: string;
  unitEn: string | null;
  ucum: string | null;
  range: Range | null;
  /** The range came with the value, not from the catalogue. */
  ownRange: boolean;
  conditionalRanges: Range[];
  flag: Flag;
  marks: Mark[];
  expectedText: string | null;
  expectedTextEn: string | null;
  loinc: string | null;
  method: string | null;
  /** Of what was not performed, why not. */
  comment: string | null;
  /** Why this row replaces the one before it. */
  reason: string | null;
}

/** Rows are only appended: the last one with a key is that value's present state. */
export interface ResultRow extends ResultContent {
  seq: number;
  /** The version of the report that the row came with. */
  version: number;
  publishedAt: string;
}

export interface OrderedTest {
  testId: string;
  name: string;
  nameEn: string | null;
  sensitive: boolean;
  turnaroundDays: number;
  analyteIds: string[];
  /** The lab has said that no more values will come. */
  closed: boolean;
}

/** A value that the order calls for. */
export interface Slot {
  key: string;
  analyteId: string | null;
  test: OrderedTest;
}

export const latestByKey = <Row extends { key: string }>(rows: readonly Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.key, row]));

/**
 * An analyte's key is its id. One that two tests share has one slot, under the sensitive test if
 * either is. A test with no analytes in the catalogue has a single slot of its own.
 */
export function slotsOf(tests: readonly OrderedTest[]): Map<string, Slot> {
  const slots = new Map<string, Slot>();
  for (const test of [...tests].sort((a, b) => Number(b.sensitive) - Number(a.sensitive))) {
    for (const analyteId of test.analyteIds.length > 0 ? test.analyteIds : [null]) {
      const key = analyteId ?? `test:${test.testId}`;
      if (!slots.has(key)) slots.set(key, { key, analyteId, test });
    }
  }
  return slots;
}

/** The order is complete when there are none. */
export function awaitedSlots(
  tests: readonly OrderedTest[],
  rows: readonly ResultContent[],
): Slot[] {
  const answered = new Set<string | null>();
  for (const { state, key, analyteId } of latestByKey(rows).values()) {
    if (state !== 'withdrawn') answered.add(key).add(analyteId);
  }
  return [...slotsOf(tests).values()].filter(({ key, test }) => !test.closed && !answered.has(key));
}

/** Sorts the values of a test as the catalogue lists them, and leaves any others at the end. */
export function inCatalogueOrder<Item extends { analyteId: string | null }>(
  items: Item[],
  analyteIds: readonly (string | null)[],
): Item[] {
  const places = new Map(analyteIds.map((id, place) => [id, place]));
  const place = ({ analyteId }: Item): number => places.get(analyteId) ?? places.size;
  return items.sort((a, b) => place(a) - place(b));
}
