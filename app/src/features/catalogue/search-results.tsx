import { MIN_QUERY_LENGTH } from '@lab/core/search/query-length';
import { relatedTests } from '@lab/core/search/related-tests';
import { searchTests } from '@lab/core/search/search-tests';
import type { TestIndex } from '@lab/core/search/test-index';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Gutter } from '../../ui/gutter';
import { SectionHeader } from '../../ui/section-header';
import { SkeletonCards } from '../../ui/skeleton';
import { CorrectionNotice } from './correction-notice';
import { ListReview } from './list-review';
import { MatchList } from './match-list';
import { PasteListButton } from './paste-list-button';
import { useSearchQuery } from './search-query';
import { TestSection } from './test-section';
import type { Catalogue } from './use-catalogue';

const MOST_ORDERED = 6;
/** Below more results than this, nobody would see the related tests. */
const FEW_RESULTS = 12;

interface Props {
  catalogue: Catalogue;
  index: TestIndex | undefined;
  banner: ReactNode;
}

export function SearchResults({ catalogue, index, banner }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const query = useSearchQuery().trim();
  const answer = useMemo(() => index && searchTests(index, query), [index, query]);

  const related = useMemo(
    () =>
      index && answer && answer.tests.length <= FEW_RESULTS
        ? relatedTests(index.tests, answer.tests)
        : [],
    [index, answer],
  );

  if (query.length < MIN_QUERY_LENGTH) {
    return (
      <MatchList
        query=""
        catalogue={catalogue}
        tests={catalogue.tests.slice(0, MOST_ORDERED)}
        header={
          <>
            {banner}
            <PasteListButton />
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
    <MatchList
      query={query}
      catalogue={catalogue}
      tests={answer.tests}
      words={answer.words}
      header={
        <>
          {banner}
          <CorrectionNotice found={answer} />
        </>
      }
      footer={<TestSection title={t('search.related')} catalogue={catalogue} tests={related} />}
    />
  );
}
