import type { Order } from '@lab/core/api/orders';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useKeepOrder } from '../records/use-records';

/** A call that places or changes one of the patient's orders, and shows the outcome everywhere. */
export function useOrderChange<Input = void>(
  change: (input: Input) => Promise<Order>,
): UseMutationResult<Order, Error, Input> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess: useKeepOrder(),
    // Something on screen is out of date: a price, a slot, an office, a person or the order itself.
    onError: () => void queries.invalidateQueries(),
  });
}
