import { isDeepStrictEqual } from 'node:util';
import type { ResultEntry } from '@lab/core/api/results-entry';
import { readRange } from '@lab/core/rules/range-in-force';
import { parseValue, type Value } from '@lab/core/rules/value';
import type { Observation } from './observation';
import type { Fault } from './refuse-results';

export type Unreadable = Omit<Fault, 'name'>;

// 0 is a value, and an empty field is not.
const isFilled = <Field>(field: Field | '' | null | undefined): field is Field =>
  field != null && field !== '';

/** A comparator may be in the value, beside it, or both. */
function valueOf({ value, textValue, comparator }: ResultEntry): Value | Pick<Fault, 'problem'> {
  const read = textValue ? ({ kind: 'text', text: textValue } as const) : parseValue(value ?? '');
  if (read.kind === 'refused') {
    return { problem: isFilled(value) ? `${read.message} (got ${value})` : read.message };
  }
  if (!comparator) return read;
  if (read.kind === 'text') {
    return /^[<>≤≥]/.test(read.text) ? read : { ...read, text: comparator + read.text };
  }
  if (!read.comparator || read.comparator === comparator) return { ...read, comparator };
  return { problem: 'The value and comparator disagree' };
}

function readEntry(entry: ResultEntry, commonReason?: string | null): Observation | Unreadable {
  const { value, textValue, notPerformed, withdraw, rangeLow, rangeHigh, comment } = entry;
  const key = entry.key ?? entry.analyteId;
  const reason = entry.reason || commonReason;
  if (!key) return { key: 'analyteId', problem: 'Fill in this field' };
  if ([value, textValue, notPerformed, withdraw || null].filter(isFilled).length > 1) {
    return { key, problem: 'Give only one of value, textValue, notPerformed and withdraw' };
  }
  if (withdraw) return { key, reason, state: 'withdrawn' };
  if (notPerformed) return { key, reason, state: 'not_performed', comment: notPerformed };

  const read = valueOf(entry);
  if ('problem' in read) return { key, ...read };
  const typed = readRange(rangeLow, rangeHigh);
  if ('problem' in typed) return { key, ...typed };
  const acceptCondition = entry.acceptCondition || undefined;
  const unit = entry.unit || undefined;
  return { key, reason, state: 'final', value: read, unit, ...typed, acceptCondition, comment };
}

/** What an operator sent, as `publish` takes it. */
export function readEntries(
  results: ResultEntry[],
  reason?: string | null,
): { observations: Observation[]; unreadable: Unreadable[] } {
  const observations = new Map<string, Observation>();
  const unreadable: Unreadable[] = [];
  for (const entry of results) {
    const read = readEntry(entry, reason);
    const { key } = read;
    if ('problem' in read) unreadable.push(read);
    else if (isDeepStrictEqual(read, observations.get(key) ?? read)) observations.set(key, read);
    else unreadable.push({ key, problem: 'It is listed twice, with different values' });
  }
  return { observations: [...observations.values()], unreadable };
}
