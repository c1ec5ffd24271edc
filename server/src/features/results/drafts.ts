import { isDeepStrictEqual as isSame } from 'node:util';
import type { Draft, DraftEntry } from '@lab/core/api/results-entry';
import { ApiError } from '../../http/api-error';
import type { Database } from '../../infra/database';
import type { DbAndClock } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { lockOrder } from '../access/order-access';
import { notPublishable } from './publish';
import type { Ledger } from './read-ledger';

interface DraftRow {
  orderId: string;
  version: number;
  reportVersion: number;
  entries: DraftEntry[];
  savedAt: Date;
}

export async function readDraft(db: Database, { heading, rows }: Ledger): Promise<Draft> {
  const draft = await db<DraftRow>('resultDrafts').where({ orderId: heading.orderId }).first();
  if (!draft) return { version: 0, savedAt: null, entries: [] };
  const publishedSince = new Set(
    rows.filter(({ version }) => version > draft.reportVersion).map(({ key }) => key),
  );
  return {
    version: draft.version,
    savedAt: draft.savedAt.toISOString(),
    entries: draft.entries.filter(({ key }) => !publishedSince.has(key)),
  };
}

export function saveDraft(
  { db, now }: DbAndClock,
  actor: Actor,
  orderId: string,
  draft: Omit<Draft, 'savedAt'>,
): Promise<Omit<Draft, 'entries'>> {
  return db.transaction(async (trx) => {
    const order = await lockOrder({ db: trx, now }, actor, orderId, 'save draft');
    if (!order.takenAt) throw notPublishable(order);
    const stored = await trx<DraftRow>('resultDrafts').where({ orderId }).first();
    // A repeat of a save whose answer was lost overwrites nothing.
    if (stored && stored.version !== draft.version && !isSame(stored.entries, draft.entries)) {
      throw new ApiError(409, 'draft_changed', 'Someone else has changed this draft');
    }
    const [version, savedAt] = [(stored ?? draft).version + 1, now()];
    const entries = JSON.stringify(draft.entries);
    await trx('resultDrafts')
      .insert({ orderId, version, savedAt, entries, reportVersion: order.reportVersion })
      .onConflict('orderId')
      .merge();
    return { version, savedAt: savedAt.toISOString() };
  });
}
