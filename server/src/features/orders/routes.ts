import * as api from '@lab/core/api/orders';
import { route } from '../../http/route';
import { openOrder } from '../access/order-access';
import { changeTests } from './change-tests';
import { changeToHomeVisit } from './change-to-home-visit';
import { listHomeSlots } from './home-slots';
import { listHomeVisits, listOrders } from './list-orders';
import { moveOrder } from './move-order';
import { placeOrder } from './place-order';
import { readOrder } from './read-orders';

export const orderRoutes = [
  route(api.placeOrder, (deps, { actor, body, headers }) =>
    placeOrder(deps, actor, body, headers['idempotency-key']),
  ),
  route(api.listOrders, (deps, { actor, query }) => listOrders(deps, actor, query)),
  route(api.getOrder, async (deps, { actor, params }) => {
    await openOrder(deps, actor, params.id, 'read order');
    return readOrder(deps.db, params.id);
  }),
  route(api.cancelOrder, (deps, { actor, params, body }) =>
    moveOrder(deps, actor, params.id, { ...body, status: 'cancelled' }),
  ),
  route(api.setOrderStatus, (deps, { actor, params, body }) =>
    moveOrder(deps, actor, params.id, body),
  ),
  route(api.changeToHomeVisit, (deps, { actor, params, body }) =>
    changeToHomeVisit(deps, actor, params.id, body),
  ),
  route(api.addOrderTest, (deps, { actor, params, body }) =>
    changeTests(deps, actor, params.id, { kind: 'added', testId: body.testId }),
  ),
  route(api.dropOrderTest, (deps, { actor, params }) =>
    changeTests(deps, actor, params.id, { kind: 'dropped', testId: params.testId }),
  ),
  route(api.listHomeSlots, (deps, { query }) => listHomeSlots(deps, query)),
  route(api.listHomeVisits, (deps, { actor, query }) => listHomeVisits(deps, actor, query)),
];
