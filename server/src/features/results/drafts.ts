import { isDeepStrictEqual as isSame } from 'node:util';
import type { InputOf } from '@lab/core/api/endpoint';
import type * as api from '@lab/core/api/results-entry';
import { isSpent, outcomeOf } from '@lab/core/rules/draft-entry';
import { latestByKey, type ResultRow } from '@lab/core/rules/result-row';
import { displayOf } from '@lab/core/rules/value';
import { ApiError } from '../../http/api-error';
import type { Database } from '../../infra/database';
import type { DbAndClock } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { lockOrder } from '../access/order-access';
import { notPublishable } from './publish';
import type { Ledger } from './read-ledger';

/** Entries, and the version of the report that they were typed over. */
interface Typed {
  reportVersion: number;
  entries: api.DraftEntry[];
}

interface DraftRow extends Typed {
  orderId: string;
  version: number;
  byOperator: (Typed & { operatorId: string })[];
  savedAt: Date;
}

/** Whether the entry was itself published, and has been corrected or withdrawn since. */
function wasPublished(row: api.SheetRow, entry: api.DraftEntry, newer: ResultRow[]): boolean {
  const outcome = outcomeOf(row, entry);
  const saysIt = ({ state, value }: ResultRow): boolean =>
    value && outcome.kind === 'value'
      ? displayOf(value) === displayOf(outcome.value)
      : state === outcome.kind;
  return newer.slice(0, -1).some(saysIt);
}

/**
 * The shared draft loses an entry once it, or another value, is published. Whoever typed the entry
 * keeps it in the second case, to be asked which stays.
 */
export async function readDraft(
  db: Database,
  actor: Actor,
  { heading, rows }: Ledger,
  sheetRows: api.SheetRow[],
): Promise<api.Draft> {
  const draft = await db<DraftRow>('resultDrafts').where({ orderId: heading.orderId }).first();
  if (!draft) return { version: 0, savedAt: null, entries: [], own: [] };
  const sheet = latestByKey(sheetRows);

  function leftOf(typed: Typed, goes: typeof wasPublished): api.DraftEntry[] {
    const atSave = latestByKey(rows.filter(({ version }) => version <= typed.reportVersion));
    const sinceSave = rows.filter(({ version }) => version > typed.reportVersion);
    return typed.entries.filter((entry) => {
      const [typedOver, row] = [atSave.get(entry.key)?.value, sheet.get(entry.key)];
      const newer = sinceSave.filter(({ key }) => key === entry.key);
      if (!row || goes(row, entry, newer)) return false;
      return newer.length === 0 || !isSpent(row, entry, typedOver && displayOf(typedOver));
    });
  }
  const own = draft.byOperator.find(({ operatorId }) => operatorId === actor.id);
  return {
    version: draft.version,
    savedAt: draft.savedAt.toISOString(),
    entries: leftOf(draft, ({ replacedIn }) => replacedIn > draft.reportVersion),
    own: own ? leftOf(own, wasPublished) : [],
  };
}

export function saveDraft(
  { db, now }: DbAndClock,
  actor: Actor,
  orderId: string,
  draft: InputOf<typeof api.saveDraft>['body'],
): Promise<api.DraftReceipt> {
  return db.transaction(async (trx) => {
    const order = await lockOrder({ db: trx, now }, actor, orderId, 'save draft');
    if (!order.takenAt) throw notPublishable(order);
    const stored = await trx<DraftRow>('resultDrafts').where({ orderId }).first();
    // A repeat of a save whose answer was lost overwrites nothing.
    if (stored && stored.version !== draft.version && !isSame(stored.entries, draft.entries)) {
      throw new ApiError(409, 'draft_changed', 'Someone else has changed this draft');
    }
    const [version, savedAt] = [(stored ?? draft).version + 1, now()];
    const reportVersion = Math.min(draft.reportVersion ?? Infinity, order.reportVersion);
    const entries = JSON.stringify(draft.entries);
    const byOperator = JSON.stringify([
      ...(stored?.byOperator ?? []).filter(({ operatorId }) => operatorId !== actor.id),
      { operatorId: actor.id, reportVersion, entries: draft.own ?? [] },
    ]);
    await trx('resultDrafts')
      .insert({ orderId, version, savedAt, entries, byOperator, reportVersion })
      .onConflict('orderId')
      .merge();
    return { version, savedAt: savedAt.toISOString() };
  });
}
