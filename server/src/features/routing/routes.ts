import { getRoute } from '@lab/core/api/route';
import { route } from '../../http/route';
import { findRoute } from './find-route';

export const routingRoutes = [route(getRoute, (deps, { query }) => findRoute(deps, query))];
