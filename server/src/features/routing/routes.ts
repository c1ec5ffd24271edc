import type { Route } from '../../http/route';

export const routingRoutes: Route[] = [];
