import { downloadCities, type City } from '@lab/core/api/cities';
import { dateIn } from '@lab/core/rules/calendar';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Tagged } from '../../infra/api';
import { useApi } from '../../infra/services';
import { syncedQuery } from '../../infra/synced-query';
import { useMe } from '../../infra/use-me';

type Download = Tagged<{ cities: City[] }>;

const citiesOf = ({ data }: Download): City[] => data.cities;

/** Every city, largest first. */
export function useCities(): UseQueryResult<City[]> {
  const api = useApi();
  const fetch = (known: Download | undefined): Promise<Download> =>
    api.ifChanged(known, downloadCities);
  return useQuery({
    ...syncedQuery({ queryKey: ['cities'], keep: 'public', fetch }),
    select: citiesOf,
  });
}

/** The city with this id or, with no argument, the user's own. Undefined until cities are loaded. */
export function useCity(id?: string): City | undefined {
  const { cityId } = useMe();
  const { data } = useCities();
  return useMemo(() => data?.find((city) => city.id === (id ?? cityId)), [data, id, cityId]);
}

/** Today's date in the user's city; by the device's clock only while that city is unknown. */
export const useToday = (): string => dateIn(useCity()?.timezone ?? 'system', new Date());
