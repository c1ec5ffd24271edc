import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';
import { LocationBanner } from '../location/location-banner';
import type { Search } from './use-office-search';

/** Says why the offices shown are not those nearest to the user. */
export function SearchNotice({ search }: { search: Search }): ReactNode {
  const { t } = useTranslation('offices');
  if (search.area === 'nearUser') return null;
  return (
    <>
      <LocationBanner location={search.location} />
      {search.location.position && (
        <Banner
          tone="accent"
          icon={MapPin}
          message={t('inChosenCity.title')}
          action={{ label: t('inChosenCity.action'), onPress: search.returnToUser }}
        />
      )}
      {search.area === 'aroundCity' && <Banner tone="neutral" message={t('noneInCity')} />}
    </>
  );
}
