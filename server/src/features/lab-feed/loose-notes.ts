import { digestOf } from '../../infra/digest';
import { blankRow, type Row } from './hl7/message';
import { intentOf } from './hl7/row-status';
import type { Judged } from './matching/judge-row';
import type { MatchedRequest } from './matching/match-catalogue';
import { carrierOf, joinNotes } from './to-observations';

/** A note beside such a row is as preliminary, is the withdrawal's reason, or waits with it. */
const accountsForNote = ({ row, verdict }: Judged): boolean =>
  ['pending', 'withdrawal'].includes(intentOf(row)) || verdict === 'conflict';

/** The new notes on an OBR that no value carried into the report, as rows for the operators. */
export function looseNotes(
  requests: MatchedRequest[],
  judged: Judged[],
  seenBefore: string[],
): { rows: Row[]; seen: string[] } {
  const rows: Row[] = [];
  const seen = [...seenBefore];
  for (const { request } of requests) {
    const text = joinNotes(request.notes);
    if (!text) continue;
    const digest = digestOf([request.code, text]);
    const own = judged.filter((each) => each.request === request);
    if (seen.includes(digest) || (own.length > 0 && own.every(accountsForNote))) continue;
    seen.push(digest);
    if (carrierOf(request, own)) continue;
    rows.push({ ...blankRow(request, 'F'), value: { kind: 'text', text } });
  }
  return { rows, seen };
}
