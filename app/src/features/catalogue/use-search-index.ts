import type { IndexedTest } from '@lab/core/api/catalogue-download';
import { buildIndex, type TestIndex } from '@lab/core/search/test-index';
import { useEffect, useState } from 'react';

const SLICE_MS = 12;
const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume, 0));

/** Undefined until it is built, which happens between frames. */
export function useSearchIndex(tests: IndexedTest[] | undefined): TestIndex | undefined {
  const [index, setIndex] = useState<TestIndex>();
  useEffect(() => {
    let isCurrent = true;
    if (tests) {
      void buildIndex(tests, { sliceMs: SLICE_MS, pause }).then((built) => {
        if (isCurrent) setIndex(built);
      });
    }
    return () => void (isCurrent = false);
  }, [tests]);
  return index;
}
