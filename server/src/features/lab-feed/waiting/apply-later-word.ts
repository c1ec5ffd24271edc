import { preparedQuery } from '../../../infra/database';
import type { InTransaction } from '../../../infra/deps';
import { digestOf } from '../../../infra/digest';
import type { Actor } from '../../access/actor';
import { applyPart } from '../apply-part';
import { ARRIVAL, withCopies, type Arrival } from '../arrival';
import type { Charset } from '../hl7/charset';
import type { Part, Request } from '../hl7/message';
import { readMessage } from '../hl7/read-message';
import { withdrawalsOf } from '../hl7/row-status';
import { numbersOf, referencesOf } from '../matching/find-orders';
import { closeWaiting, type WaitingRow } from './visible-waiting';

const findLater = preparedQuery<Arrival & { bytes: Buffer; charset: Charset }>(
  `select ${ARRIVAL}, bytes, charset from ${withCopies()}
   where refs && :refs and message.id > :messageId and state = 'done' order by 1`,
);

type Item = WaitingRow & { part: Part };

function isSameRequest(own: Request, later: Request): boolean {
  if (own.code !== later.code || own.filler !== later.filler) return false;
  if (!own.filler) return own.placers.join() === later.placers.join();
  return numbersOf(later).every((number) => numbersOf(own).includes(number));
}

/**
 * While an item waited, the lab may have corrected or withdrawn its values. What it said since of
 * the same requests and patient is applied in the same transaction, so the old values never show.
 */
export async function applyLaterWord(
  deps: InTransaction,
  actor: Actor,
  { part: released, messageId }: Item,
  orderId: string,
): Promise<void> {
  const isReleased = (later: Request): boolean =>
    released.requests.some((own) => isSameRequest(own, later));
  const isTheirs = ({ sender, patient }: Part): boolean =>
    digestOf([sender, patient]) === digestOf([released.sender, released.patient]);

  for (const message of await findLater(deps.db, { refs: referencesOf([released]), messageId })) {
    const items = await deps
      .db<Item>('labWaiting')
      .where('messageId', message.id)
      .whereNull('heldRows')
      .whereNotNull('part');
    const covered = items.filter(({ part }) => isTheirs(part) && part.requests.every(isReleased));
    for (const { id, outcome } of covered) {
      if (!outcome) await closeWaiting(deps, actor, id, { outcome: 'released' });
    }
    const dismissed = covered.some(({ outcome }) => outcome === 'dismissed');
    const requests = readMessage(message.bytes, message.charset).flatMap((part) => {
      const later = part.sender === released.sender ? part.requests.filter(isReleased) : [];
      // If an operator has dismissed it, or its patient differs, only the withdrawals count.
      return dismissed || !isTheirs(part) ? later.flatMap(withdrawalsOf) : later;
    });
    if (requests.length === 0) continue;
    await applyPart(deps, orderId, {
      arrival: message,
      part: { ...released, requests },
      vouched: true,
    });
  }
}
