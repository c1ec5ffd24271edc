import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, useEffect, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GutterContext, useGutter } from './gutter';
import { ListCell } from './list-cell';
import { space } from './theme';
import { useRefreshControl } from './use-refresh-control';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Scrolls with the rows. Its children are spaced as a screen's are. */
  header?: ReactNode;
  /** Leaves a gap between rows that are cards. */
  spaced?: boolean;
  /** Rows run from edge to edge. */
  flush?: boolean;
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

const Gap = (): ReactNode => <View style={styles.gap} />;

interface FrameProps {
  rows: number;
  children: ReactNode;
}

/** A browser gives a covered screen no size, and its list would mount every row to fill that. */
function PausedWhenCovered({ rows, children }: FrameProps): ReactNode {
  const paused = !useIsFocused();
  const [last, setLast] = useState({ rows, paused, key: 0 });
  // A paused FlashList goes on asking for rows that have gone, and throws. A new one replaces it.
  const key = last.key + Number((paused || last.paused) && rows < last.rows);
  if (rows !== last.rows || paused !== last.paused) setLast({ rows, paused, key });
  return (
    <Activity key={key} mode={paused ? 'hidden' : 'visible'}>
      {children}
    </Activity>
  );
}

const Frame = Platform.OS === 'web' ? PausedWhenCovered : ({ children }: FrameProps) => children;

const DRAW_DISTANCE = 250;
const OPENING_MS = 300;

/** A screen opens with the rows that can be seen. Those just past its edge follow. */
function useDrawDistance(): number {
  const [distance, setDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDistance(DRAW_DISTANCE), OPENING_MS);
    return () => clearTimeout(timer);
  }, []);
  return distance;
}

/** A list of any length, for a `Screen` with `scroll={false}` or a tall `Sheet`. */
export function List<Item>({ header, spaced, flush, onRefresh, ...list }: Props<Item>): ReactNode {
  const { paddingHorizontal, ...column } = useGutter();
  return (
    <View style={[styles.list, column]}>
      <GutterContext value="applied">
        <Frame rows={list.data?.length ?? 0}>
          <FlashList
            CellRendererComponent={ListCell}
            drawDistance={useDrawDistance()}
            keyboardShouldPersistTaps="handled"
            // Otherwise a new first row, or a new search's best match, lands above the screen.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={useRefreshControl(onRefresh)}
            ItemSeparatorComponent={spaced ? Gap : undefined}
            ListHeaderComponent={
              // The empty last child gives a gap under the header only when it draws something.
              <View style={styles.header}>
                {header}
                <View />
              </View>
            }
            contentContainerStyle={{
              paddingHorizontal: flush ? 0 : paddingHorizontal,
              paddingBottom: space.lg,
            }}
            {...list}
          />
        </Frame>
      </GutterContext>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: space.md },
  gap: { height: space.md },
});
