import { setImmediate } from 'node:timers/promises';
import type { IndexedTest } from '@lab/core/api/catalogue-download';
import { buildIndex, type TestIndex } from '@lab/core/search/test-index';
import type { Deps } from '../../infra/deps';

const SLICE_MS = 5;

/** Every test that is not retired, most ordered first. */
export const listedTests = ({ db, cache }: Deps): Promise<IndexedTest[]> =>
  cache.get({ name: 'listed tests' }, async () => {
    const { rows } = await db.raw<{ rows: IndexedTest[] }>(
      `select id, code, name, name_en, category, category_en, turnaround_days, sensitive,
         synonyms, popularity,
         array(select analyte_id from test_analytes where test_id = tests.id order by position)
           as analyte_ids
       from tests where not retired order by popularity desc, id`,
    );
    return rows;
  });

/** Built in slices, so that other requests are answered meanwhile. */
export const searchIndex = (deps: Deps): Promise<TestIndex> =>
  deps.cache.get({ name: 'search index' }, async () =>
    buildIndex(await listedTests(deps), { sliceMs: SLICE_MS, pause: setImmediate }),
  );
