import type { IndexedTest } from '../api/catalogue-download';

const MAX_RELATED = 5;

/** Other tests that measure something that the best match does, such as the panels that hold it. */
export function relatedTests(all: readonly IndexedTest[], found: IndexedTest[]): IndexedTest[] {
  const measured = new Set(found[0]?.analyteIds);
  return all
    .filter((test) => test.analyteIds.some((id) => measured.has(id)) && !found.includes(test))
    .slice(0, MAX_RELATED);
}
