import type { DraftEntry, DraftReceipt, EntrySheet, SheetRow } from '../api/results-entry';
import { isSpent } from './draft-entry';

type Entries = ReadonlyMap<string, DraftEntry>;
type Sheet = Pick<EntrySheet, 'version' | 'rows' | 'draft'>;

/** What the server holds for an operator: the draft that all share, and what this one typed. */
interface Save {
  shared: Entries;
  own: Entries;
}

/** One operator's copy of a draft that others may be changing too. */
export interface WorkingDraft extends DraftReceipt {
  /** What is on this operator's screen. */
  entries: Entries;
  /** Those that this operator typed. The others follow whoever did. */
  own: Entries;
  /** The shared draft at `version`, and `own` as it was last saved from here. */
  stored: Save;
  /** Shared drafts sent with no answer yet, which the server may or may not hold. */
  unanswered: readonly Entries[];
  /** The rows as last seen, and the report version that they showed. */
  seen: Pick<Sheet, 'rows' | 'version'>;
  /** What someone else put in place of this operator's entry: their own, or none. */
  conflicts: ReadonlyMap<string, DraftEntry | undefined>;
}

const byKey = <Item extends { key: string }>(items: readonly Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.key, item]));

// The server trims texts and may reorder fields.
const statement = (entry: DraftEntry | undefined): string =>
  JSON.stringify(
    Object.entries(entry ?? {})
      .filter(([name, field]) => name !== 'key' && field !== undefined)
      .map(([name, field]) => [name, String(field).trim()])
      .sort(),
  );

const same = (a: DraftEntry | undefined, b: DraftEntry | undefined): boolean =>
  a === b || statement(a) === statement(b);

const allSame = (a: Entries, b: Entries): boolean =>
  a.size === b.size && [...a].every(([key, entry]) => same(entry, b.get(key)));

function withEntry(entries: Entries, key: string, entry: DraftEntry | undefined): Entries {
  const next = new Map(entries);
  if (entry && !same(entry, undefined)) next.set(key, entry);
  else next.delete(key);
  return next;
}

export function openDraft({ draft, rows, version }: Sheet): WorkingDraft {
  const [shared, own] = [byKey(draft.entries), byKey(draft.own)];
  const contested = draft.own.filter((entry) => !same(entry, shared.get(entry.key)));
  return {
    ...draft,
    entries: new Map([...shared, ...own]),
    own,
    stored: { shared, own },
    seen: { rows, version },
    unanswered: [],
    conflicts: new Map(contested.map(({ key }) => [key, shared.get(key)])),
  };
}

/** Typing settles no conflict: the operator may not have seen it yet. */
export const setEntry = (draft: WorkingDraft, entry: DraftEntry): WorkingDraft => ({
  ...draft,
  entries: withEntry(draft.entries, entry.key, entry),
  own: withEntry(draft.own, entry.key, entry),
});

export function settleConflict(
  draft: WorkingDraft,
  key: string,
  keep: 'mine' | 'theirs',
): WorkingDraft {
  const conflicts = new Map(draft.conflicts);
  if (!conflicts.delete(key)) return draft;
  if (keep === 'mine') return { ...draft, conflicts };
  const entries = withEntry(draft.entries, key, draft.conflicts.get(key));
  return { ...draft, conflicts, entries, own: withEntry(draft.own, key, undefined) };
}

/** Until a conflict is settled, the other side's entry stays in the shared draft. */
const toStore = ({ entries, own, conflicts }: WorkingDraft): Save => ({
  shared: [...conflicts].reduce((all, [key, theirs]) => withEntry(all, key, theirs), entries),
  own,
});

export function isSaved(draft: WorkingDraft): boolean {
  const { stored, unanswered } = draft;
  const { shared, own } = toStore(draft);
  return unanswered.length === 0 && allSame(shared, stored.shared) && allSame(own, stored.own);
}

/** Unlike `isSaved`, it does not wait for a save that only clears away what is published. */
export function holdsUnsavedTyping(draft: WorkingDraft): boolean {
  const { stored, unanswered } = draft;
  const { shared, own } = toStore(draft);
  return (
    [stored.shared, ...unanswered].some((known) => !allSame(shared, known)) ||
    [...own].some(([key, entry]) => !same(entry, stored.own.get(key)))
  );
}

export function beginSave(draft: WorkingDraft): { draft: WorkingDraft; sent: Save } {
  const sent = toStore(draft);
  const unanswered = [...new Set([...draft.unanswered, sent.shared])];
  return { sent, draft: { ...draft, unanswered } };
}

export function finishSave(draft: WorkingDraft, sent: Save, answer: DraftReceipt): WorkingDraft {
  const overtaken = answer.version <= draft.version;
  if (overtaken) return { ...draft, unanswered: [], stored: { ...draft.stored, own: sent.own } };
  return { ...draft, ...answer, unanswered: [], stored: sent };
}

const publication = (row: SheetRow | undefined): string =>
  JSON.stringify([row?.current ?? null, row?.notPerformed ?? null]);

/** Takes in what others have typed or published. It never replaces what this operator typed. */
export function mergeSheet(draft: WorkingDraft, sheet: Sheet): WorkingDraft {
  if (sheet.draft.version < draft.version || sheet.version < draft.seen.version) return draft;
  const fresh = openDraft(sheet);
  const [seenRows, rows] = [byKey(draft.seen.rows), byKey(sheet.rows)];
  const conflicts = new Map(draft.conflicts);
  let { entries, own } = draft;

  for (const row of sheet.rows) {
    const { key } = row;
    const stored = fresh.stored.shared.get(key);
    const retyped = ![draft.stored.shared, ...draft.unanswered].some((known) =>
      same(known.get(key), stored),
    );
    const replaced = row.replacedIn > draft.seen.version;
    const published = replaced || publication(row) !== publication(seenRows.get(key));
    const [mine, theirs] = [entries.get(key), retyped ? stored : conflicts.get(key)];
    const spent = published && isSpent(row, mine, seenRows.get(key)?.current?.display);
    if (!retyped && !replaced && !spent) continue;

    conflicts.delete(key);
    if (same(mine, theirs)) continue;
    if (!own.has(key) || spent) {
      entries = withEntry(entries, key, spent ? theirs : stored);
      own = withEntry(own, key, undefined);
    } else {
      conflicts.set(key, theirs);
    }
  }
  // An awaited row goes when the lab closes its test, and no one could answer a question about it.
  for (const key of seenRows.keys()) {
    if (rows.has(key)) continue;
    [entries, own] = [withEntry(entries, key, undefined), withEntry(own, key, undefined)];
    conflicts.delete(key);
  }
  // A save over an older version can no longer change the shared draft, but `own` is sent again.
  const movedOn = fresh.version > draft.version;
  const unanswered = draft.unanswered.map((sent) => (movedOn ? fresh.stored.shared : sent));
  // Were `own` compared with the server's, an operator's two windows would save in turn for ever.
  const stored = { ...fresh.stored, own: draft.stored.own };
  return { ...fresh, entries, own, stored, conflicts, unanswered };
}
