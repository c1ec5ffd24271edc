import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryState } from '../../../ui/query-state';
import type { MapProps } from './map-props';

export function StreetMap(props: MapProps): ReactNode {
  // Leaflet is downloaded with the first map. Unlike React's `lazy`, a query can try again.
  const code = useQuery({
    queryKey: ['leaflet'],
    queryFn: () => import('./leaflet-map'),
    staleTime: 'static',
    structuralSharing: false,
  });
  return (
    <QueryState query={code} skeleton={null}>
      {({ LeafletMap }) => <LeafletMap {...props} />}
    </QueryState>
  );
}
