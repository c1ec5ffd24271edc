import { router } from 'expo-router';
import { Platform } from 'react-native';
import { useTwoMoves } from '../../ui/use-two-moves';

/** From a screen above the tabs, opens an order with the list of orders behind it. */
export function useShowOrder(): (id: string) => void {
  const inTwoMoves = useTwoMoves();
  return (id) => {
    if (Platform.OS !== 'web') return router.dismissTo(`/orders/${id}`, { withAnchor: true });
    inTwoMoves(
      () => router.dismissTo('/orders'),
      () => router.push(`/orders/${id}`),
    );
  };
}
