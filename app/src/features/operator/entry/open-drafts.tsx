import { saveDraft, type EntrySheet } from '@lab/core/api/results-entry';
import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useApi } from '../../../infra/services';
import { useReloadQuestion } from '../../../ui/use-reload-question';
import { useReloadSheet } from '../desk-queries';
import { createDraftStore, type DraftStore } from './draft-store';

const RETRY_MS = 5000;

type Drafts = Map<string, DraftStore>;

const DraftsContext = createContext<Drafts>(new Map());

const saveAll = (drafts: Drafts): Promise<unknown> =>
  Promise.all([...drafts.values()].map((draft) => draft.save()));

const anyAtRisk = (drafts: Drafts): boolean =>
  [...drafts.values()].some((draft) => draft.isAtRisk());

/** Holds each order's draft in memory, so that it goes on saving after the operator has moved on. */
export function OpenDrafts({ children }: { children: ReactNode }): ReactNode {
  const [drafts] = useState<Drafts>(() => new Map());

  useEffect(() => {
    const retries = setInterval(() => void saveAll(drafts), RETRY_MS);
    return () => clearInterval(retries);
  }, [drafts]);

  useReloadQuestion(() => {
    void saveAll(drafts);
    return anyAtRisk(drafts);
  });

  return <DraftsContext value={drafts}>{children}</DraftsContext>;
}

/** Saves every draft now, and says whether all that was typed is safe. */
export function useSaveDrafts(): () => Promise<boolean> {
  const drafts = use(DraftsContext);
  return () => saveAll(drafts).then(() => !anyAtRisk(drafts));
}

/** For a component that is keyed by its order. */
export function useDraftStore(sheet: EntrySheet): DraftStore {
  const { id } = sheet.order;
  const api = useApi();
  const drafts = use(DraftsContext);
  const reload = useReloadSheet(id);
  const [store] = useState(() => {
    const known = drafts.get(id);
    if (known && (known.isAtRisk() || known.state.draft.version > sheet.draft.version))
      return known;
    return createDraftStore(sheet, {
      reload,
      save: (body) => api.call(saveDraft, { params: { id }, body }),
    });
  });
  useLayoutEffect(() => {
    drafts.set(sheet.order.id, store);
    store.merge(sheet);
  }, [drafts, store, sheet]);
  return store;
}
