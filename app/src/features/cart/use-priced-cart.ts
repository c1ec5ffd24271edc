import type { TestSummary } from '@lab/core/api/catalogue';
import { sumOf } from '@lab/core/rules/money';
import { useSnapshot } from 'valtio';
import type { Catalogue, Price } from '../catalogue/use-catalogue';
import { useOrderReveal } from '../orders/use-order-reveal';
import { cart, type CartItem } from './cart-state';

type SoldTest = TestSummary & Price & { testId: string };

export interface CartLine {
  item: CartItem;
  /** Undefined once the test is retired. */
  test: TestSummary | undefined;
  /** Undefined where it is not on sale. */
  sold: SoldTest | undefined;
}

export interface PricedCart {
  lines: CartLine[];
  /** The tests that can be ordered. */
  sold: SoldTest[];
  total: string;
  /** Given while sensitive tests are veiled. */
  reveal: (() => void) | undefined;
}

/** The cart at a catalogue's prices of today. */
export function usePricedCart(catalogue: Catalogue | undefined): PricedCart | undefined {
  const { items, repeats } = useSnapshot(cart);
  const reveal = useOrderReveal(repeats);
  if (!catalogue) return undefined;
  const lines = items.map((item): CartLine => {
    const { testId } = item;
    const [test, price] = [catalogue.test(testId), catalogue.priceOf(testId)];
    return { item, test, sold: test && price && { ...test, ...price, testId } };
  });
  const sold = lines.flatMap((line) => line.sold ?? []);
  return { lines, sold, reveal, total: sumOf(sold.map(({ amount }) => amount)) };
}
