import { listOrders } from '@lab/core/api/orders';
import { readOrderNumber } from '@lab/core/rules/order-number';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../../infra/services';
import { useErrorToast } from '../../../ui/use-error-toast';
import { deskFilters, setFilters } from '../desk-filters';
import { dropFocus } from '../keyboard';
import { useOpenOrder } from '../use-open-order';
import { queueQuery } from './use-queue';

/** Opens the order that a search finds. With none or several, the queue shows the search. */
export function useOpenMatch(): (q: string) => void {
  const api = useApi();
  const { open, close } = useOpenOrder();
  const { mutate: find } = useMutation({
    mutationFn: (q: string) =>
      api.call(listOrders, { query: { ...queueQuery({ ...deskFilters, q }), limit: 2 } }),
    onError: useErrorToast(),
  });
  return (q) => {
    // The next scan then replaces this text, instead of adding to it.
    dropFocus();
    setFilters({ q });
    if (!q.trim()) return;
    find(q, {
      onSettled(found) {
        if (deskFilters.q !== q) return;
        const [match, another] = found?.items ?? [];
        if (match && !another) {
          setFilters({ q: '' });
          open(match.id);
        } else if (readOrderNumber(q)) {
          // Left open, the last order would get the values meant for the scanned one.
          close();
        }
      },
    });
  };
}
