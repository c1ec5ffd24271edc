import type { Office } from '@lab/core/api/offices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useMe } from '../../infra/use-me';
import { SearchSheet, type PickerProps } from '../../ui/search-sheet';
import { useCities } from '../cities/use-cities';
import { useOffices } from './use-offices';

const fold = (text: string): string => text.toLowerCase().replaceAll('ё', 'е');

/** Lists the offices of the user's city. A search reaches the other cities too, listed after it. */
export function OfficePicker(props: PickerProps<Office>): ReactNode {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { cityId } = useMe();
  const cities = new Map(useCities().data?.map((city) => [city.id, city]));
  const isLocal = (office: Office): boolean => office.cityId === cityId;

  function find(offices: readonly Office[], typed: string): readonly Office[] {
    const words = fold(typed)
      .split(/[\s,.]+/)
      .filter(Boolean);
    if (words.length === 0) return cityId ? offices.filter(isLocal) : offices;
    const found = offices.filter(({ name, nameEn, address, addressEn, cityId: itsCity }) => {
      const city = cities.get(itsCity);
      const text = fold([name, nameEn, address, addressEn, city?.name, city?.nameEn].join(' '));
      return words.every((word) => text.includes(word));
    });
    return [...found.filter(isLocal), ...found.filter((office) => !isLocal(office))];
  }

  function describe(office: Office): { title: string; subtitle: string } {
    const city = cities.get(office.cityId);
    return {
      title: format.pick(office.address, office.addressEn),
      subtitle: (city ? [city, office] : [office]).map(format.name).join(' · '),
    };
  }

  return (
    <SearchSheet
      {...props}
      title={t('office.choose')}
      searchLabel={t('office.search')}
      nothingFound={{ title: t('office.none'), message: t('office.noneHint') }}
      query={useOffices()}
      find={find}
      describe={describe}
    />
  );
}
