import { testTexts, type TestTexts } from '@lab/core/api/catalogue';
import * as api from '@lab/core/api/catalogue-download';
import { packDetails } from '@lab/core/api/packed-details';
import { dateIn } from '@lab/core/rules/calendar';
import { prepareDownload, type Download } from '../../http/download';
import type { Deps } from '../../infra/deps';
import { cityById } from '../cities/cities';
import { pricesOn } from '../orders/prices';
import { allPromotions } from './list-promotions';
import { listedTests } from './listed-tests';
import { readAllAnalytes } from './read-analytes';

/** Each takes under 100 KB. */
const CACHED_PRICE_LISTS = 600;

export const indexDownload = (deps: Deps): Promise<Download> =>
  deps.cache.get({ name: 'index download' }, async () =>
    prepareDownload(api.downloadTestIndex, { tests: await listedTests(deps) }),
  );

export const detailsDownload = ({ db, cache }: Deps): Promise<Download> =>
  cache.get({ name: 'details download' }, async () => {
    const [tests, analytes] = await Promise.all([
      db('tests')
        .select<(TestTexts & { id: string })[]>('id', ...testTexts.keyof().options)
        .where({ retired: false })
        .orderBy('id'),
      readAllAnalytes(db, {}),
    ]);
    return prepareDownload(api.downloadTestDetails, packDetails(tests, analytes));
  });

export async function priceListDownload(deps: Deps, cityId: string): Promise<Download> {
  const { currency, timezone } = await cityById(deps, cityId);
  const date = dateIn(timezone, deps.now());
  const entry = { name: 'price list download', key: `${cityId} ${date}`, max: CACHED_PRICE_LISTS };
  return deps.cache.get(entry, async () => {
    const prices = await pricesOn(deps.db, { cityId, date });
    return prepareDownload(api.downloadPriceList, {
      currency,
      timezone,
      prices: Object.fromEntries([...prices].map(([testId, { price }]) => [testId, price])),
      promotions: (await allPromotions(deps)).filter(({ endsAt }) => endsAt >= date),
    });
  });
}
