import type { Page } from '@lab/core/api/fields';
import { getOrder, type Order } from '@lab/core/api/orders';
import { getEntrySheet, type EntrySheet } from '@lab/core/api/results-entry';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Api } from '../../infra/api';
import { useApi } from '../../infra/services';

// Several people work on the same orders, so nothing is shown from an earlier visit.
export const LIVE = { refetchInterval: 15_000, staleTime: 0, gcTime: 0 };

/** Once the sample is taken, the patient and their ranges come in one answer and can't disagree. */
type DeskOrder = { order: Order } | EntrySheet;

const orderQuery = (api: Api, id: string): UseQueryOptions<DeskOrder> => ({
  ...LIVE,
  queryKey: ['desk', 'order', id],
  async queryFn({ client, queryKey }) {
    if (!client.getQueryData<DeskOrder>(queryKey)?.order.takenAt) {
      const order = await api.call(getOrder, { params: { id } });
      if (!order.takenAt) return { order };
    }
    return api.call(getEntrySheet, { params: { id } });
  },
});

export const useDeskOrder = (id: string): UseQueryResult<DeskOrder> =>
  useQuery(orderQuery(useApi(), id));

/** Asks again for an order whose sample is taken, on screen or not. */
export function useReloadSheet(id: string): () => Promise<EntrySheet> {
  const api = useApi();
  const queries = useQueryClient();
  return () => queries.fetchQuery(orderQuery(api, id)) as Promise<EntrySheet>;
}

export type OrderPages = UseInfiniteQueryResult<Order[]>;

const itemsOf = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(({ items }) => items);

export function useDeskPages<Item>(
  key: readonly unknown[],
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    ...LIVE,
    queryKey: ['desk', ...key],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: itemsOf<Item>,
  });
}

/** A refusal often means that the order has changed, so the desk is refreshed after one too. */
export function useDeskChange<Input = void, Answer = unknown>(
  change: (input: Input) => Promise<Answer>,
  outcome?: { onSuccess?: (answer: Answer) => void; onError?: (error: Error) => void },
): UseMutationResult<Answer, Error, Input> {
  const queries = useQueryClient();
  return useMutation({
    ...outcome,
    mutationFn: change,
    onSettled: () => queries.invalidateQueries({ queryKey: ['desk'] }),
  });
}
