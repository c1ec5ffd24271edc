import type { InputOf } from '@lab/core/api/endpoint';
import type * as api from '@lab/core/api/lab-feed';
import { comparePatients, waysOut } from '@lab/core/rules/waiting-result';
import { ApiError } from '../../../http/api-error';
import { preparedQuery } from '../../../infra/database';
import type { DbAndClock } from '../../../infra/deps';
import type { Actor } from '../../access/actor';
import { lockOrder } from '../../access/order-access';
import { patientOf } from '../../orders/order-row';
import { notPublishable } from '../../results/publish';
import { applyPart } from '../apply-part';
import { ARRIVAL, withCopies, type Arrival } from '../arrival';
import { noteAssignment } from '../matching/find-orders';
import { applyLaterWord } from './apply-later-word';
import { closeWaiting, openWaiting } from './visible-waiting';

const findArrival = preparedQuery<Arrival>(
  `select ${ARRIVAL} from ${withCopies()} where message.id = :id`,
);

/** Publishes a waiting item on its own order, or on the one that the operator names. */
export function releaseWaiting(
  { db, now }: DbAndClock,
  actor: Actor,
  id: string,
  {
    orderId: chosenId,
    replacements = [],
    expectedVersion,
  }: InputOf<typeof api.releaseWaiting>['body'],
): Promise<void> {
  return db.transaction(async (trx) => {
    const deps = { db: trx, now };
    const item = await openWaiting(trx, actor, id);
    const { part, messageId, heldRows } = item;
    const orderId = chosenId ?? item.orderId;
    const ways = waysOut(item.reason);
    const way =
      orderId !== item.orderId ? 'assign' : ways.includes('replace') ? 'replace' : 'release';
    if (!part || !orderId || !ways.includes(way)) {
      throw new ApiError(409, 'not_releasable', "This item can't be published in that way");
    }

    const order = await lockOrder(deps, actor, orderId, `${way} lab message ${messageId}`);
    if (order.status === 'cancelled') throw notPublishable(order);
    if (comparePatients(part.patient, patientOf(order)) === 'different') {
      const message = "The sex or birth date differs from the order's patient";
      throw new ApiError(409, 'patient_differs', message);
    }

    await closeWaiting(deps, actor, id, { outcome: 'released' });
    if ((expectedVersion ?? order.reportVersion) !== order.reportVersion) {
      throw new ApiError(409, 'value_changed', 'The report has changed since it was listed');
    }
    if (way === 'assign') await noteAssignment(trx, part, orderId);
    const [arrival] = (await findArrival(trx, { id: messageId })) as [Arrival];
    const overrule = heldRows?.map((row, place) => ({ row, replacement: replacements[place] }));
    await applyPart(deps, orderId, { arrival, part, vouched: true, overrule });
    if (way !== 'replace') await applyLaterWord(deps, actor, { ...item, part }, orderId);
  });
}
