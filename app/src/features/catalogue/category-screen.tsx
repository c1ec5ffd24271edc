import { MIN_QUERY_LENGTH } from '@lab/core/search/query-length';
import { searchTests, bestMatches } from '@lab/core/search/search-tests';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { List } from '../../ui/list';
import { OfflineBanner } from '../../ui/offline-banner';
import { QueryState } from '../../ui/query-state';
import { SearchField } from '../../ui/search-field';
import { ShoppingScreen } from '../cart/shopping-screen';
import { categoryOf, UNCATEGORISED } from './categories';
import { CorrectionNotice } from './correction-notice';
import { ListedTest } from './listed-test';
import { MatchList } from './match-list';
import { useCatalogue } from './use-catalogue';
import { useSearchIndex } from './use-search-index';

const WORTH_SEARCHING = 15;

/** The tests of one category, or all of them if the address names none. */
export function CategoryScreen(): ReactNode {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const { name } = useLocalSearchParams<{ name?: string }>();
  const catalogue = useCatalogue();
  const all = catalogue.data?.tests;
  const tests = useMemo(
    () => (name ? all?.filter((test) => categoryOf(test) === name) : all) ?? [],
    [all, name],
  );

  const index = useSearchIndex(tests);
  const [query, setQuery] = useState('');
  const answer = useMemo(
    () => (index && query.trim().length >= MIN_QUERY_LENGTH ? searchTests(index, query) : null),
    [index, query],
  );

  const banner = <OfflineBanner query={catalogue} />;
  const englishName = tests.find((test) => test.categoryEn)?.categoryEn;
  const category =
    name === UNCATEGORISED ? t('uncategorised') : name && format.pick(name, englishName);
  return (
    <ShoppingScreen
      title={category ?? t('allTests')}
      subtitle={all && t('tests', { count: tests.length })}
      back="/catalogue"
      scroll={false}
      pinned={
        tests.length >= WORTH_SEARCHING && (
          <SearchField
            label={t(name ? 'search.inCategory' : 'search.label')}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
    >
      <QueryState query={catalogue}>
        {(data) =>
          answer || tests.length === 0 ? (
            <MatchList
              catalogue={data}
              query={query}
              tests={answer ? bestMatches(answer) : []}
              words={answer?.words}
              header={
                <>
                  {banner}
                  {answer && <CorrectionNotice found={answer} />}
                </>
              }
            />
          ) : (
            <List
              data={tests}
              header={banner}
              onRefresh={catalogue.refetch}
              renderItem={({ item, index: at }) => (
                <ListedTest
                  test={item}
                  catalogue={data}
                  first={at === 0}
                  last={at === tests.length - 1}
                />
              )}
            />
          )
        }
      </QueryState>
    </ShoppingScreen>
  );
}
