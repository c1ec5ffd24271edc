import { isDeepStrictEqual } from 'node:util';
import type * as api from '@lab/core/api/results-entry';
import { groupBy } from '@lab/core/group-by';
import { isBlank, isSameEntry, isSpent, outcomeOf } from '@lab/core/rules/draft-entry';
import { latestByKey, type ResultRow } from '@lab/core/rules/result-row';
import { displayOf } from '@lab/core/rules/value';
import { ApiError } from '../../http/api-error';
import type { Database } from '../../infra/database';
import type { DbAndClock } from '../../infra/deps';
import type { Actor } from '../access/actor';
import { lockOrder } from '../access/order-access';
import { notPublishable } from './publish';
import type { Ledger } from './read-ledger';

/** What one operator typed in one row. */
interface Typed {
  entry: api.DraftEntry;
  operatorId: string;
  /** A row has one shared entry at most. Any other is kept for its author, to be asked about. */
  shared: boolean;
  /** The version of the draft that it came with. */
  savedIn: number;
  /** The version of the report that it was typed over. */
  reportVersion: number;
}

interface DraftRow {
  orderId: string;
  version: number;
  entries: Typed[];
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

/** An entry goes once it is published, and is no longer shared once another value is. */
function afterPublishing(
  typed: Typed,
  row: api.SheetRow | undefined,
  history: ResultRow[] = [],
): Typed[] {
  if (!row) return [];
  const { entry, reportVersion } = typed;
  const newer = history.filter(({ version }) => version > reportVersion);
  if (newer.length === 0) return [typed];
  const typedOver = history.findLast(({ version }) => version <= reportVersion)?.value;
  const isOver =
    wasPublished(row, entry, newer) || isSpent(row, entry, typedOver && displayOf(typedOver));
  return isOver ? [] : [{ ...typed, shared: typed.shared && row.replacedIn <= reportVersion }];
}

export const findDraft = (db: Database, orderId: string): Promise<DraftRow | undefined> =>
  db<DraftRow>('resultDrafts').where({ orderId }).first();

/** Brings a draft up to date with a ledger read after it, and gives it as one operator sees it. */
export async function refreshDraft(
  db: Database,
  actor: Actor,
  stored: DraftRow | undefined,
  ledger: Ledger,
  sheetRows: api.SheetRow[],
): Promise<api.Draft> {
  if (!stored) return { version: 0, savedAt: null, entries: [], contested: [], changedIn: {} };
  const { orderId, version } = stored;
  const rows = latestByKey(sheetRows);
  const histories = groupBy(ledger.rows, ({ key }) => key);
  const left = stored.entries.flatMap((typed) =>
    afterPublishing(typed, rows.get(typed.entry.key), histories.get(typed.entry.key)),
  );
  // Left in store, a published range or comment would look unpublished after the next correction.
  if (!isDeepStrictEqual(left, stored.entries)) {
    await db('resultDrafts').where({ orderId, version }).update('entries', JSON.stringify(left));
  }

  const shared = left.filter((typed) => typed.shared);
  const own = left.filter((typed) => !typed.shared && typed.operatorId === actor.id);
  const entries = latestByKey(shared.map(({ entry }) => entry));
  return {
    version,
    savedAt: stored.savedAt.toISOString(),
    entries: [...entries.values()].filter((entry) => !isBlank(entry)),
    contested: [...latestByKey(own.map(({ entry }) => entry)).values()].filter(
      (entry) => !isSameEntry(entry, entries.get(entry.key)),
    ),
    changedIn: Object.fromEntries(shared.map(({ entry, savedIn }) => [entry.key, savedIn])),
  };
}

/** A new entry takes the place of its author's earlier one. A colleague's is set aside instead. */
function afterTyping(typed: Typed, next: Typed | undefined): Typed[] {
  if (!next || (typed.shared && !next.shared)) return [typed];
  const isOver = typed.operatorId === next.operatorId || (typed.shared && isBlank(typed.entry));
  return isOver ? [] : [{ ...typed, shared: false }];
}

export function saveDraft(
  { db, now }: DbAndClock,
  actor: Actor,
  orderId: string,
  changes: api.DraftChanges,
): Promise<api.DraftReceipt> {
  return db.transaction(async (trx) => {
    const order = await lockOrder({ db: trx, now }, actor, orderId, 'save draft');
    if (!order.takenAt) throw notPublishable(order);
    const stored = await findDraft(trx, orderId);
    const [version, savedAt] = [changes.version + 1, now()];
    const reportVersion = Math.min(changes.reportVersion ?? Infinity, order.reportVersion);
    const stamp = { operatorId: actor.id, savedIn: version, reportVersion };
    const added = new Map<string, Typed>();
    for (const entry of changes.entries) added.set(entry.key, { ...stamp, entry, shared: true });
    for (const entry of changes.contested) added.set(entry.key, { ...stamp, entry, shared: false });
    const [before, latest] = [stored?.entries ?? [], [...added.values()]];

    // A repeat of a save whose answer was lost overwrites nothing.
    const lastSaved = before.filter(({ savedIn }) => savedIn === version);
    const isRepeat = stored?.version === version && isDeepStrictEqual(lastSaved, latest);
    if (stored && stored.version !== changes.version && !isRepeat) {
      throw new ApiError(409, 'draft_changed', 'Someone else has changed this draft');
    }
    const left = before.flatMap((typed) => afterTyping(typed, added.get(typed.entry.key)));
    await trx('resultDrafts')
      .insert({ orderId, version, savedAt, entries: JSON.stringify([...left, ...latest]) })
      .onConflict('orderId')
      .merge();
    return { version, savedAt: savedAt.toISOString() };
  });
}
