import type { Promotion } from '../api/catalogue';
import { discounted } from './money';

export type Offer = Pick<Promotion, 'startsAt' | 'endsAt' | 'discountPercent'>;

/** Both end dates are inside a promotion. */
export const isActiveOn = ({ startsAt, endsAt }: Offer, date: string): boolean =>
  startsAt <= date && date <= endsAt;

/** The largest discount among one test's promotions on a date, or 0. */
const discountOn = (promotions: readonly Offer[], date: string): number =>
  Math.max(
    0,
    ...promotions.map((offer) => (isActiveOn(offer, date) && offer.discountPercent) || 0),
  );

export interface TestPrice {
  price: string;
  /** 0 without a promotion. */
  discountPercent: number;
  /** What the patient pays. */
  amount: string;
}

export function priceOn(price: string, promotions: readonly Offer[], date: string): TestPrice {
  const discountPercent = discountOn(promotions, date);
  return { price, discountPercent, amount: discounted(price, discountPercent) };
}
