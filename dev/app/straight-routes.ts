import type { RouteProvider } from '@lab/app/src/infra/route-provider';

/** Stands in for the server's routes until roads are imported. */
export const straightRoutes: RouteProvider = {
  findRoute: ({ from, to }) => Promise.resolve([from, to]),
};
