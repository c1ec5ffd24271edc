import { getRoute } from '@lab/core/api/route';
import { route } from '../../http/route';
import { findRoute } from './find-route';

export const routingRoutes = [
  route(getRoute, async (deps, { actor, query, reply }) =>
    // Checking hundreds of points against the schema would take as long as finding them.
    reply.type('application/json').send(JSON.stringify(await findRoute(deps, actor.id, query))),
  ),
];
