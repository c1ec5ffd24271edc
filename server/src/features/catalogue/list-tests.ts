import type * as api from '@lab/core/api/catalogue';
import type { IndexedTest } from '@lab/core/api/catalogue-download';
import type { InputOf, ResponseOf } from '@lab/core/api/endpoint';
import { searchTests, type SearchAnswer } from '@lab/core/search/search-tests';
import { slicePage } from '../../http/paging';
import type { Deps } from '../../infra/deps';
import { listedTests, searchIndex } from './listed-tests';
import { todaysPrices, withPrice } from './todays-prices';

/** A pasted list gives the tests that cover all of it, then the best match of each item. */
function testsOf({ tests, list }: SearchAnswer): IndexedTest[] {
  if (!list) return tests;
  return [...new Set([...tests, ...list.items.flatMap((item) => item.tests.slice(0, 1))])];
}

export async function listTests(
  deps: Deps,
  query: InputOf<typeof api.listTests>['query'],
): Promise<ResponseOf<typeof api.listTests>> {
  const { q, category, cityId } = query;
  const prices = await todaysPrices(deps, cityId);
  const answer = q ? searchTests(await searchIndex(deps), q) : null;
  const tests = answer ? testsOf(answer) : await listedTests(deps);
  const inCategory = category
    ? tests.filter((test) => test.category === category || test.categoryEn === category)
    : tests;
  const { items, next } = slicePage(inCategory, query);
  return {
    items: items.map((test) => withPrice(test, prices)),
    next,
    correction: answer?.correction ?? null,
  };
}
