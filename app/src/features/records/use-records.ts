import type { Order } from '@lab/core/api/orders';
import type { OrderRecord } from '@lab/core/api/records';
import { isUnderWay } from '@lab/core/rules/order-status';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import type { Api } from '../../infra/api';
import { useApi } from '../../infra/services';
import { syncedQuery } from '../../infra/synced-query';
import { syncRecords, type Records } from './sync-records';

const queryKey = ['records'];
const REFRESH_MS = { waiting: 30_000, idle: 120_000 };

const recordsQuery = (api: Api) =>
  syncedQuery<OrderRecord[]>({
    queryKey,
    keep: 'personal',
    fetch: (known) => syncRecords(api, known),
  });

/** Undefined until a screen or the sync has read them. */
export const useKeptRecords = (): OrderRecord[] | undefined =>
  useQuery({ ...recordsQuery(useApi()), enabled: false }).data;

/** Every order of the account with its report, newest first. Refreshed whenever a screen is shown. */
export function useRecords(): UseQueryResult<OrderRecord[]> {
  const query = useQuery(recordsQuery(useApi()));
  const { refetch } = query;
  const navigation = useNavigation();
  // Not `useFocusEffect`, which renders a screen twice before its first frame.
  useEffect(() => {
    const refresh = (): void => void refetch({ cancelRefetch: false });
    if (navigation.isFocused()) refresh();
    return navigation.addListener('focus', refresh);
  }, [navigation, refetch]);
  return query;
}

export function useRefreshRecords(): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey });
}

/** Keeps the device's copy current while the app is in front, for those who get no pushes. */
export function useRecordsSync(): void {
  useQuery({
    ...recordsQuery(useApi()),
    notifyOnChangeProps: [],
    refetchInterval: ({ state }) =>
      state.data?.data.some(({ order }) => isUnderWay(order.status)) === false
        ? REFRESH_MS.idle
        : REFRESH_MS.waiting,
  });
}

/** Shows an order that the patient has just placed or changed, without waiting for a sync. */
export function useKeepOrder(): (order: Order) => Promise<void> {
  const queries = useQueryClient();
  return async (order) => {
    // A sync that set out before the change would bring the old order back.
    await queries.cancelQueries({ queryKey });
    // With a sample it has a report too, which only a sync brings.
    if (!order.takenAt) {
      queries.setQueryData<Records>(queryKey, (known) => {
        const others = known?.data.filter((record) => record.order.id !== order.id) ?? [];
        const data = [{ order, report: null }, ...others].sort(
          (a, b) => Date.parse(b.order.createdAt) - Date.parse(a.order.createdAt),
        );
        return { etag: null, data };
      });
    }
    void queries.invalidateQueries({ queryKey });
  };
}
