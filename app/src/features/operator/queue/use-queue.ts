import { listOrders } from '@lab/core/api/orders';
import { readOrderNumber } from '@lab/core/rules/order-number';
import { useSnapshot } from 'valtio';
import { useApi } from '../../../infra/services';
import { useSettled } from '../../../ui/use-settled';
import { deskFilters } from '../desk-filters';
import { useDeskPages, type OrderPages } from '../desk-queries';

const SEARCH_PAUSE_MS = 250;

/** No filter hides an order that is asked for by its number. */
export function queueQuery({ q, ...filters }: typeof deskFilters): Partial<typeof deskFilters> {
  return readOrderNumber(q) ? { q } : { ...filters, q: q.trim() || undefined };
}

export function useQueue(): OrderPages {
  const api = useApi();
  const { q, status, officeId } = useSnapshot(deskFilters);
  const query = queueQuery({ q: useSettled(q, SEARCH_PAUSE_MS), status, officeId });
  return useDeskPages(['queue', query], (cursor) =>
    api.call(listOrders, { query: { ...query, cursor } }),
  );
}
