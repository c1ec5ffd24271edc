import type { IndexedTest } from '@lab/core/api/catalogue-download';
import { highlightsAlike } from '@lab/core/search/highlight';
import { memo, type ReactNode } from 'react';
import { CardSlice } from '../../ui/card';
import { TestRow } from './test-row';
import type { Catalogue } from './use-catalogue';

interface Props {
  test: IndexedTest;
  catalogue: Catalogue;
  words?: ReadonlySet<string>;
  first: boolean;
  last: boolean;
}

/** Most keystrokes leave most rows as they were. */
const looksTheSame = (was: Props, now: Props): boolean =>
  (['test', 'catalogue', 'first', 'last'] as const).every((prop) => was[prop] === now[prop]) &&
  highlightsAlike(`${now.test.name} ${now.test.nameEn ?? ''}`, was.words, now.words);

export const ListedTest = memo(function ListedTest(props: Props): ReactNode {
  const { test, catalogue, words, first, last } = props;
  return (
    <CardSlice first={first} last={last}>
      <TestRow test={test} price={catalogue.priceOf(test.id)} words={words} />
    </CardSlice>
  );
}, looksTheSame);
