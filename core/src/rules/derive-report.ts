import type { Correction, Reading, Report, ReportGroup, ReportItem, Result } from '../api/results';
import { addDays, dateIn } from './calendar';
import { isOutOfRange } from './flag';
import { awaitedSlots, inCatalogueOrder, type OrderedTest, type ResultRow } from './result-row';
import { displayOf, type Value } from './value';

type Heading = Pick<
  Report,
  | 'orderId'
  | 'orderNumber'
  | 'dependantId'
  | 'patient'
  | 'timezone'
  | 'orderedAt'
  | 'takenAt'
  | 'version'
>;

export interface ReportSource {
  heading: Heading;
  seenVersion: number;
  /** An order may be open with nothing awaited, and a completed one may await a withdrawn value. */
  completed: boolean;
  /** When an operator last changed who the patient is. */
  patientCorrectedAt: string | null;
  tests: readonly OrderedTest[];
  /** Oldest first. */
  rows: readonly ResultRow[];
  /** By analyte id, for those still awaited. */
  analyteNames: ReadonlyMap<string, Pick<ReportItem, 'name' | 'nameEn'>>;
  /** Accepted mails, newest first. */
  mails: readonly { to: string; sentAt: string; version: number }[];
}

interface Standing {
  analyteId: string | null;
  row: ResultRow;
  corrections: Correction[];
}

type Dates = Pick<Report, 'publishedAt' | 'correctedAt' | 'withdrawnAt'>;

const readingOf = (row: ResultRow, value: Value): Reading => ({
  display: displayOf(value),
  displayEn: row.textValueEn,
  unit: row.unit,
  unitEn: row.unitEn,
  range: row.range,
  flag: row.flag,
  marks: row.marks,
});

/** A withdrawal takes the value's whole history with it: that was another patient's too. */
function replay(rows: readonly ResultRow[]): { standing: Standing[]; dates: Dates } {
  const byKey = new Map<string, Standing>();
  const dates: Dates = { publishedAt: null, correctedAt: null, withdrawnAt: null };
  for (const row of rows) {
    const { key, analyteId, reason, publishedAt: at } = row;
    const before = byKey.get(key);
    const corrections = before?.corrections ?? [];
    if (row.state === 'withdrawn') {
      byKey.delete(key);
      dates.withdrawnAt = at;
      continue;
    }
    if (before?.row.value) {
      corrections.unshift({ at, reason, was: readingOf(before.row, before.row.value) });
      dates.correctedAt = at;
    } else {
      dates.publishedAt = at;
    }
    byKey.set(key, { analyteId, row, corrections });
  }
  return { standing: [...byKey.values()], dates };
}

const toNumber = (digits: string | null | undefined): number | null =>
  digits == null ? null : Number(digits);

function toResult(
  { orderId, takenAt }: Heading,
  { row, corrections }: Standing,
  value: Value,
  sensitive: boolean,
): Result {
  return {
    id: `${orderId}.${row.seq}`,
    orderId,
    key: row.key,
    analyteId: row.analyteId,
    name: row.name,
    nameEn: row.nameEn,
    value: value.kind === 'number' ? Number(value.digits) : null,
    comparator: value.kind === 'number' ? value.comparator : null,
    textValue: value.kind === 'text' ? value.text : null,
    rangeLow: toNumber(row.range?.low),
    rangeHigh: toNumber(row.range?.high),
    conditionalRanges: row.conditionalRanges,
    expectedText: row.expectedText,
    expectedTextEn: row.expectedTextEn,
    loinc: row.loinc,
    ucum: row.ucum,
    method: row.method,
    comment: row.comment,
    sensitive,
    corrections,
    takenAt,
    publishedAt: row.publishedAt,
    ...readingOf(row, value),
  };
}

// Nothing says what such values reveal, so they are veiled.
const NO_TEST = { testId: null, name: null, nameEn: null, sensitive: true, analyteIds: [] };

function groupByTest(source: ReportSource, standing: Standing[]): ReportGroup[] {
  const { heading, tests, rows, analyteNames } = source;
  const awaited = awaitedSlots(tests, rows);
  return [...tests, NO_TEST].map(({ testId, name, nameEn, sensitive, analyteIds }) => {
    const lists = { results: [], notPerformed: [], awaited: [] };
    const group: ReportGroup = { testId, name, nameEn, sensitive, expectedOn: null, ...lists };
    const own = standing.filter(({ row }) => row.testId === testId);
    for (const item of inCatalogueOrder(own, analyteIds)) {
      const { key, analyteId, name, nameEn, value, comment: reason } = item.row;
      const { corrections } = item;
      if (value) group.results.push(toResult(heading, item, value, sensitive));
      else group.notPerformed.push({ key, analyteId, name, nameEn, reason, corrections });
    }
    for (const { key, analyteId, test } of awaited) {
      if (test.testId !== testId) continue;
      const { name, nameEn } = analyteNames.get(key) ?? test;
      group.awaited.push({ key, analyteId, name, nameEn });
      group.expectedOn ??= addDays(dateIn(heading.timezone, heading.takenAt), test.turnaroundDays);
    }
    return group;
  });
}

const sizeOf = ({ results, notPerformed, awaited }: ReportGroup): number =>
  results.length + notPerformed.length + awaited.length;

/** The one report that the screens, the PDF, the mail and the export all show. */
export function deriveReport(source: ReportSource): Report {
  const { heading, rows, mails, patientCorrectedAt } = source;
  const { standing, dates } = replay(rows);
  const issuedAt = dates.correctedAt ?? rows[0]?.publishedAt;
  if (issuedAt && patientCorrectedAt && patientCorrectedAt > issuedAt) {
    dates.correctedAt = patientCorrectedAt;
  }
  const groups = groupByTest(source, standing).filter((group) => sizeOf(group) > 0);
  const [ready, total] = [standing.length, groups.reduce((sum, group) => sum + sizeOf(group), 0)];
  return {
    ...heading,
    ...dates,
    isNew: heading.version > source.seenVersion,
    groups,
    isPartial: !source.completed || ready < total,
    progress: { ready, total },
    outOfRange: resultsOf({ groups }).filter((each) => !each.sensitive && isOutOfRange(each))
      .length,
    sensitive: groups.some(({ sensitive }) => sensitive),
    mails: mails
      .filter((mail) => mail === mails.find(({ to }) => to === mail.to))
      .map(({ to, sentAt, version }) => ({ to, sentAt, changedSince: version < heading.version })),
  };
}

export function resultsOf({ groups }: Pick<Report, 'groups'>): Result[] {
  return groups.flatMap(({ results }) => results);
}

/** When the lab last corrected or withdrew anything, if it has. */
export const lastRevisedAt = ({ correctedAt, withdrawnAt }: Dates): string | undefined =>
  [correctedAt, withdrawnAt]
    .filter((at) => at !== null)
    .sort()
    .at(-1);
