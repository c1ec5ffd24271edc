import { listOrders } from '@lab/core/api/orders';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../../infra/services';
import { useErrorToast } from '../../../ui/use-error-toast';
import { deskFilters, setFilters } from '../desk-filters';
import { dropFocus } from '../keyboard';
import { queueQuery } from './use-queue';

/** Opens the order that a search finds. With none or several, the queue shows the search. */
export function useOpenMatch(onOpen: (orderId: string) => void): (q: string) => void {
  const api = useApi();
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
      onSuccess({ items: [match, another] }) {
        if (!match || another || deskFilters.q !== q) return;
        setFilters({ q: '' });
        onOpen(match.id);
      },
    });
  };
}
