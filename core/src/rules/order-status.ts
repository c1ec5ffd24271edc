export const ORDER_STATUSES = [
  'preliminary',
  'confirmed',
  'sample_taken',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Until its sample is taken, an order can be cancelled or changed. */
export const BEFORE_SAMPLE: readonly OrderStatus[] = ['preliminary', 'confirmed'];

/** The steps of an order that runs its course. */
export const ORDER_STEPS = ORDER_STATUSES.filter((status) => status !== 'cancelled');

/** Where a person may move an order from. Only publishing its last result completes one. */
export const MOVES_FROM: Record<OrderStatus, readonly OrderStatus[]> = {
  preliminary: [],
  confirmed: ['preliminary'],
  sample_taken: ['confirmed'],
  in_progress: ['sample_taken'],
  completed: [],
  cancelled: BEFORE_SAMPLE,
};

export const isUnderWay = (status: OrderStatus): boolean =>
  status !== 'completed' && status !== 'cancelled';
