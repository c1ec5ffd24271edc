import type { DbAndClock } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { openOrder } from '../access/order-access';

/** A version published after the one on screen stays new. */
export async function markReportSeen(
  deps: DbAndClock,
  actor: Actor,
  orderId: string,
  version = Infinity,
): Promise<void> {
  const { reportVersion } = await openOrder(deps, actor, orderId, 'see report');
  const seenReportVersion = Math.min(version, reportVersion);
  await deps
    .db('orders')
    .where({ id: orderId })
    .where('seenReportVersion', '<', seenReportVersion)
    .update({ seenReportVersion });
}
