import type { Office } from '@lab/core/api/offices';
import { findOffices } from '@lab/core/rules/find-offices';
import { openingStatusAt } from '@lab/core/rules/opening-hours';
import { foldCase } from '@lab/core/search/alphabets';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useMe } from '../../infra/use-me';
import { SearchSheet, type PickerProps } from '../../ui/search-sheet';
import { useCities, useCity } from '../cities/use-cities';
import { useLocation } from './location/use-location';
import { useStatusWords } from './opening-status';
import { useMinute } from './use-minute';
import { useOffices } from './use-offices';

type Choice = Office & { distanceMeters: number | null };

/** The offices of the user's city, nearest first. A search reaches other cities too, after it. */
export function OfficePicker(props: PickerProps<Office>): ReactNode {
  const { t } = useTranslation('account');
  const format = useFormat();
  const statusWords = useStatusWords();
  const { cityId } = useMe();
  const { position } = useLocation();
  const centre = useCity();
  const now = useMinute();
  const statusOf = openingStatusAt(now);
  const cities = new Map(useCities().data?.map((city) => [city.id, city]));
  const isLocal = (office: Office): boolean => office.cityId === cityId;

  const { data, error, refetch } = useOffices();
  const nearestFirst = useMemo(
    () =>
      data &&
      findOffices(data, { position: position ?? centre }, now).map(
        ({ office, distanceMeters }): Choice => ({ ...office, distanceMeters }),
      ),
    [data, position, centre, now],
  );

  function find(offices: readonly Choice[], typed: string): readonly Choice[] {
    const words = foldCase(typed)
      .split(/[\s,.]+/)
      .filter(Boolean);
    if (words.length === 0) return offices.some(isLocal) ? offices.filter(isLocal) : offices;
    const found = offices.filter(({ name, nameEn, address, addressEn, cityId: itsCity }) => {
      const city = cities.get(itsCity);
      const text = foldCase([name, nameEn, address, addressEn, city?.name, city?.nameEn].join(' '));
      return words.every((word) => text.includes(word));
    });
    return [...found.filter(isLocal), ...found.filter((office) => !isLocal(office))];
  }

  function describe(office: Choice): { title: string; subtitle: string; value?: string } {
    const city = cities.get(office.cityId);
    const place = (city && !isLocal(office) ? [city, office] : [office])
      .map(format.name)
      .join(' · ');
    return {
      title: format.address(office),
      subtitle: `${place}\n${statusWords(statusOf(office)).join('')}`,
      value: position && format.distance(office.distanceMeters ?? 0),
    };
  }

  return (
    <SearchSheet<Choice>
      {...props}
      title={t('office.choose')}
      searchLabel={t('office.search')}
      nothingFound={{ title: t('office.none'), message: t('office.noneHint') }}
      query={{ data: nearestFirst, error, refetch }}
      find={find}
      describe={describe}
    />
  );
}
