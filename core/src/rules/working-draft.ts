import type { Draft, DraftEntry, EntrySheet, SheetRow } from '../api/results-entry';
import { outcomeOf } from './draft-entry';

type Entries = ReadonlyMap<string, DraftEntry>;
type Sheet = Omit<EntrySheet, 'order'>;

/** One operator's copy of a draft that others may be changing too. */
export interface WorkingDraft extends Omit<Draft, 'entries'> {
  /** What is on this operator's screen. */
  entries: Entries;
  /** What the server held at `version`. */
  stored: Entries;
  /** Saves with no answer yet, which the server may or may not hold. */
  unanswered: readonly Entries[];
  /** The rows as last seen, and the report version that they showed. */
  seen: Pick<Sheet, 'rows' | 'version'>;
  /** Keys that someone else filled in while this operator watched. They follow that person. */
  followed: ReadonlySet<string>;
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

function withEntry(entries: Entries, key: string, entry: DraftEntry | undefined): Entries {
  const next = new Map(entries);
  if (entry && !same(entry, undefined)) next.set(key, entry);
  else next.delete(key);
  return next;
}

export function openDraft({ draft, rows, version }: Sheet): WorkingDraft {
  const stored = byKey(draft.entries);
  const seen = { rows, version };
  return {
    ...draft,
    entries: stored,
    stored,
    seen,
    unanswered: [],
    followed: new Set(),
    conflicts: new Map(),
  };
}

/** Typing settles no conflict: the operator may not have seen it yet. */
export function setEntry(draft: WorkingDraft, entry: DraftEntry): WorkingDraft {
  const followed = new Set(draft.followed);
  followed.delete(entry.key);
  return { ...draft, followed, entries: withEntry(draft.entries, entry.key, entry) };
}

export function settleConflict(
  draft: WorkingDraft,
  key: string,
  keep: 'mine' | 'theirs',
): WorkingDraft {
  const conflicts = new Map(draft.conflicts);
  if (!conflicts.delete(key)) return draft;
  if (keep === 'mine') return { ...draft, conflicts };
  return { ...draft, conflicts, entries: withEntry(draft.entries, key, draft.conflicts.get(key)) };
}

/** What the server should hold. Until a conflict is settled, the other side's entry stays there. */
function toStore({ entries, conflicts }: WorkingDraft): Entries {
  return [...conflicts].reduce((all, [key, theirs]) => withEntry(all, key, theirs), entries);
}

export function isSaved(draft: WorkingDraft): boolean {
  const { stored, unanswered } = draft;
  const wanted = toStore(draft);
  return (
    unanswered.length === 0 &&
    wanted.size === stored.size &&
    [...wanted].every(([key, entry]) => same(entry, stored.get(key)))
  );
}

export function beginSave(draft: WorkingDraft): { draft: WorkingDraft; sent: Entries } {
  const sent = toStore(draft);
  return { sent, draft: { ...draft, unanswered: [...new Set([...draft.unanswered, sent])] } };
}

export function finishSave(
  draft: WorkingDraft,
  sent: Entries,
  answer: Omit<Draft, 'entries'>,
): WorkingDraft {
  const overtaken = answer.version <= draft.version;
  return { ...draft, unanswered: [], ...(!overtaken && { ...answer, stored: sent }) };
}

const publication = (row: SheetRow | undefined): string =>
  JSON.stringify([row?.current ?? null, row?.notPerformed ?? null]);

/** Takes in what others have typed or published. It never replaces what this operator typed. */
export function mergeSheet(draft: WorkingDraft, sheet: Sheet): WorkingDraft {
  if (sheet.draft.version < draft.version || sheet.version < draft.seen.version) return draft;
  const fresh = openDraft(sheet);
  const seenRows = byKey(draft.seen.rows);
  const followed = new Set(draft.followed);
  const conflicts = new Map(draft.conflicts);
  let { entries } = draft;

  for (const row of sheet.rows) {
    const { key } = row;
    const stored = fresh.stored.get(key);
    const retyped = ![draft.stored, ...draft.unanswered].some((known) =>
      same(known.get(key), stored),
    );
    const published = publication(row) !== publication(seenRows.get(key));
    if (!retyped && !published) continue;

    const [mine, theirs] = [entries.get(key), retyped ? stored : undefined];
    const onlyWithdrawn = published && !row.current && !row.notPerformed && !theirs;
    conflicts.delete(key);
    if (same(mine, theirs)) continue;
    if (!mine || followed.has(key) || (published && !outcomeOf(row, mine).changed)) {
      entries = withEntry(entries, key, theirs);
      followed.add(key);
    } else if (!onlyWithdrawn) {
      conflicts.set(key, theirs);
    }
  }
  return { ...fresh, entries, followed, conflicts, unanswered: draft.unanswered };
}
