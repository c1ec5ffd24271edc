import type { Intent } from '@lab/core/api/lab-feed';
import { displayOf } from '@lab/core/rules/value';
import { digestOf } from '../../../infra/digest';
import type { Arrival } from '../arrival';
import type { Request, Row } from '../hl7/message';
import { intentOf } from '../hl7/row-status';
import type { Statement } from './memory';

export const isRevision = (intent: Intent): boolean =>
  intent === 'correction' || intent === 'withdrawal';

/** The same for two rows that say the same. Only its time tells one withdrawal from the next. */
export function statementDigest(row: Row, { reportedAt }: Request): string {
  const { value, unit, range, flags, notes } = row;
  const intent = intentOf(row);
  if (intent === 'withdrawal') return digestOf([intent, reportedAt, value && displayOf(value)]);
  return digestOf([intent, value && displayOf(value), unit, range?.text, flags, notes]);
}

/** OBR-22, OBX-19 and MSH-7, the most telling first. A withdrawal comes from no analysis. */
export function timesOf(row: Row, request: Request, { sentAt }: Arrival): Statement['times'] {
  const analysedMs = intentOf(row) === 'withdrawal' ? null : row.analysedMs;
  return [request.reportedMs, analysedMs, sentAt?.getTime() ?? null];
}

/** A statement, or a row that waits. */
type Said = Pick<Statement, 'messageId'> & Partial<Pick<Statement, 'key' | 'intent' | 'times'>>;

/** By the first stamp that both have and that differs. With none, neither is the later. */
function isStampedLater({ times = [] }: Said, other: Said): boolean {
  const leads = times.map((time, place) => (time ? time - (other.times?.[place] ?? time) : 0));
  return (leads.find(Boolean) ?? 0) > 0;
}

const goesByStamps = ({ intent }: Said): boolean =>
  !!intent && (isRevision(intent) || intent === 'pending');

/** A first report neither overtakes nor is overtaken, whatever its stamps. */
export const isLater = (said: Said, other: Said): boolean =>
  goesByStamps(said) && goesByStamps(other) && isStampedLater(said, other);

/** Whether the lab stamped it before what was last applied to its value, first reports included. */
export function isOlderThanApplied(statements: Statement[], said: Said): boolean {
  const applied = statements.findLast(
    ({ key, intent }) => key === said.key && intent !== 'pending',
  );
  return !!applied && isStampedLater(applied, said);
}

export const isOvertaken = (statements: Statement[], said: Said): boolean =>
  statements.some((each) => each.key === said.key && isLater(each, said));

/** Whether a correction or withdrawal has come since, which its stamps don't show to be older. */
export const isRevisedAfter = (statements: Statement[], said: Said): boolean =>
  statements.some(
    (each) =>
      each.key === said.key &&
      isRevision(each.intent) &&
      each.messageId > said.messageId &&
      !isLater(said, each),
  );
