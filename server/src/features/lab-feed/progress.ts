import type { Request } from './hl7/message';
import { intentOf, isAttachment } from './hl7/row-status';
import type { Judged } from './matching/judge-row';
import type { MatchedRequest } from './matching/match-catalogue';
import type { Memory } from './matching/memory';

/** A corrected OBR may hold the changed rows alone, and then says nothing of the rest. */
const isFinal = ({ status, rows }: Request): boolean =>
  status === 'F' || (status === 'C' && rows.some((row) => row.status === 'F'));

const leavesValueOpen = ({ row, verdict }: Judged): boolean =>
  ['pending', 'withdrawal'].includes(intentOf(row)) ||
  (['ambiguous', 'unshowable', 'conflict'].includes(verdict) && !isAttachment(row));

export function testsToClose(requests: MatchedRequest[], judged: Judged[]): string[] {
  return [...new Set(requests.flatMap(({ named }) => named ?? []))]
    .filter((test) => {
      const own = requests.filter(({ named }) => named === test).map(({ request }) => request);
      const rows = judged.filter(({ request }) => own.includes(request));
      const isOver = (request: Request): boolean =>
        isFinal(request) || (request.status === 'X' && rows.length > 0);
      // Closed with nothing to show, a test would vanish from the report.
      const hasOutcome = test.hasResults || rows.some(({ verdict }) => verdict === 'publish');
      return hasOutcome && own.every(isOver) && !rows.some(leavesValueOpen);
    })
    .map(({ id }) => id);
}

/** Rows that the order doesn't call for keep it open until each is answered, or its OBR is over. */
export function progressAfter(
  memory: Memory,
  requests: MatchedRequest[],
  judged: Judged[],
): Pick<Memory, 'pending' | 'finished'> {
  const finished = new Set(memory.finished);
  const pending = new Map(memory.pending.map((each) => [each.key, each]));
  for (const { request } of requests) {
    const own = judged.filter((each) => each.request === request);
    const isOver = isFinal(request) || request.status === 'X';
    if (isOver && !own.some(({ row }) => intentOf(row) === 'pending')) finished.add(request.code);
    for (const { key, row, analyte } of own) {
      if (!key || analyte?.ordered || isAttachment(row)) continue;
      if (intentOf(row) === 'pending') pending.set(key, { key, service: request.code });
      else pending.delete(key);
    }
  }
  for (const { key, intent } of memory.statements) if (intent !== 'pending') pending.delete(key);
  return {
    pending: [...pending.values()].filter(({ service }) => !finished.has(service)),
    finished: [...finished],
  };
}
