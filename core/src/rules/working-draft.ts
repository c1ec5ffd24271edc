import type {
  DraftChanges,
  DraftEntry,
  DraftReceipt,
  EntrySheet,
  SheetRow,
} from '../api/results-entry';
import { isBlank, isSameEntry, isSpent } from './draft-entry';
import { latestByKey } from './result-row';

type Entries = ReadonlyMap<string, DraftEntry>;
type Sheet = Pick<EntrySheet, 'version' | 'rows' | 'draft'>;

/** One window's copy of a draft that others may be changing too. */
export interface WorkingDraft extends DraftReceipt {
  /** What is on the screen. */
  entries: Entries;
  /** What someone else put in place of this operator's entry: their own, or none. */
  conflicts: ReadonlyMap<string, DraftEntry | undefined>;
  /** The rows still to be saved, each with what was sent for it and may have arrived. */
  unsaved: ReadonlyMap<string, readonly DraftEntry[]>;
  /** The rows as last seen, and the report version that they showed. */
  seen: Pick<Sheet, 'rows' | 'version'>;
}

function withEntry(entries: Entries, key: string, entry: DraftEntry | undefined): Entries {
  const next = new Map(entries);
  if (entry && !isBlank(entry)) next.set(key, entry);
  else next.delete(key);
  return next;
}

export function openDraft({ draft, rows, version }: Sheet): WorkingDraft {
  const shared = latestByKey(draft.entries);
  return {
    version: draft.version,
    savedAt: draft.savedAt,
    entries: latestByKey([...draft.entries, ...draft.contested]),
    conflicts: new Map(draft.contested.map(({ key }) => [key, shared.get(key)])),
    unsaved: new Map(),
    seen: { rows, version },
  };
}

/** Typing settles no conflict: the operator may not have seen it yet. */
export const setEntry = (draft: WorkingDraft, entry: DraftEntry): WorkingDraft => ({
  ...draft,
  entries: withEntry(draft.entries, entry.key, entry),
  unsaved: new Map([[entry.key, []], ...draft.unsaved]),
});

export function settleConflict(
  draft: WorkingDraft,
  key: string,
  keep: 'mine' | 'theirs',
): WorkingDraft {
  const conflicts = new Map(draft.conflicts);
  if (!conflicts.delete(key)) return draft;
  const kept = (keep === 'mine' ? draft.entries : draft.conflicts).get(key);
  return setEntry({ ...draft, conflicts }, kept ?? { key });
}

export const isSaved = (draft: WorkingDraft): boolean => draft.unsaved.size === 0;

/** Until a conflict is settled, the other side's entry stays in the shared draft. */
export function beginSave(draft: WorkingDraft): { draft: WorkingDraft; sent: DraftChanges } {
  const { version, seen, conflicts } = draft;
  const changed = [...draft.unsaved.keys()].map((key) => draft.entries.get(key) ?? { key });
  const entries = changed.filter(({ key }) => !conflicts.has(key));
  const contested = changed.filter(({ key }) => conflicts.has(key));
  const unsaved = new Map(draft.unsaved);
  for (const entry of entries) unsaved.set(entry.key, [...(unsaved.get(entry.key) ?? []), entry]);
  return {
    draft: { ...draft, unsaved },
    sent: { version, reportVersion: seen.version, entries, contested },
  };
}

/** A row that changed while the save was on its way is still unsaved. */
export function finishSave(
  draft: WorkingDraft,
  { entries, contested }: DraftChanges,
  answer: DraftReceipt,
): WorkingDraft {
  const unsaved = new Map(draft.unsaved);
  for (const sent of [...entries, ...contested]) {
    const standsAsSent = draft.conflicts.has(sent.key) === contested.includes(sent);
    if (standsAsSent && isSameEntry(sent, draft.entries.get(sent.key))) unsaved.delete(sent.key);
  }
  return { ...draft, ...(answer.version > draft.version && answer), unsaved };
}

const publication = (row: SheetRow | undefined): string =>
  JSON.stringify([row?.current ?? null, row?.notPerformed ?? null]);

/** What the server does not know of yet stays, with a question if its row has changed meanwhile. */
function mergeUnsaved(
  draft: WorkingDraft,
  row: SheetRow,
  shared: DraftEntry | undefined,
  changedIn = 0,
): { entry: DraftEntry | undefined; contested: boolean } {
  const mine = draft.entries.get(row.key);
  const seenRow = draft.seen.rows.find(({ key }) => key === row.key);
  const sentFromHere = draft.unsaved.get(row.key)?.some((sent) => isSameEntry(sent, shared));
  const retyped = changedIn > draft.version && !sentFromHere;
  const replaced = row.replacedIn > draft.seen.version;
  const published = replaced || publication(row) !== publication(seenRow);
  const contested = retyped || replaced || draft.conflicts.has(row.key);
  const spent = published && isSpent(row, mine, seenRow?.current?.display);
  return spent
    ? { entry: contested ? shared : undefined, contested: false }
    : { entry: mine, contested: contested && !isSameEntry(mine, shared) };
}

/** Takes in what was typed or published elsewhere. Of a saved row, the server knows best. */
export function mergeSheet(draft: WorkingDraft, sheet: Sheet): WorkingDraft {
  if (sheet.draft.version < draft.version || sheet.version < draft.seen.version) return draft;
  const stored = openDraft(sheet);
  const shared = latestByKey(sheet.draft.entries);
  const conflicts = new Map<string, DraftEntry | undefined>();
  let { entries } = draft;
  for (const row of sheet.rows) {
    const { key } = row;
    const { entry, contested } = draft.unsaved.has(key)
      ? mergeUnsaved(draft, row, shared.get(key), sheet.draft.changedIn[key])
      : { entry: stored.entries.get(key), contested: stored.conflicts.has(key) };
    if (!isSameEntry(entry, entries.get(key))) entries = withEntry(entries, key, entry);
    if (contested) conflicts.set(key, shared.get(key));
  }
  return { ...stored, entries, conflicts, unsaved: draft.unsaved };
}
