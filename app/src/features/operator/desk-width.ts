import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useRoom } from '../../ui/use-room';

export const RAIL_WIDTH = 72;
export const QUEUE_WIDTH = 380;
const TABLE_FROM = 800;

/** `wide`: the queue stands beside the order. `table`: an order's values fit in columns. */
export function useDeskWidth(): { wide: boolean; table: boolean } {
  const { width, fontScale } = useWindowDimensions();
  const { wide } = useRoom();
  const orderWidth = wide ? width - RAIL_WIDTH - QUEUE_WIDTH : width;
  return { wide, table: orderWidth >= TABLE_FROM * fontScale };
}

/** Filters share a line until a choice or large text needs the whole of it. */
export function useFilterRoom(chosen: boolean): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: chosen || fontScale > 1 ? 224 : 140 };
}
