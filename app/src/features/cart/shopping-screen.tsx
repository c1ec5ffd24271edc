import type { ComponentProps, ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { CartBar } from './cart-bar';
import { useCart } from './use-cart';

/** A screen that shows the cart at its foot once there is something in it. */
export function ShoppingScreen(props: ComponentProps<typeof Screen>): ReactNode {
  const { testIds } = useCart();
  return <Screen {...props} plainFooter footer={testIds.length > 0 && <CartBar />} />;
}
