import { preparedQuery } from '../../infra/database';
import type { Deps } from '../../infra/deps';
import { applyPart } from './apply-part';
import { ARRIVAL, withCopies, type Arrival } from './arrival';
import type { Charset } from './hl7/charset';
import type { Part } from './hl7/message';
import { readMessage } from './hl7/read-message';
import { findOrders } from './matching/find-orders';
import { addWaiting } from './waiting/add-waiting';

const GIVE_UP_AFTER = { failures: 5, ms: 60_000 };
const PENDING_AT_ONCE = 200;

const claim = preparedQuery(
  `update lab_messages message set state = 'done'
   where id = :id and state = 'pending' and not exists (
     select from lab_messages where state = 'pending' and id < message.id and refs && message.refs)
   returning id`,
);

/**
 * Applies a stored message, whole or not at all. False if that is done already, or if an earlier
 * message with one of its order or filler numbers has to go first.
 */
export function processMessage(
  { db, now }: Deps,
  arrival: Arrival,
  parts: Part[],
): Promise<boolean> {
  return db.transaction(async (trx) => {
    if ((await claim(trx, { id: arrival.id })).length === 0) return false;
    for (const { orderId, part } of await findOrders(trx, parts)) {
      if (orderId) await applyPart({ db: trx, now }, orderId, { arrival, part });
      else await addWaiting(trx, arrival, { reason: 'no_order', part });
    }
    return true;
  });
}

type Stored = Arrival & { bytes: Buffer; charset: Charset; receivedAt: Date };

/** In the end a message goes to the operators, so that it holds up its order no longer. */
function noteFailure({ db, now }: Deps, message: Stored): Promise<void> {
  const waitedMs = now().getTime() - message.receivedAt.getTime();
  return db.transaction(async (trx) => {
    const pending = () => trx('labMessages').where({ id: message.id, state: 'pending' });
    const [noted] = await pending()
      .increment('failures')
      .returning<{ failures: number }[]>('failures');
    if (!noted || noted.failures < GIVE_UP_AFTER.failures || waitedMs < GIVE_UP_AFTER.ms) return;
    await pending().update({ state: 'failed', digest: null });
    await addWaiting(trx, message, { reason: 'failed' });
  });
}

const listPending = preparedQuery<{ id: string }>(
  `select id from lab_messages
   where state = 'pending' and (:refs::text[] is null or refs && :refs)
   order by id limit ${PENDING_AT_ONCE}`,
);

const readPending = preparedQuery<Stored>(
  `select ${ARRIVAL}, bytes, charset, received_at
   from ${withCopies()} where message.id = :id and state = 'pending'`,
);

/** Applies what a crash or an error left stored, oldest first: all, or those that share `refs`. */
export async function finishPending(deps: Deps, refs: string[] | null = null): Promise<void> {
  for (const { id } of await listPending(deps.db, { refs })) {
    const [message] = await readPending(deps.db, { id });
    if (!message) continue;
    try {
      await processMessage(deps, message, readMessage(message.bytes, message.charset));
    } catch (error) {
      deps.reportError(error);
      await noteFailure(deps, message);
    }
  }
}
