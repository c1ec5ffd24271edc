import type * as api from '@lab/core/api/catalogue';
import type { InputOf, ResponseOf } from '@lab/core/api/endpoint';
import { bestMatches, searchTests } from '@lab/core/search/search-tests';
import { slicePage } from '../../http/paging';
import type { Deps } from '../../infra/deps';
import { listedTests, searchIndex } from './listed-tests';
import { todaysPrices, withPrice } from './todays-prices';

/** Most people look for the same few tests, and begin to type them alike. */
const REMEMBERED_QUERIES = 1000;

const search = (deps: Deps, q: string) =>
  deps.cache.get({ name: 'searches', key: q, max: REMEMBERED_QUERIES }, async () => {
    const answer = searchTests(await searchIndex(deps), q);
    return { tests: bestMatches(answer), correction: answer.correction };
  });

export async function listTests(
  deps: Deps,
  query: InputOf<typeof api.listTests>['query'],
): Promise<ResponseOf<typeof api.listTests>> {
  const { q, category, cityId } = query;
  const prices = await todaysPrices(deps, cityId);
  const answer = q ? await search(deps, q) : null;
  const tests = answer?.tests ?? (await listedTests(deps));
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
