import { countWaiting, listWaiting, type WaitingItem } from '@lab/core/api/lab-feed';
import { useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApi } from '../../infra/services';
import { LIVE, useDeskPages } from '../operator/desk-queries';

const PAGE_SIZE = 20;

export function useWaiting(): UseInfiniteQueryResult<WaitingItem[]> {
  const api = useApi();
  return useDeskPages(['waiting'], (cursor) =>
    api.call(listWaiting, { query: { cursor, limit: PAGE_SIZE } }),
  );
}

/** The badge of the desk's tab, if anything waits. */
export function useWaitingBadge(): string | undefined {
  const api = useApi();
  const { data } = useQuery({
    ...LIVE,
    queryKey: ['desk', 'waiting-count'],
    queryFn: () => api.call(countWaiting, {}),
  });
  if (!data?.count) return undefined;
  return data.count > 99 ? '99+' : String(data.count);
}
