import { setOrderStatus, type Order } from '@lab/core/api/orders';
import type { OrderStatus } from '@lab/core/rules/order-status';
import type { UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../../infra/services';
import { useErrorToast } from '../../../ui/use-error-toast';
import { useDeskChange } from '../desk-queries';

/** Moves an order on, unless it has changed since it was drawn. */
export function useMoveOrder(status: OrderStatus): UseMutationResult<Order, Error, Order> {
  const api = useApi();
  return useDeskChange(
    ({ id, revision }: Order) =>
      api.call(setOrderStatus, { params: { id }, body: { status, revision } }),
    { onError: useErrorToast() },
  );
}
