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

/** The request with only its withdrawals, if it has any. */
export function withdrawalsOf(request: Request): Request[] {
  const rows = request.rows.filter((row) => intentOf(row) === 'withdrawal');
  return rows.length > 0 ? [{ ...request, status: '', rows }] : [];
}

export const isAttachment = ({ type }: Pick<Row, 'type'>): boolean =>
  type === 'ED' || type === 'RP';
