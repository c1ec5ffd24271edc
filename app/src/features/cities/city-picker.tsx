import type { City } from '@lab/core/api/cities';
import { findCities } from '@lab/core/search/find-cities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { SearchSheet, type PickerProps } from '../../ui/search-sheet';
import { useCities } from './use-cities';

export function CityPicker(props: PickerProps<City>): ReactNode {
  const { t } = useTranslation('account');
  const format = useFormat();

  function describe(city: City): { title: string; subtitle: string } {
    const title = format.name(city);
    const places = [format.pick(city.region, city.regionEn), t(`countries.${city.country}`)];
    return { title, subtitle: places.filter((place) => place && place !== title).join(', ') };
  }

  return (
    <SearchSheet
      {...props}
      title={t('city.choose')}
      searchLabel={t('city.search')}
      nothingFound={{ title: t('city.none'), message: t('city.noneHint') }}
      query={useCities()}
      find={findCities}
      describe={describe}
    />
  );
}
