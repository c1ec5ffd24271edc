import type * as api from '@lab/core/api/catalogue';
import type { InputOf, ResponseOf } from '@lab/core/api/endpoint';
import { bestMatches, searchTests } from '@lab/core/search/search-tests';
import { slicePage } from '../../http/paging';
import type { Deps } from '../../infra/deps';
import { listedTests, searchIndex } from './listed-tests';
import { todaysPrices, withPrice } from './todays-prices';

export async function listTests(
  deps: Deps,
  query: InputOf<typeof api.listTests>['query'],
): Promise<ResponseOf<typeof api.listTests>> {
  const { q, category, cityId } = query;
  const prices = await todaysPrices(deps, cityId);
  const answer = q ? searchTests(await searchIndex(deps), q) : null;
  const tests = answer ? bestMatches(answer) : await listedTests(deps);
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
