import type { Draft, DraftEntry, EntrySheet } from '@lab/core/api/results-entry';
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

const SAVE_AFTER_MS = 400;

interface DraftServer {
  save: (draft: Omit<Draft, 'savedAt'>) => Promise<Omit<Draft, 'entries'>>;
  reload: () => Promise<EntrySheet>;
}

type Reading = Pick<DraftEntry, 'value' | 'textValue' | 'notPerformed' | 'confirmed'>;

/** One order's typed values, which save themselves. */
export interface DraftStore {
  state: { draft: WorkingDraft; saveFailed: boolean };
  /** Changes these fields of a row's entry, and leaves the others. */
  amend: (key: string, fields: Partial<DraftEntry>) => void;
  /** Replaces a row's value, and keeps its range and comment. */
  setReading: (key: string, reading: Reading) => void;
  settle: (key: string, keep: 'mine' | 'theirs') => void;
  merge: (sheet: EntrySheet) => void;
  save: () => Promise<void>;
  /** Whether something typed exists nowhere but here. */
  isAtRisk: () => boolean;
  /** Whether this operator has typed here, and the draft is not yet all published. */
  isInUse: () => boolean;
}

export function createDraftStore(sheet: EntrySheet, server: DraftServer): DraftStore {
  const state = proxy({ draft: ref(openDraft(sheet)), saveFailed: false });
  let timer: ReturnType<typeof setTimeout> | undefined;
  let typedIn = false;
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
      const answer = await server.save({ version: draft.version, entries: [...sent.values()] });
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
    typedIn = true;
    update(setEntry(state.draft, { ...state.draft.entries.get(key), ...fields, key }));
  }

  return {
    state,
    amend,
    merge,
    save,
    setReading: (key, { value, textValue, notPerformed, confirmed }) =>
      amend(key, { value, textValue, notPerformed, confirmed }),
    settle: (key, keep) => update(settleConflict(state.draft, key, keep)),
    isAtRisk: () => !isSaved(state.draft) || state.draft.conflicts.size > 0,
    isInUse: () => typedIn && state.draft.entries.size > 0,
  };
}
