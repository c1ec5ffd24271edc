import { useWindowDimensions } from 'react-native';

const TIGHT_BELOW = 360;
const WIDE_FROM = 1000;

/** How much text fits across the window: large text makes any phone a small one. */
export function useRoom(): { tight: boolean; wide: boolean } {
  const { width, fontScale } = useWindowDimensions();
  return { tight: width < TIGHT_BELOW * fontScale, wide: width >= WIDE_FROM * fontScale };
}
