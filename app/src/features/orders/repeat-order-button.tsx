import type { Order } from '@lab/core/api/orders';
import { useRouter } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { useMe } from '../../infra/use-me';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { cart, refillCart, rememberAddress, rememberPlace } from '../cart/cart-state';
import { choosePerson } from '../people/use-people';

/** Refills the cart for the same person and, within the user's city, the same place and time. */
export function RepeatOrderButton({
  order,
  style,
}: {
  order: Order;
  style?: ViewStyle;
}): ReactNode {
  const { t } = useTranslation('orders');
  const router = useRouter();
  const me = useMe();
  const { cityId, mode, officeId, homeAddress, slotWindow, dependantId } = order;
  if (me.dependants.some(({ id, removed }) => id === dependantId && removed)) return null;

  async function repeat(): Promise<void> {
    const losesTests = cart.items.some(({ testId }) => !order.testIds.includes(testId));
    if (losesTests && !(await confirm(t('replaceCart', { returnObjects: true })))) return;
    refillCart(
      order.lines.map(({ testId, amount }) => ({ testId, amount, cityId })),
      order.id,
    );
    choosePerson(dependantId);
    if (cityId === me.cityId) {
      rememberPlace(me, slotWindow ? { mode, slotWindow } : { mode, officeId });
      if (homeAddress) rememberAddress(homeAddress);
    }
    router.navigate('/cart');
  }

  return (
    <Button
      variant="tinted"
      compact
      icon={Repeat}
      label={t('repeat')}
      onPress={repeat}
      style={style}
    />
  );
}
