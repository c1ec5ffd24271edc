import type { Replacement } from '@lab/core/api/lab-feed';
import { ApiError } from '../../http/api-error';
import type { Transaction } from '../../infra/database';
import { publish } from '../results/publish';
import type { Request } from './hl7/message';
import { intentOf, isAttachment } from './hl7/row-status';
import type { FedOrder } from './matching/fed-order';
import type { Judged } from './matching/judge-row';
import type { MatchedRequest } from './matching/match-catalogue';
import { toObservations } from './to-observations';

export interface Locked {
  db: Transaction;
  now: () => Date;
}

/** A corrected OBR may hold the changed rows alone, and then says nothing of the rest. */
const isFinal = ({ status, rows }: Request): boolean =>
  status === 'F' || (status === 'C' && rows.some((row) => row.status === 'F'));

const leavesValueOpen = ({ row, verdict }: Judged): boolean =>
  ['pending', 'withdrawal'].includes(intentOf(row)) ||
  (['ambiguous', 'unshowable', 'conflict'].includes(verdict) && !isAttachment(row));

function testsToClose(requests: MatchedRequest[], judged: Judged[]): string[] {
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

/** Publishes what may be, and gives the rows back with those that `publish` refused as conflicts. */
export async function publishRows(
  deps: Locked,
  order: FedOrder,
  requests: MatchedRequest[],
  judged: Judged[],
  replacement?: Replacement,
): Promise<Judged[]> {
  const releases = judged.filter((each) => each.verdict === 'publish');
  const closeTestIds = testsToClose(requests, judged);
  if (releases.length + closeTestIds.length === 0) return judged;
  try {
    const observations = toObservations(releases, order.locale, replacement);
    await publish(deps, order, observations, { closeTestIds, guardWithdrawn: true });
    return judged;
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'reason_required')) throw error;
    const keys = new Set(error.details.keys as (string | undefined)[]);
    const rest = judged.map((each): Judged =>
      each.verdict === 'publish' && !each.revises && keys.has(each.key)
        ? { ...each, verdict: 'conflict' }
        : each,
    );
    return publishRows(deps, order, requests, rest, replacement);
  }
}
