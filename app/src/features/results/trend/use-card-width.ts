import { useWindowDimensions } from 'react-native';
import { size, space } from '../../../ui/theme';

/** The screen's gutters and the card's padding. */
const SIDE_MARGINS = 4 * space.lg;

/** The room inside a card, known before anything is measured. */
export const useCardWidth = (): number =>
  Math.min(useWindowDimensions().width, size.column) - SIDE_MARGINS;
