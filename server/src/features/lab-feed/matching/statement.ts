import { displayOf } from '@lab/core/rules/value';
import { digestOf } from '../digest';
import type { Request, Row } from '../hl7/message';
import { intentOf } from '../hl7/row-status';

/** The same for two rows that say the same. Only its time tells one withdrawal from the next. */
export function statementDigest(row: Row, { reportedAt }: Request): string {
  const { value, unit, range, flags, notes } = row;
  const intent = intentOf(row);
  if (intent === 'withdrawal') return digestOf([intent, reportedAt, value && displayOf(value)]);
  return digestOf([intent, value && displayOf(value), unit, range?.text, flags, notes]);
}
