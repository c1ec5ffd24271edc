import type { Promotion } from '@lab/core/api/catalogue';
import {
  downloadPriceList,
  downloadTestIndex,
  type IndexedTest,
  type PriceList,
} from '@lab/core/api/catalogue-download';
import type { ResponseOf } from '@lab/core/api/endpoint';
import type { Currency } from '@lab/core/api/fields';
import { dateIn } from '@lab/core/rules/calendar';
import { isActiveOn, priceOn, type TestPrice } from '@lab/core/rules/promotions';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../../infra/services';
import { syncedQuery } from '../../infra/synced-query';
import { useMe } from '../../infra/use-me';

export interface Price extends TestPrice {
  currency: Currency;
}

/** The tests as they are sold today in one city. */
export interface Catalogue {
  /** Most ordered first. */
  tests: IndexedTest[];
  promotions: Promotion[];
  currency: Currency;
  /** Undefined for a retired test. */
  test: (id: string) => IndexedTest | undefined;
  /** Undefined for a test that is not sold in this city. */
  priceOf: (id: string) => Price | undefined;
}

interface CatalogueQuery {
  data: Catalogue | undefined;
  error: unknown;
  isError: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

function catalogueOf(tests: IndexedTest[], list: PriceList, today: string): Catalogue {
  const { prices, currency } = list;
  const promotions = list.promotions.filter((promotion) => isActiveOn(promotion, today));
  let byId: Map<string, IndexedTest> | undefined;
  return {
    tests,
    promotions,
    currency,
    test: (id) => (byId ??= new Map(tests.map((test) => [test.id, test]))).get(id),
    priceOf(id) {
      const price = prices[id];
      if (price === undefined) return undefined;
      const offers = promotions.filter(({ testIds }) => testIds.includes(id));
      return { ...priceOn(price, offers, today), currency };
    },
  };
}

/** At the prices of the user's own city, unless another is named. */
export function useCatalogue(otherCityId?: string): CatalogueQuery {
  const api = useApi();
  const ownCityId = useMe().cityId;
  const cityId = otherCityId ?? ownCityId ?? '';
  const index = useQuery(
    syncedQuery<ResponseOf<typeof downloadTestIndex>>({
      queryKey: ['catalogue', 'index'],
      keep: 'public',
      fetch: (known) => api.ifChanged(known, downloadTestIndex),
    }),
  );
  const priceList = useQuery(
    syncedQuery<PriceList>({
      queryKey: ['catalogue', 'prices', cityId],
      keep: 'public',
      fetch: (known) => api.ifChanged(known, downloadPriceList, { query: { cityId } }),
    }),
  );
  const [tests, list] = [index.data?.tests, priceList.data];
  const today = list && dateIn(list.timezone, new Date());
  return {
    data: useMemo(
      () => (tests && list && today ? catalogueOf(tests, list, today) : undefined),
      [tests, list, today],
    ),
    error: index.error ?? priceList.error,
    isError: index.isError || priceList.isError,
    dataUpdatedAt: Math.min(index.dataUpdatedAt, priceList.dataUpdatedAt),
    refetch: () => Promise.all([index.refetch(), priceList.refetch()]),
  };
}
