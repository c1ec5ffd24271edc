import type { InputOf } from '@lab/core/api/endpoint';
import type { getAttachment } from '@lab/core/api/lab-feed';
import { ApiError, notFound } from '../../../http/api-error';
import type { FileAnswer } from '../../../http/route';
import type { DbAndClock } from '../../../infra/deps';
import type { Actor } from '../../access/actor';
import { auditLabMessages } from '../../access/order-access';
import type { Charset } from '../hl7/charset';
import { readAttachment } from '../hl7/read-attachment';
import { openWaiting, rowsOf } from './visible-waiting';

export async function openAttachment(
  deps: DbAndClock,
  actor: Actor,
  { id, position }: InputOf<typeof getAttachment>['params'],
): Promise<FileAnswer> {
  const { db } = deps;
  const item = await openWaiting(db, actor, id);
  // The message's other rows may be about another patient, at another office.
  const isListed = rowsOf(item).some((row) => row.position === position && row.fileDigest);
  if (item.outcome || !isListed) throw notFound();

  const { bytes, charset } = await db('labMessages')
    .where({ id: item.messageId })
    .first<{ bytes: Buffer; charset: Charset }>('bytes', 'charset');
  const attachment = readAttachment(bytes, charset, position);
  if (!attachment) throw new ApiError(409, 'unreadable_attachment', 'This file came damaged');
  await auditLabMessages(deps, actor, `save attachment ${position} of`, [item]);
  const { extension, ...file } = attachment;
  return { ...file, filename: `lab-message-${item.messageId}-${position}.${extension}` };
}
