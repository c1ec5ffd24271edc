import type { Route } from '../../http/route';

export const labFeedRoutes: Route[] = [];
