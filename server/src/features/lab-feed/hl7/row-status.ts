import type { Intent } from '@lab/core/api/lab-feed';
import type { Request, Row } from './message';

/** OBX-11, HL7's table 0085. */
const INTENTS: Record<string, Intent> = {
  F: 'final',
  U: 'final',
  C: 'correction',
  A: 'correction',
  B: 'correction',
  X: 'not_performed',
  W: 'withdrawal',
  D: 'withdrawal',
  P: 'pending',
  R: 'pending',
  S: 'pending',
  I: 'pending',
  O: 'no_result',
  N: 'no_result',
};

export const intentOf = ({ status }: Row): Intent => INTENTS[status] ?? 'unknown';

export const releasesValue = (row: Row): boolean => ['final', 'correction'].includes(intentOf(row));

/** An appended row, status B, may be a value of its own. */
export const replacesValue = ({ status }: Row): boolean => ['C', 'A', 'W', 'D'].includes(status);

/** Whether two rows of one code may be an old value and what the lab now says in its place. */
export const oneReplacesOther = (a: Row, b: Row): boolean =>
  intentOf(a) !== intentOf(b) &&
  [a, b].every((row) => replacesValue(row) || intentOf(row) === 'final');

/** The request with only its withdrawals, if it has any. */
export function withdrawalsOf(request: Request): Request[] {
  const rows = request.rows.filter((row) => intentOf(row) === 'withdrawal');
  return rows.length > 0 ? [{ ...request, status: '', rows }] : [];
}

export const isAttachment = ({ type }: Pick<Row, 'type'>): boolean =>
  type === 'ED' || type === 'RP';
