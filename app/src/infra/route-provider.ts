import { getRoute, type TravelMode } from '@lab/core/api/route';
import type { Api } from './api';

interface Point {
  lat: number;
  lng: number;
}

export interface RouteProvider {
  findRoute: (trip: { from: Point; to: Point; mode: TravelMode }) => Promise<Point[]>;
}

const position = ({ lat, lng }: Point): string => `${lat.toFixed(6)},${lng.toFixed(6)}`;

export const serverRoutes = (api: Api): RouteProvider => ({
  findRoute: ({ from, to, mode }) =>
    api.call(getRoute, { query: { from: position(from), to: position(to), mode } }),
});
