import { useWindowDimensions } from 'react-native';

const CRAMPED_BELOW = 240;
const TIGHT_BELOW = 360;
const WIDE_FROM = 1000;

/** How much text fits across the window: large text makes any phone a small one. */
export function useRoom(): { cramped: boolean; tight: boolean; wide: boolean } {
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  return { cramped: room < CRAMPED_BELOW, tight: room < TIGHT_BELOW, wide: room >= WIDE_FROM };
}
