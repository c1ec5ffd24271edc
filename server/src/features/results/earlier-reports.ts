import type { Report } from '@lab/core/api/results';
import { seriesOf } from '@lab/core/rules/result-history';
import type { Deps } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { audit, visibleOrders } from '../access/order-access';
import { readLedgers } from './read-ledger';
import { toReports } from './read-report';

/**
 * The few reports of the same person that `previousFinder` needs, out of a history of any
 * length: for each analyte and unit, the last one that shows it unveiled.
 */
export async function earlierReports(
  deps: Pick<Deps, 'db' | 'now'>,
  actor: Actor,
  { orderId, dependantId, takenAt, groups }: Report,
): Promise<Report[]> {
  const { db } = deps;
  const series = groups
    .flatMap(({ results, notPerformed, awaited }) => [...results, ...notPerformed, ...awaited])
    .map(seriesOf);
  const earlier = visibleOrders(db, actor)
    .select('id', 'takenAt')
    .where('userId', db('orders').select('userId').where({ id: orderId }))
    .where({ dependantId })
    .where('takenAt', '<', takenAt);
  const { rows } = await db.raw<{ rows: { id: string }[] }>(
    `select distinct on (series, unit) earlier.id
     from :earlier as earlier, lateral (
       select distinct on (key) coalesce(analyte_id::text, key) as series, unit, state, test_id
       from results
       where order_id = earlier.id and coalesce(analyte_id::text, key) = any (:series)
       order by key, seq desc) as latest
     where state = 'final' and not (select sensitive from tests where id = test_id)
     order by series, unit, taken_at desc`,
    { earlier, series },
  );
  const ids = [...new Set(rows.map(({ id }) => id))];
  await audit(deps, actor, 'read previous values', ids);
  return toReports(db, await readLedgers(db, ids));
}
