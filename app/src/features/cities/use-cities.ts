import { listCities, type City } from '@lab/core/api/cities';
import { dateIn } from '@lab/core/rules/calendar';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../../infra/services';
import { useMe } from '../../infra/use-me';

const A_DAY_MS = 86_400_000;

/** Every city, largest first. */
export function useCities(): UseQueryResult<City[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['cities'],
    queryFn: () => api.all(listCities),
    staleTime: A_DAY_MS,
    refetchOnWindowFocus: true,
    meta: { keep: 'public' },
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
