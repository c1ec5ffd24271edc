import { calendarDate, recordId } from '@lab/core/api/fields';
import type { Database } from '../../infra/database';
import { ExplainedError } from '../../infra/explained-error';
import { normalisePhone } from '../auth/phone-number';
import { orderByNumber } from '../orders/order-by-number';

export interface Filters {
  order?: string;
  operator?: string;
  since?: string;
}

const ENTRIES_AT_ONCE = 1000;

async function operatorId(db: Database, phoneOrId: string): Promise<string> {
  if (recordId.safeParse(phoneOrId).success) return phoneOrId;
  const phone = normalisePhone(phoneOrId);
  const user = await db('users').where({ phone }).first<{ id: string } | undefined>('id');
  if (!user) throw new ExplainedError(`${phone} has no account.`);
  return user.id;
}

export async function printAuditLog(
  db: Database,
  { order, operator, since }: Filters,
): Promise<void> {
  if (!order && !operator) throw new ExplainedError('Give --order or --operator.');
  if (since && !calendarDate.safeParse(since).success) {
    throw new ExplainedError('--since takes a date as YYYY-MM-DD.');
  }
  const orderId = order ? (await orderByNumber(db, order)).id : null;
  const entries = db('auditLog')
    .leftJoin('users', 'users.id', 'operatorId')
    .select('auditLog.id', 'at', 'action', db.raw('coalesce(phone, operator_id::text) as who'))
    .select(
      db.raw(
        `array(select number from orders where orders.id = any (order_ids)
               and orders.id = coalesce(?, orders.id)) as numbers`,
        [orderId],
      ),
    )
    .orderBy('auditLog.id')
    .limit(ENTRIES_AT_ONCE);
  if (orderId) entries.whereRaw('order_ids @> array[?::uuid]', [orderId]);
  if (operator) entries.where({ operatorId: await operatorId(db, operator) });
  if (since) entries.where('at', '>=', `${since}T00:00:00Z`);

  type Entry = { id: string; at: Date; action: string; who: string; numbers: string[] };
  for (let after: string | undefined = '0'; after;) {
    const page = (await entries.clone().where('auditLog.id', '>', after)) as Entry[];
    for (const { at, who, action, numbers } of page) {
      console.log([at.toISOString(), who, action, numbers.join(' ')].join('\t'));
    }
    after = page.at(-1)?.id;
  }
}
