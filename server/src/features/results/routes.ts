import type { Route } from '../../http/route';

export const resultRoutes: Route[] = [];
