import { memo, startTransition, useEffect, useState, type ReactNode } from 'react';
import { Dimensions, View } from 'react-native';

const BATCH = 5;
const PAUSE_MS = 50;

interface Props<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  rowOf: (item: Item, index: number) => ReactNode;
  leastHeightOf: (item: Item) => number;
  /** The least that the rest of the screen takes of the window's height. */
  heightTaken: number;
  footer: ReactNode;
}

function rowsToFill<Item>(room: number, items: Item[], heightOf: (item: Item) => number): number {
  const last = items.findIndex((item) => (room -= heightOf(item)) <= 0);
  return last < 0 ? Infinity : last + 1;
}

function PlainRow<Item>(
  row: Pick<Props<Item>, 'rowOf'> & { item: Item; index: number },
): ReactNode {
  return row.rowOf(row.item, row.index);
}

const Row = memo(PlainRow) as typeof PlainRow;

/**
 * Opens with the rows that fill the screen, and adds the others between frames. Unlike a `List`,
 * it measures nothing and takes no row away, so a screen reader meets every value, in order.
 */
export function GrowingRows<Item>(props: Props<Item>): ReactNode {
  const { items, keyOf, rowOf, leastHeightOf, heightTaken, footer } = props;
  const [added, setAdded] = useState(0);
  const first = rowsToFill(Dimensions.get('window').height - heightTaken, items, leastHeightOf);
  // With room to spare, a value that arrives later displaces nothing.
  const next = Math.min(added + BATCH, Math.max(0, items.length + BATCH - first));
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setAdded(next)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [next]);
  return (
    <>
      {items.length > 0 && (
        <View>
          {items.slice(0, first + added).map((item, index) => (
            <Row key={keyOf(item)} {...{ item, index, rowOf }} />
          ))}
        </View>
      )}
      {first + added > items.length && footer}
    </>
  );
}
