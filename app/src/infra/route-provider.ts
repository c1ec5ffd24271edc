import { getRoute, type TravelMode } from '@lab/core/api/route';
import type { Position } from '@lab/core/rules/distance';
import type { Api } from './api';

export interface RouteProvider {
  findRoute: (trip: { from: Position; to: Position; mode: TravelMode }) => Promise<Position[]>;
}

const position = ({ lat, lng }: Position): string => `${lat.toFixed(6)},${lng.toFixed(6)}`;

export const serverRoutes = (api: Api): RouteProvider => ({
  findRoute: ({ from, to, mode }) =>
    api.call(getRoute, { query: { from: position(from), to: position(to), mode } }),
});
