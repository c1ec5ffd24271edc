import type { IndexedTest } from '@lab/core/api/catalogue-download';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowsCard } from '../../ui/card';
import { Column } from '../../ui/layout';
import { SectionHeader } from '../../ui/section-header';
import { space } from '../../ui/theme';
import { TestRow } from './test-row';
import type { Catalogue } from './use-catalogue';

interface Props {
  title: string;
  catalogue: Catalogue;
  tests: IndexedTest[];
}

/** A few more tests, below a list. Draws nothing for none. */
export function TestSection({ title, catalogue, tests }: Props): ReactNode {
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
