import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardSlice } from './card';
import { EmptyState } from './empty-state';
import { Gutter } from './gutter';
import { List } from './list';
import { ListRow } from './list-row';
import { QueryState } from './query-state';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { space } from './theme';
import { useRoom } from './use-room';

export interface PickerProps<Item> {
  selectedId: string | null | undefined;
  onChoose: (item: Item) => unknown;
  /** Also called after a choice. */
  onClose: () => void;
}

interface Props<Item> extends PickerProps<Item> {
  title: string;
  searchLabel: string;
  nothingFound: { title: string; message: string };
  query: { data: readonly Item[] | undefined; error: unknown; refetch: () => unknown };
  find: (items: readonly Item[], typed: string) => readonly Item[];
  describe: (item: Item) => { title: string; subtitle: string; value?: string };
}

/** Picks one record of a long list. */
export function SearchSheet<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { query, find, describe, selectedId, onChoose, onClose } = props;
  const [typed, setTyped] = useState('');
  const wanted = useDeferredValue(typed);
  // A phone's keyboard would hide the list, whose first rows are the likeliest choices.
  const { wide } = useRoom();

  const listOf = (items: readonly Item[]): ReactNode => (
    <List
      // A new search starts at the top.
      key={wanted}
      data={items}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={<EmptyState icon={SearchX} {...props.nothingFound} />}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === items.length - 1}>
          <ListRow
            {...describe(item)}
            selected={item.id === selectedId}
            onPress={() => {
              onClose();
              onChoose(item);
            }}
          />
        </CardSlice>
      )}
    />
  );

  return (
    <Sheet tall title={props.title} onClose={onClose}>
      <Gutter style={styles.search}>
        <SearchField
          autoFocus={wide}
          label={props.searchLabel}
          value={typed}
          onChangeText={setTyped}
        />
      </Gutter>
      <QueryState query={query}>{(items) => listOf(find(items, wanted))}</QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: space.md } });
