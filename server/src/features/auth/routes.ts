import * as api from '@lab/core/api/auth';
import { normalizeIP } from '@fastify/rate-limit';
import { route } from '../../http/route';
import { requestCode } from './request-code';
import { verifyCode } from './verify-code';

export const authRoutes = [
  route(api.requestCode, (deps, { request, body }) =>
    requestCode(deps, normalizeIP(request.ip), body),
  ),
  route(api.verifyCode, (deps, { body }) => verifyCode(deps, body)),
  route(api.signOut, async ({ db }, { actor }) => {
    await db('sessions').where({ id: actor.sessionId }).delete();
  }),
  route(api.signOutOthers, async ({ db }, { actor }) => {
    await db('sessions').where({ userId: actor.id }).whereNot({ id: actor.sessionId }).delete();
  }),
];
