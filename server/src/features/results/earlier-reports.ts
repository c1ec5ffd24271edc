import type { Report, Result } from '@lab/core/api/results';
import { seriesOf } from '@lab/core/rules/result-history';
import type { DbAndClock } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { audit, visibleOrders } from '../access/order-access';
import { readLedgers } from './read-ledger';
import { toReports } from './read-report';

interface LastSeen {
  id: string;
  series: string;
  unit: string;
}

// Whatever is measured often is found among these, so a long history is rarely read whole.
const RECENT_ORDERS = 10;

/**
 * The few reports of the same person that `previousFinder` needs for `wanted`: for each analyte
 * and unit, the last one that shows it unveiled.
 */
export async function earlierReports(
  deps: DbAndClock,
  actor: Actor,
  { orderId, dependantId, takenAt }: Report,
  wanted: Pick<Result, 'key' | 'analyteId' | 'unit'>[],
): Promise<Report[]> {
  const { db } = deps;
  const history = visibleOrders(db, actor)
    .select('id', 'takenAt')
    .where('userId', db('orders').select('userId').where({ id: orderId }))
    .where({ dependantId })
    .where('takenAt', '<', takenAt);

  async function lastSeen(earlier: typeof history, sought: typeof wanted): Promise<LastSeen[]> {
    if (sought.length === 0) return [];
    const { rows } = await db.raw<{ rows: LastSeen[] }>(
      `select distinct on (series, unit) earlier.id, series, unit
       from :earlier as earlier, lateral (
         select distinct on (key) coalesce(analyte_id::text, key) as series, unit, state, test_id
         from results
         where order_id = earlier.id and coalesce(analyte_id::text, key) = any (:series)
         order by key, seq desc) as latest
       where state = 'final' and not (select sensitive from tests where id = test_id)
       order by series, unit, taken_at desc`,
      { earlier, series: sought.map(seriesOf) },
    );
    return rows;
  }

  const recent = history.clone().orderBy('takenAt', 'desc').limit(RECENT_ORDERS);
  const found = await lastSeen(recent, wanted);
  const seen = new Set(found.map(({ series, unit }) => `${series} ${unit}`));
  const missing = wanted.filter((each) => !seen.has(`${seriesOf(each)} ${each.unit}`));
  const ids = [...new Set([...found, ...(await lastSeen(history, missing))].map(({ id }) => id))];
  await audit(deps, actor, 'read previous values', ids);
  return toReports(db, await readLedgers(db, ids));
}
