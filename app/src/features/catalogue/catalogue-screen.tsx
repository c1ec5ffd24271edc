import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../ui/offline-banner';
import { QueryState } from '../../ui/query-state';
import { ShoppingScreen } from '../cart/shopping-screen';
import { CityButton } from '../cities/city-button';
import { CatalogueHome } from './catalogue-home';
import { SearchBar } from './search-bar';
import { SearchResults } from './search-results';
import { useCatalogue } from './use-catalogue';
import { useSearchIndex } from './use-search-index';

export function CatalogueScreen(): ReactNode {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const index = useSearchIndex(catalogue.data?.tests);
  const [isSearching, setSearching] = useState(false);
  const banner = <OfflineBanner query={catalogue} />;
  return (
    <ShoppingScreen
      title={isSearching ? undefined : t('tabs.catalogue')}
      action={<CityButton />}
      pinned={<SearchBar isOpen={isSearching} setOpen={setSearching} />}
      scroll={!isSearching}
      onRefresh={catalogue.refetch}
    >
      <QueryState query={catalogue}>
        {(data) =>
          isSearching ? (
            <SearchResults catalogue={data} index={index} banner={banner} />
          ) : (
            <CatalogueHome catalogue={data} banner={banner} />
          )
        }
      </QueryState>
    </ShoppingScreen>
  );
}
