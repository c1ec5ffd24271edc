import type { FoundOffice } from '@lab/core/rules/find-offices';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { List } from '../../../ui/list';
import { OfflineBanner } from '../../../ui/offline-banner';
import { QueryState } from '../../../ui/query-state';
import { Screen } from '../../../ui/screen';
import { Segmented } from '../../../ui/segmented';
import { CityButton } from '../../cities/city-button';
import { useOffices } from '../use-offices';
import { OfficeCard } from './office-card';
import { OfficeFilters, type Filters } from './office-filters';
import { OfficesMap } from './offices-map';
import { SearchNotice } from './search-notice';
import { useOfficeSearch } from './use-office-search';

export function OfficesScreen(): ReactNode {
  const { t } = useTranslation(['offices', 'common']);
  const [view, setView] = useState<'list' | 'map'>('list');
  const [filters, setFilters] = useState<Filters>({});
  const offices = useOffices();
  const search = useOfficeSearch(filters);

  const empty = Object.values(filters).some(Boolean)
    ? {
        title: t('noMatch.title'),
        action: { label: t('noMatch.action'), onPress: () => setFilters({}) },
      }
    : { title: t('none') };

  function refresh(): Promise<unknown> {
    search.location.retry();
    return offices.refetch();
  }

  const listOf = (found: FoundOffice[]): ReactNode => (
    <List
      // A new search starts at the top.
      key={`${search.areaKey} ${JSON.stringify(filters)}`}
      spaced
      data={found}
      keyExtractor={({ office }) => office.id}
      renderItem={({ item }) => <OfficeCard found={item} search={search} />}
      header={
        <>
          <OfflineBanner query={offices} />
          <SearchNotice search={search} />
        </>
      }
      ListEmptyComponent={<EmptyState icon={MapPinOff} {...empty} />}
      onRefresh={refresh}
    />
  );

  return (
    <Screen
      title={t('common:tabs.offices')}
      action={<CityButton />}
      scroll={false}
      pinned={
        <>
          <Segmented
            label={t('view.label')}
            value={view}
            onChange={setView}
            options={[
              { value: 'list', label: t('view.list'), icon: ListIcon },
              { value: 'map', label: t('view.map'), icon: MapIcon },
            ]}
          />
          <OfficeFilters filters={filters} onChange={setFilters} />
        </>
      }
    >
      <QueryState query={{ data: search.found, error: offices.error, refetch: offices.refetch }}>
        {(found) =>
          view === 'map' && found.length > 0 ? (
            <OfficesMap key={search.areaKey} found={found} search={search} />
          ) : (
            listOf(found)
          )
        }
      </QueryState>
    </Screen>
  );
}
