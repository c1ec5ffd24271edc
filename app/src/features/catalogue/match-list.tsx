import type { IndexedTest } from '@lab/core/api/catalogue-download';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { useGutter } from '../../ui/gutter';
import { space } from '../../ui/theme';
import { useSettled } from '../../ui/use-settled';
import { ListedTest } from './listed-test';
import type { Catalogue } from './use-catalogue';

/** What fits above a keyboard. Drawing more for each keystroke would make typing lag. */
const ROWS_WHILE_TYPING = 4;
const TYPING_PAUSE_MS = 300;

const NothingFound = memo(function NothingFound(): ReactNode {
  const { t } = useTranslation('catalogue');
  return (
    <EmptyState icon={SearchX} title={t('search.nothing')} message={t('search.nothingHint')} />
  );
});

/** Keyed by place, a row is refilled with the next search's test instead of being built again. */
const byPlace = (_test: IndexedTest, place: number): string => String(place);

interface Props {
  catalogue: Catalogue;
  query: string;
  tests: IndexedTest[];
  words?: ReadonlySet<string>;
  header: ReactNode;
  footer?: ReactElement;
}

/** Not a `List`: that measures its rows again within each change, and a keystroke can't wait. */
export function MatchList({ catalogue, query, tests, words, header, footer }: Props): ReactNode {
  const list = useRef<FlatList<IndexedTest>>(null);
  const hasScrolled = useRef(false);
  useEffect(() => {
    if (hasScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const hasSettled = useSettled(query, TYPING_PAUSE_MS) === query;
  const shown = hasSettled ? tests : tests.slice(0, ROWS_WHILE_TYPING);
  return (
    <FlatList
      ref={list}
      data={shown}
      keyExtractor={byPlace}
      initialNumToRender={ROWS_WHILE_TYPING}
      maxToRenderPerBatch={ROWS_WHILE_TYPING}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      // A browser would take the focus from the field at any scroll.
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      onScroll={({ nativeEvent }) => (hasScrolled.current = nativeEvent.contentOffset.y > 0)}
      contentContainerStyle={[useGutter(), styles.content]}
      ListHeaderComponent={
        <>
          {header}
          <View />
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={NothingFound}
      ListFooterComponent={hasSettled ? footer : null}
      renderItem={({ item, index }) => (
        <ListedTest
          test={item}
          catalogue={catalogue}
          words={words}
          first={index === 0}
          last={index === shown.length - 1}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  header: { gap: space.md },
});
