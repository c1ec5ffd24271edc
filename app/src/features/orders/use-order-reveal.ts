import { liftVeil, useIsLifted } from '../results/veil';

/** Uncovers an order's sensitive tests. Undefined once they are uncovered, and with no order. */
export function useOrderReveal(orderId: string | null): (() => void) | undefined {
  const veil = `order ${orderId}` as const;
  return useIsLifted(veil) || !orderId ? undefined : () => liftVeil(veil);
}
