import { relatedTests } from '@lab/core/search/related-tests';
import { MIN_QUERY_LENGTH, searchTests } from '@lab/core/search/search-tests';
import type { TestIndex } from '@lab/core/search/test-index';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Gutter } from '../../ui/gutter';
import { SectionHeader } from '../../ui/section-header';
import { SkeletonCards } from '../../ui/skeleton';
import { CorrectionNotice } from './correction-notice';
import { ListReview } from './list-review';
import { PasteListButton } from './paste-list-button';
import { TestList, TestSection } from './test-list';
import type { Catalogue } from './use-catalogue';

const MOST_ORDERED = 10;
/** Below more results than this, nobody would see the related tests. */
const FEW_RESULTS = 12;

interface Props {
  catalogue: Catalogue;
  index: TestIndex | undefined;
  query: string;
  onSearch: (query: string) => void;
  banner: ReactNode;
}

export function SearchResults({ catalogue, index, query, onSearch, banner }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const answer = useMemo(() => index && searchTests(index, query), [index, query]);

  // Drawn after the results, so that it never holds up a keystroke.
  const settled = useDeferredValue(answer && answer.tests.length <= FEW_RESULTS && answer.tests);
  const related = useMemo(() => {
    const tests = index && settled ? relatedTests(index.tests, settled) : [];
    return <TestSection title={t('search.related')} catalogue={catalogue} tests={tests} />;
  }, [catalogue, index, settled, t]);

  if (query.trim().length < MIN_QUERY_LENGTH) {
    return (
      <TestList
        catalogue={catalogue}
        tests={catalogue.tests.slice(0, MOST_ORDERED)}
        header={
          <>
            {banner}
            <PasteListButton onSearch={onSearch} />
            {!!catalogue.tests[0]?.popularity && (
              <SectionHeader small title={t('search.popular')} />
            )}
          </>
        }
      />
    );
  }
  if (!answer) {
    return (
      <Gutter>
        <SkeletonCards />
      </Gutter>
    );
  }
  if (answer.list)
    return <ListReview catalogue={catalogue} panels={answer.tests} {...answer.list} />;
  return (
    <TestList
      catalogue={catalogue}
      tests={answer.tests}
      words={answer.words}
      header={
        <>
          {banner}
          <CorrectionNotice found={answer} />
        </>
      }
      footer={related}
    />
  );
}
