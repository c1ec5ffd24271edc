import type {
  DraftChanges,
  DraftEntry,
  DraftReceipt,
  EntrySheet,
} from '@lab/core/api/results-entry';
import { changesIn } from '@lab/core/rules/draft-entry';
import {
  beginSave,
  finishSave,
  isSaved,
  mergeSheet,
  openDraft,
  setEntry,
  settleConflict,
  type WorkingDraft,
} from '@lab/core/rules/working-draft';
import { proxy, ref } from 'valtio';
import { errorCode } from '../../../infra/api-error';
import { NO_REASONS, type Reasons } from '../revisions';

const SAVE_AFTER_MS = 400;

interface DraftServer {
  save: (changes: DraftChanges) => Promise<DraftReceipt>;
  reload: () => Promise<EntrySheet>;
}

type Reading = Pick<DraftEntry, 'value' | 'unit' | 'textValue' | 'notPerformed' | 'confirmed'>;

/** One order's typed values, which save themselves. */
export interface DraftStore {
  state: { draft: WorkingDraft; saveFailed: boolean };
  /** Changes these fields of a row's entry, and leaves the others. */
  amend: (key: string, fields: Partial<DraftEntry>) => void;
  /** Replaces a row's value, and keeps its range and comment. */
  setReading: (key: string, reading: Reading) => void;
  settle: (key: string, keep: 'mine' | 'theirs') => void;
  merge: (sheet: EntrySheet) => void;
  /** What was typed in the last review, while the draft still changes a value that it was about. */
  reasons: () => Reasons;
  setReasons: (typed: Reasons) => void;
  save: () => Promise<void>;
  /** Whether something typed exists nowhere but here. */
  isAtRisk: () => boolean;
}

/** The published values that a draft changes. */
const revisedBy = ({ seen, entries }: WorkingDraft): string[] =>
  changesIn(seen.rows, entries).flatMap(({ row: { key, current } }) =>
    current ? JSON.stringify([key, current.display]) : [],
  );

export function createDraftStore(sheet: EntrySheet, server: DraftServer): DraftStore {
  const state = proxy({ draft: ref(openDraft(sheet)), saveFailed: false });
  let timer: ReturnType<typeof setTimeout> | undefined;
  let review = { reasons: NO_REASONS, about: new Set<string>() };
  let saving: Promise<void> | undefined;

  function update(draft: WorkingDraft): void {
    state.draft = ref(draft);
    timer ??= setTimeout(() => {
      timer = undefined;
      void save();
    }, SAVE_AFTER_MS);
  }

  const merge = (newer: EntrySheet): void => update(mergeSheet(state.draft, newer));

  async function send(): Promise<void> {
    if (isSaved(state.draft)) return;
    const { draft, sent } = beginSave(state.draft);
    state.draft = ref(draft);
    try {
      const answer = await server.save(sent);
      update(finishSave(state.draft, sent, answer));
      state.saveFailed = false;
    } catch (error) {
      if (errorCode(error) !== 'draft_changed') throw error;
      merge(await server.reload());
    }
  }

  function save(): Promise<void> {
    return (saving ??= send()
      .catch(() => void (state.saveFailed = true))
      .finally(() => (saving = undefined)));
  }

  function amend(key: string, fields: Partial<DraftEntry>): void {
    update(setEntry(state.draft, { ...state.draft.entries.get(key), ...fields, key }));
  }

  const reasons = (): Reasons =>
    revisedBy(state.draft).some((value) => review.about.has(value)) ? review.reasons : NO_REASONS;

  return {
    state,
    amend,
    merge,
    save,
    reasons,
    setReasons(typed) {
      review = { reasons: typed, about: new Set(revisedBy(state.draft)) };
    },
    setReading: (key, { value, unit, textValue, notPerformed, confirmed }) =>
      amend(key, { value, unit, textValue, notPerformed, confirmed }),
    settle: (key, keep) => update(settleConflict(state.draft, key, keep)),
    isAtRisk: () => !isSaved(state.draft) || Object.values(reasons()).some(Boolean),
  };
}
