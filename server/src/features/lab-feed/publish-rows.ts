import { ApiError } from '../../http/api-error';
import type { InTransaction } from '../../infra/deps';
import { publish } from '../results/publish';
import type { FedOrder } from './matching/fed-order';
import type { Judged } from './matching/judge-row';
import type { MatchedRequest } from './matching/match-catalogue';
import { testsToClose } from './progress';
import { toObservations } from './to-observations';

interface Options {
  /** Those that may close their tests. */
  requests: MatchedRequest[];
  moreToCome: boolean;
}

/** Publishes what may be, and gives the rows back with those that `publish` refused as conflicts. */
export async function publishRows(
  deps: InTransaction,
  order: FedOrder,
  judged: Judged[],
  options: Options,
): Promise<Judged[]> {
  const { requests, moreToCome } = options;
  const releases = judged.filter((each) => each.verdict === 'publish');
  const closeTestIds = testsToClose(requests, judged);
  const endsWait = order.memory.pending.length > 0 && !moreToCome;
  if (releases.length + closeTestIds.length === 0 && !endsWait) return judged;
  try {
    const observations = toObservations(releases, order.locale);
    await publish(deps, order, observations, { closeTestIds, moreToCome, guardWithdrawn: true });
    return judged;
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'reason_required')) throw error;
    const keys = new Set(error.details.keys as (string | undefined)[]);
    const rest = judged.map((each): Judged =>
      each.verdict === 'publish' && !each.revises && keys.has(each.key)
        ? { ...each, verdict: 'conflict', statement: undefined }
        : each,
    );
    return publishRows(deps, order, rest, options);
  }
}
