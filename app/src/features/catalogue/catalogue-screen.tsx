import { MAX_QUERY_LENGTH } from '@lab/core/api/catalogue';
import { useFocusEffect } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, type TextInput } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { OfflineBanner } from '../../ui/offline-banner';
import { QueryState } from '../../ui/query-state';
import { SearchField } from '../../ui/search-field';
import { space } from '../../ui/theme';
import { CityButton } from '../cities/city-button';
import { CatalogueHome } from './catalogue-home';
import { SearchResults } from './search-results';
import { ShoppingScreen } from './shopping-screen';
import { useCatalogue } from './use-catalogue';
import { useSearchIndex } from './use-search-index';

export function CatalogueScreen(): ReactNode {
  const { t } = useTranslation(['catalogue', 'common']);
  const catalogue = useCatalogue();
  const index = useSearchIndex(catalogue.data?.tests);
  const field = useRef<TextInput>(null);
  /** Null while the search is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;

  const closeSearch = useCallback(() => {
    field.current?.blur();
    setQuery(null);
    return true;
  }, []);
  useFocusEffect(
    useCallback(() => {
      if (!isSearching || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', closeSearch);
      return () => back.remove();
    }, [isSearching, closeSearch]),
  );

  const searchBar = (
    <Row gap="xs" style={isSearching && styles.withBack}>
      {isSearching && (
        <IconButton icon={ChevronLeft} label={t('search.close')} onPress={closeSearch} />
      )}
      <Column grow>
        <SearchField
          ref={field}
          label={t('search.label')}
          maxLength={MAX_QUERY_LENGTH}
          value={query ?? ''}
          onChangeText={setQuery}
          onFocus={() => setQuery((typed) => typed ?? '')}
        />
      </Column>
    </Row>
  );
  const banner = <OfflineBanner query={catalogue} />;
  return (
    <ShoppingScreen
      title={isSearching ? undefined : t('common:tabs.catalogue')}
      action={<CityButton />}
      pinned={searchBar}
      scroll={!isSearching}
      onRefresh={catalogue.refetch}
    >
      <QueryState query={catalogue}>
        {(data) =>
          isSearching ? (
            <SearchResults catalogue={data} onSearch={setQuery} {...{ index, query, banner }} />
          ) : (
            <CatalogueHome catalogue={data} banner={banner} />
          )
        }
      </QueryState>
    </ShoppingScreen>
  );
}

const styles = StyleSheet.create({ withBack: { marginLeft: -space.md } });
