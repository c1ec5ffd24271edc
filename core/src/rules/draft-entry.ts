import type { Range } from '../api/results';
import {
  MAX_VALUE_LENGTH,
  type DraftEntry,
  type ResultEntry,
  type SheetRow,
} from '../api/results-entry';
import { flagOf, type Flag } from './flag';
import { doubtAbout, type Doubt } from './plausibility';
import { rangeInForce, readRange } from './range-in-force';
import { isSameUnit } from './unit';
import { displayOf, parseValue, type Value } from './value';

interface Measured {
  value: Value;
  range: Range | null;
  flag: Flag;
  comment: string | null;
}

/** What a row of the entry sheet would say if its draft were published. */
export type Outcome = {
  /** Whether that differs from what the patient sees now. */
  changed: boolean;
} & (
  | { kind: 'empty' | 'withdrawn' }
  | { kind: 'refused'; message: string }
  | { kind: 'not_performed'; reason: string | null }
  | ({ kind: 'value'; doubt: Doubt | null } & Measured)
);

// The server trims texts and may reorder fields.
const statement = (entry: DraftEntry | undefined): string =>
  JSON.stringify(
    Object.entries(entry ?? {})
      .filter(([name, field]) => name !== 'key' && field !== undefined)
      .map(([name, field]) => [name, String(field).trim()])
      .sort(),
  );

export const isSameEntry = (a: DraftEntry | undefined, b: DraftEntry | undefined): boolean =>
  a === b || statement(a) === statement(b);

/** An entry with only a key stands for a row in which nothing is typed. */
export const isBlank = (entry: DraftEntry | undefined): boolean => isSameEntry(entry, undefined);

type RangeFields = Pick<DraftEntry, 'rangeLow' | 'rangeHigh' | 'acceptCondition'>;

/** Why a typed range can't be used, if it can't. */
export function rangeProblem({ rangeLow, rangeHigh }: RangeFields): string | undefined {
  const typed = readRange(rangeLow, rangeHigh);
  const chosen = 'problem' in typed ? typed : rangeInForce(typed, {});
  return 'problem' in chosen ? chosen.problem : undefined;
}

/** A row's unit follows its published value, which the lab's system or a withdrawal may change. */
const unitProblem = (
  row: SheetRow,
  { unit = row.unit }: Partial<DraftEntry>,
): string | undefined =>
  isSameUnit(unit, row.unit) ? undefined : 'The unit has changed. Type the value again';

/** After a change of patient, the condition that the draft accepts may be gone. */
const conditionOf = (row: SheetRow, { acceptCondition }: RangeFields): string | undefined =>
  row.conditionalRanges.find(({ condition }) => condition === acceptCondition) && acceptCondition;

export function rangeOf(row: SheetRow, entry: RangeFields = {}): Range | null {
  const { current, ownRange } = row;
  const chosen = rangeInForce(
    { ...readRange(entry.rangeLow, entry.rangeHigh), acceptCondition: conditionOf(row, entry) },
    {
      published: current && { ...current, ownRange },
      listed: { applied: row.range, conditional: row.conditionalRanges },
    },
  );
  return 'problem' in chosen ? null : chosen.range;
}

export const isAwaited = (row: SheetRow): boolean =>
  !row.current && !row.notPerformed && !row.omitted;

/** Whether words are a usual answer. Elsewhere they are a slip, and are refused. */
export const takesText = (row: SheetRow, entry?: DraftEntry): boolean =>
  row.answers.length > 0 ||
  !!(entry?.textValue ?? row.expectedText ?? row.current?.textValue) ||
  (!row.unit && !row.range && row.conditionalRanges.length === 0);

/** Sorts what is typed into a row's one field into a number or a text. */
export function typedValue(
  row: SheetRow,
  typed: string,
  before?: DraftEntry,
): Pick<DraftEntry, 'value' | 'unit' | 'textValue'> {
  const meansNumber = /^[\s\d.,<>=≤≥]*$/.test(typed) || parseValue(typed).kind === 'number';
  const isText = row.answers.includes(typed.trim()) || typed.length > MAX_VALUE_LENGTH;
  return isText || (takesText(row, before) && !meansNumber)
    ? { textValue: typed }
    : { value: typed, unit: row.unit };
}

