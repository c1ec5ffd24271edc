import type { Currency } from '@lab/core/api/fields';
import { placeOrder, type NewOrder } from '@lab/core/api/orders';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { ApiError } from '../../infra/api-error';
import { offerPush } from '../../infra/push';
import { useApi } from '../../infra/services';
import { confirm, useConfirmIfShown } from '../../ui/confirm';
import { useOrderChange } from '../orders/use-order-change';
import { useShowOrder } from '../orders/use-show-order';
import { forgetIdempotencyKey, idempotencyKey, refillCart } from './cart-state';

interface OrderPlacing {
  place: (order: NewOrder) => Promise<void>;
  error: unknown;
}

export function usePlaceOrder(): OrderPlacing {
  const { t } = useTranslation('cart');
  const api = useApi();
  const format = useFormat();
  const navigation = useNavigation();
  const confirmIfShown = useConfirmIfShown();
  const showOrder = useShowOrder();
  const placing = useOrderChange((body: NewOrder) =>
    api.call(placeOrder, { body, headers: { 'idempotency-key': idempotencyKey() } }),
  );

  function openOrder(id: string): void {
    if (navigation.isFocused()) showOrder(id);
  }

  async function offerNewTotal(order: NewOrder, { details }: ApiError): Promise<void> {
    placing.reset();
    const { total: expectedTotal, currency } = details as { total: string; currency: Currency };
    const total = format.money(expectedTotal, currency);
    const question = {
      title: t('newTotal'),
      message: t('newTotalHint', { total }),
      action: t('placeFor', { total }),
    };
    if (await confirmIfShown(question)) await place({ ...order, expectedTotal });
  }

  /** An earlier try was placed though its answer was lost, and the cart has changed since. */
  async function pointToEarlierOrder({ details }: ApiError): Promise<void> {
    placing.reset();
    forgetIdempotencyKey();
    if (await confirm(t('alreadyPlaced', { returnObjects: true })))
      openOrder(details.orderId as string);
  }

  async function place(order: NewOrder): Promise<void> {
    try {
      openOrder((await placing.mutateAsync(order)).id);
      refillCart([]);
      void offerPush();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === 'total_changed') await offerNewTotal(order, error);
      if (error.code === 'key_reused') await pointToEarlierOrder(error);
    }
  }

  return { place, error: placing.error };
}
