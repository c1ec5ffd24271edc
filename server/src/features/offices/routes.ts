import type { Route } from '../../http/route';

export const officeRoutes: Route[] = [];
