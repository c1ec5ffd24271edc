import type { Position } from '@lab/core/rules/distance';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { checkAccess, findPosition, requestAccess, type Access } from './device-location';

export interface UserLocation {
  state: Exclude<Access, 'granted'> | 'checking' | 'finding' | 'failed' | 'found';
  position: Position | undefined;
  ask: () => void;
  retry: () => void;
}

const ACCESS_KEY = ['location', 'access'];

/**
 * Where the user is. It never asks for permission by itself and never stores the position.
 * Like any query, it looks again when the app returns from the settings.
 */
export function useLocation(): UserLocation {
  const queries = useQueryClient();
  const access = useQuery({ queryKey: ACCESS_KEY, queryFn: checkAccess });
  const granted = access.data === 'granted';
  const fix = useQuery({ queryKey: ['location', 'fix'], queryFn: findPosition, enabled: granted });
  const request = useMutation({
    mutationFn: requestAccess,
    onSuccess: (answer) => queries.setQueryData(ACCESS_KEY, answer),
  });
  const position = granted && !fix.isError ? fix.data : undefined;

  function state(): UserLocation['state'] {
    if (position) return 'found';
    if (!access.data) return access.isError ? 'failed' : 'checking';
    if (access.data !== 'granted') return access.data;
    return fix.isError && !fix.isFetching ? 'failed' : 'finding';
  }

  return {
    state: state(),
    position,
    ask: () => request.mutate(),
    retry: () => void queries.invalidateQueries({ queryKey: ['location'] }),
  };
}

/** A position that is on its way is enough: the route's screen waits for it. */
export const allowsRoutes = ({ state }: UserLocation): boolean =>
  state === 'found' || state === 'finding';
