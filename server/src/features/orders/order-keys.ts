// Idempotency-Key. The caller holds the account's lock, so its retries come one at a time.
import { createHash } from 'node:crypto';
import type { NewOrder } from '@lab/core/api/orders';
import { ApiError } from '../../http/api-error';
import type { Transaction } from '../../infra/database';

interface OrderKey {
  userId: string;
  key: string;
  requestHash: Buffer;
}

export function orderKey(userId: string, key: string, request: NewOrder): OrderKey {
  const where =
    request.mode === 'office'
      ? request.officeId
      : [request.cityId, request.homeAddress, request.slotDate, request.slotWindow];
  const wanted = JSON.stringify([[...request.testIds].sort(), request.dependantId, where]);
  return { userId, key, requestHash: createHash('sha256').update(wanted).digest() };
}

/** The id of the order that this key has already placed. */
export async function orderPlacedWith(
  trx: Transaction,
  { userId, key, requestHash }: OrderKey,
): Promise<string | undefined> {
  const used = await trx<OrderKey & { orderId: string }>('orderKeys')
    .where({ userId, key })
    .first();
  if (used && !used.requestHash.equals(requestHash)) {
    const message = 'This Idempotency-Key has already placed a different order';
    throw new ApiError(409, 'key_reused', message, { orderId: used.orderId });
  }
  return used?.orderId;
}
