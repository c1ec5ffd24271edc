import { dateIn } from '@lab/core/rules/calendar';
import { DAY_MS } from '@lab/core/rules/durations';
import { preparedQuery, type Transaction } from '../../infra/database';
import type { Part } from './hl7/message';
import { readTime } from './hl7/read-time';
import type { FedOrder } from './matching/fed-order';

/** The lab's clock, or its idea of the time zone, may be this far ahead. */
const CLOCK_SLACK_MS = DAY_MS;

export const awaitsWork = ({ status }: FedOrder): boolean =>
  status === 'preliminary' || status === 'confirmed' || status === 'sample_taken';

/** OBR-7, else the time that the order has, else OBX-14. Null if the patient can't have come then. */
export function samplingTime({ requests }: Part, order: FedOrder, now: Date): Date | null {
  const { timezone, takenAt, birthDate } = order;
  const observed = takenAt ? [] : requests.flatMap(({ rows }) => rows.map((row) => row.observedAt));
  const stamp = [...requests.map(({ sampledAt }) => sampledAt), ...observed].find(Boolean) ?? '';
  const time = readTime(stamp, timezone)?.toJSDate();
  if (!time) return takenAt ?? now;
  const day = dateIn(timezone, time);
  if (day < birthDate || time.getTime() > now.getTime() + CLOCK_SLACK_MS) return null;
  const knownBetter = takenAt && /^\d{8}$/.test(stamp) && dateIn(timezone, takenAt) === day;
  return knownBetter ? takenAt : time;
}

const move = preparedQuery(
  `update orders set status = 'in_progress', taken_at = :takenAt, in_progress_at = :now,
     confirmed_at = coalesce(confirmed_at, greatest(created_at, :takenAt)), updated_at = :now
   where id = :id`,
);

/** The lab has the sample, whichever steps the desk has recorded. */
export async function startWork(
  trx: Transaction,
  id: string,
  takenAt: Date,
  now: Date,
): Promise<void> {
  await move(trx, { id, takenAt, now });
}
