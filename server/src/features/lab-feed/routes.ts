import * as api from '@lab/core/api/lab-feed';
import { ApiError } from '../../http/api-error';
import { route, type Route } from '../../http/route';
import { receive } from './receive';
import { dismissWaiting } from './waiting/dismiss-waiting';
import { countWaiting, listWaiting } from './waiting/list-waiting';
import { openAttachment } from './waiting/open-attachment';
import { releaseWaiting } from './waiting/release-waiting';

export const labFeedRoutes: Route[] = [
  route(api.sendLabMessage, async (deps, { upload, request }) => {
    const { acknowledgement, refusals } = await receive(deps, upload, `key ${request.labSystem}`);
    if (refusals.length === 0) return { filename: 'ack.hl7', content: acknowledgement };
    throw new ApiError(400, 'unreadable_message', [...new Set(refusals)].join('; '), {
      acknowledgement: acknowledgement.toString(),
    });
  }),
  route(api.listWaiting, (deps, { actor, query }) => listWaiting(deps, actor, query)),
  route(api.countWaiting, async (deps, { actor }) => ({ count: await countWaiting(deps, actor) })),
  route(api.getAttachment, (deps, { actor, params }) => openAttachment(deps, actor, params)),
  route(api.releaseWaiting, (deps, { actor, params, body }) =>
    releaseWaiting(deps, actor, params.id, body),
  ),
  route(api.dismissWaiting, (deps, { actor, params, body }) =>
    dismissWaiting(deps, actor, params.id, body.reason),
  ),
];
