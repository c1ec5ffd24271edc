import { MAX_ORDER_TESTS } from '@lab/core/api/orders';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useSnapshot } from 'valtio';
import { useMe } from '../../infra/use-me';
import { toast } from '../../ui/toast';
import { cart } from './cart-state';

interface Cart {
  testIds: string[];
  has: (testId: string) => boolean;
  /** `amount` is the price on screen, after its discount. */
  add: (testId: string, amount: string) => void;
  remove: (testId: string) => void;
}

export function useCart(): Cart {
  const { items } = useSnapshot(cart);
  const { cityId } = useMe();
  return useMemo(() => {
    const testIds = items.map(({ testId }) => testId);
    return {
      testIds,
      has: (testId) => testIds.includes(testId),
      add(testId, amount) {
        if (cart.items.some((item) => item.testId === testId)) return;
        if (cart.items.length < MAX_ORDER_TESTS) cart.items.push({ testId, amount, cityId });
        else toast(t('full', { ns: 'cart', max: MAX_ORDER_TESTS }));
      },
      remove(testId) {
        cart.items = cart.items.filter((item) => item.testId !== testId);
      },
    };
  }, [items, cityId]);
}
