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
