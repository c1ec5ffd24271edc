import { accountRoutes } from './features/account/routes';
import { authRoutes } from './features/auth/routes';
import { catalogueRoutes } from './features/catalogue/routes';
import { cityRoutes } from './features/cities/routes';
import { labFeedRoutes } from './features/lab-feed/routes';
import { labRoutes } from './features/lab/routes';
import { officeRoutes } from './features/offices/routes';
import { orderRoutes } from './features/orders/routes';
import { resultRoutes } from './features/results/routes';
import { routingRoutes } from './features/routing/routes';
import type { Route } from './http/route';

export const routes: Route[] = [
  ...labRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...cityRoutes,
  ...catalogueRoutes,
  ...officeRoutes,
  ...routingRoutes,
  ...orderRoutes,
  ...resultRoutes,
  ...labFeedRoutes,
];
