import type { IndexedTest } from '@lab/core/api/catalogue-download';
import { buildIndex, type TestIndex } from '@lab/core/search/test-index';
import { useEffect, useState } from 'react';

const SLICE_MS = 12;
const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume, 0));

/** Screens that search the same tests share one index. */
const indexes = new WeakMap<IndexedTest[], Promise<TestIndex>>();

/** Undefined until it is built, which happens between frames. */
export function useSearchIndex(tests: IndexedTest[] | undefined): TestIndex | undefined {
  const [index, setIndex] = useState<TestIndex>();
  useEffect(() => {
    if (!tests) return;
    let isCurrent = true;
    const building = indexes.get(tests) ?? buildIndex(tests, { sliceMs: SLICE_MS, pause });
    indexes.set(tests, building);
    void building.then((built) => {
      if (isCurrent) setIndex(built);
    });
    return () => void (isCurrent = false);
  }, [tests]);
  return index;
}
