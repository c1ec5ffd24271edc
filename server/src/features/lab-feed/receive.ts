import { preparedQuery } from '../../infra/database';
import type { Deps } from '../../infra/deps';
import { digestOf } from '../../infra/digest';
import { ARRIVAL, withCopies, type Arrival } from './arrival';
import { acknowledge, asBatch } from './hl7/acknowledge';
import type { Charset } from './hl7/charset';
import { readMessage } from './hl7/read-message';
import { readHeader } from './hl7/read-segments';
import { readTime } from './hl7/read-time';
import { splitBatch } from './hl7/split-batch';
import { overLimit, Unreadable } from './hl7/unreadable';
import { referencesOf } from './matching/find-orders';
import { countMessage } from './metrics';
import { finishPending, processMessage } from './process-message';
import { addWaiting } from './waiting/add-waiting';

export interface Receipt {
  acknowledgement: Buffer;
  /** Why each refused message was. */
  refusals: string[];
}

// A message that is stored byte for byte already gives no row.
const store = preparedQuery<Arrival>(
  `with stored as (
     insert into lab_messages
       (received_at, sent_at, source, bytes, charset, digest, content_digest, refs, state)
     values (:at, :sentAt, :source, :bytes, :charset, :digest, :contentDigest, :refs, :state)
     on conflict (digest) do nothing
     returning id, sent_at, content_digest)
   select ${ARRIVAL} from ${withCopies('stored')}`,
);

async function refuse(deps: Deps, bytes: Buffer, source: string, error: unknown): Promise<Receipt> {
  if (!(error instanceof Unreadable)) throw error;
  const at = deps.now();
  const { fault, line } = error;
  const mayHoldResults = fault !== 'message_type' && bytes.includes('MSH');
  if (mayHoldResults || bytes.includes('OBX')) {
    await deps.db.transaction(async (trx) => {
      // Apart from the digests of accepted messages: with another setting it may yet be read.
      const digest = `refused ${digestOf(bytes)}`;
      const unread = {
        sentAt: null,
        charset: null,
        contentDigest: null,
        refs: [],
        state: 'refused',
      };
      const [stored] = await store(trx, { at, source, bytes, digest, ...unread });
      if (stored) await addWaiting(trx, stored, { reason: 'unreadable', cause: { fault, line } });
    });
  }
  countMessage(deps, 'refused');
  deps.log.warn({ fault }, 'lab message refused');
  return { acknowledgement: acknowledge(bytes, at, error), refusals: [error.message] };
}

async function accept(
  deps: Deps,
  bytes: Buffer,
  source: string,
  charset: Charset,
): Promise<Receipt> {
  const parts = readMessage(bytes, charset);
  const [at, refs] = [deps.now(), referencesOf(parts)];
  const sentAt = readTime(readHeader(bytes).get(7), 'utc')?.toJSDate() ?? null;
  const read = { sentAt, charset, contentDigest: digestOf(parts), refs, state: 'pending' };
  const [stored] = await store(deps.db, { at, source, bytes, digest: digestOf(bytes), ...read });
  countMessage(deps, stored ? 'accepted' : 'repeat');
  try {
    if (!stored || !(await processMessage(deps, stored, parts))) await finishPending(deps, refs);
  } catch (error) {
    // It is stored, so it is acknowledged, and tried again shortly.
    deps.reportError(error);
  }
  return { acknowledgement: acknowledge(bytes, at), refusals: [] };
}

/** Where both doors lead: a message or a batch. It throws only if one could not be stored. */
export async function receive(deps: Deps, bytes: Buffer, source: string): Promise<Receipt> {
  try {
    const { messages, wrapped, markedUtf8 } = splitBatch(bytes);
    const charset = markedUtf8 ? 'utf-8' : deps.settings.LAB_FEED_CHARSET;
    const receipts: Receipt[] = [];
    for (const message of messages) {
      const accepting = accept(deps, message, source, charset);
      receipts.push(await accepting.catch((error) => refuse(deps, message, source, error)));
    }
    const acknowledgements = receipts.map(({ acknowledgement }) => acknowledgement);
    return {
      acknowledgement: wrapped ? asBatch(acknowledgements) : Buffer.concat(acknowledgements),
      refusals: receipts.flatMap(({ refusals }) => refusals),
    };
  } catch (error) {
    return refuse(deps, bytes, source, error);
  }
}

export const refuseTooLarge = (deps: Deps, beginning: Buffer, source: string): Promise<Receipt> =>
  refuse(deps, beginning, source, overLimit(`${deps.settings.LAB_FEED_MAX_BYTES} bytes`));