/** The one usual answer that begins with these letters, in either language. */
export function completedAnswer(row: SheetRow, typed = ''): string | undefined {
  const beginning = typed.trim().toLowerCase();
  const [answer, another] = row.answers.filter((each, place) =>
    [each, row.answersEn[place]].some((words) => words?.toLowerCase().startsWith(beginning)),
  );
  return /\p{L}/u.test(beginning) && !another && answer !== typed ? answer : undefined;
}

export function outcomeOf(row: SheetRow, entry: Partial<DraftEntry> = {}): Outcome {
  const { current, previous } = row;
  const reason = entry.notPerformed?.trim();
  if (reason)
    return { kind: 'not_performed', reason, changed: reason !== row.notPerformed?.reason };

  const typed = entry.textValue ?? entry.value;
  const given = (typed ?? current?.display ?? '').trim();
  if (!given) {
    if (current) return { kind: 'withdrawn', changed: true };
    if (row.notPerformed) return { kind: 'not_performed', ...row.notPerformed, changed: false };
    return { kind: 'empty', changed: false };
  }

  const isText = typed === undefined ? current?.value === null : entry.textValue !== undefined;
  const value = isText ? ({ kind: 'text', text: given } as const) : parseValue(given);
  if (value.kind === 'refused') return { ...value, changed: true };
  const message = unitProblem(row, entry) ?? rangeProblem(entry);
  if (message) return { kind: 'refused', message, changed: true };

  const range = rangeOf(row, entry);
  const kept = displayOf(value) === current?.display ? current : null;
  const comment = (entry.comment ?? kept?.comment)?.trim() || null;
  const sameRange = (['low', 'high', 'text', 'condition'] as const).every(
    (field) => range?.[field] === kept?.range?.[field],
  );
  return {
    kind: 'value',
    value,
    range,
    comment,
    flag: flagOf(value, range),
    doubt: kept || entry.confirmed ? null : doubtAbout(value, range, previous?.value ?? null),
    changed: !kept || !sameRange || comment !== (kept.comment?.trim() || null),
  };
}

/** Whether an entry is published by now, or repeats the value `typedOver` that is now withdrawn. */
export function isSpent(row: SheetRow, entry?: DraftEntry, typedOver?: string | null): boolean {
  const outcome = outcomeOf(row, entry);
  const repeats = outcome.kind === 'value' && displayOf(outcome.value) === typedOver;
  return !outcome.changed || (repeats && !row.current && !row.notPerformed);
}

export const blocksReview = (outcome: Outcome): boolean =>
  outcome.kind === 'refused' || (outcome.kind === 'value' && outcome.doubt !== null);

export interface Change {
  row: SheetRow;
  entry: DraftEntry;
  outcome: Outcome;
}

/** What a draft would change, in the sheet's order. */
export function changesIn(
  rows: readonly SheetRow[],
  entries: ReadonlyMap<string, DraftEntry>,
): Change[] {
  return rows.flatMap((row) => {
    const entry = entries.get(row.key);
    const outcome = entry && outcomeOf(row, entry);
    return entry && outcome?.changed ? [{ row, entry, outcome }] : [];
  });
}

export const REVISIONS = ['correction', 'withdrawal'] as const;
export type Revision = (typeof REVISIONS)[number];

/** What a change does to a published value. Where it is replaced, only the operator can tell. */
export function revisionOf({ row: { current }, outcome }: Change): Revision | 'either' | null {
  if (!current) return null;
  if (outcome.kind === 'withdrawn') return 'withdrawal';
  const stays = outcome.kind === 'value' && displayOf(outcome.value) === current.display;
  return stays ? 'correction' : 'either';
}

/** Another patient's value is taken back, not replaced. The right one follows by itself. */
export const asWithdrawal = (change: Change): Change => ({
  ...change,
  outcome: { kind: 'withdrawn', changed: true },
});

export function toResultEntry({ row, entry, outcome }: Change): ResultEntry {
  const { key, notPerformed, rangeLow, rangeHigh, comment } = entry;
  if (outcome.kind === 'withdrawn') return { key, withdraw: true };
  if (outcome.kind !== 'value') return { key, notPerformed };
  const { value } = outcome;
  const acceptCondition = conditionOf(row, entry);
  const reading = value.kind === 'text' ? { textValue: value.text } : { value: displayOf(value) };
  return { key, ...reading, rangeLow, rangeHigh, acceptCondition, comment };
}
