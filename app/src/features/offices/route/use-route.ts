import type { TravelMode } from '@lab/core/api/route';
import type { Position } from '@lab/core/rules/distance';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../../infra/services';

const KEPT_MS = 5 * 60_000;

export function useRoute(
  from: Position | undefined,
  { lat, lng }: Position,
  mode: TravelMode,
): UseQueryResult<Position[]> {
  const { routeProvider } = useServices();
  const trip = from && { from, to: { lat, lng }, mode };
  return useQuery({
    queryKey: ['route', trip],
    queryFn: trip ? () => routeProvider.findRoute(trip) : skipToken,
    staleTime: KEPT_MS,
    gcTime: KEPT_MS,
    refetchOnWindowFocus: false,
  });
}
