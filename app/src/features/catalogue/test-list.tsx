import type { IndexedTest } from '@lab/core/api/catalogue-download';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardSlice, RowsCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { SectionHeader } from '../../ui/section-header';
import { space } from '../../ui/theme';
import { TestRow } from './test-row';
import type { Catalogue } from './use-catalogue';

interface Tests {
  catalogue: Catalogue;
  tests: IndexedTest[];
}

interface ListProps extends Tests {
  words?: ReadonlySet<string>;
  header?: ReactNode;
  footer?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

/** Any number of tests, filling a screen. */
export function TestList({ catalogue, tests, words, footer, ...list }: ListProps): ReactNode {
  const { t } = useTranslation('catalogue');
  const ref = useRef<FlashListRef<IndexedTest>>(null);
  // Each search has words of its own, and starts at its best match.
  useEffect(() => ref.current?.scrollToTop(), [words]);
  return (
    <List
      {...list}
      data={tests}
      ref={ref}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={t('search.nothing')} message={t('search.nothingHint')} />
      }
      ListFooterComponent={footer}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === tests.length - 1}>
          <TestRow test={item} price={catalogue.priceOf(item.id)} words={words} />
        </CardSlice>
      )}
    />
  );
}

/** A few more tests, below a list. Draws nothing for none. */
export function TestSection({ title, catalogue, tests }: Tests & { title: string }): ReactNode {
  if (tests.length === 0) return null;
  return (
    <Column gap="md" style={styles.section}>
      <SectionHeader small title={title} />
      <RowsCard>
        {tests.map((test) => (
          <TestRow key={test.id} test={test} price={catalogue.priceOf(test.id)} />
        ))}
      </RowsCard>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: space.md } });
