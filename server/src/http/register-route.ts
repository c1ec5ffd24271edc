import type { Access } from '@lab/core/api/endpoint';
import { errorBody } from '@lab/core/api/fields';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Actor } from '../features/access/actor';
import { authenticate } from '../features/auth/authenticate';
import { authenticateLabSystem } from '../features/lab-feed/keys';
import type { Deps } from '../infra/deps';
import { ApiError } from './api-error';
import { misspellingCheck } from './misspelt-fields';
import type { FileAnswer, Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
    /** The name of the caller's feed key. */
    labSystem: string | null;
  }
}

async function admit(deps: Deps, access: Access, request: FastifyRequest): Promise<void> {
  if (access === 'public') return;
  if (access === 'lab-system') {
    request.labSystem = await authenticateLabSystem(deps.db, request.headers.authorization);
    return;
  }
  request.actor = await authenticate(deps, request.headers.authorization);
  if (access !== 'signed-in' && access !== request.actor.role) {
    throw new ApiError(403, 'forbidden', `Only for ${access}s`);
  }
}

function addRoute(app: FastifyInstance, deps: Deps, route: Route): void {
  const { method, path, summary, access, query, response, file, upload, ...inputs } =
    route.endpoint;
  const success = response
    ? { 200: response }
    : file
      ? { 200: { content: { [file]: { schema: z.string().meta({ format: 'binary' }) } } } }
      : { 204: z.undefined() };
  const findMisspelling = inputs.body && misspellingCheck(inputs.body);
  app.route({
    method,
    url: path,
    schema: {
      summary,
      security: access === 'public' ? [] : [{ bearer: [] }],
      ...inputs,
      ...(upload && { consumes: [upload], body: z.unknown().meta({ format: 'binary' }) }),
      ...(query && { querystring: query }),
      response: { ...success, '4xx': errorBody },
    },
    // After the rate limit's hook, and before any of the body is read.
    preParsing: async (request, reply) => {
      reply.header('cache-control', 'no-store');
      await admit(deps, access, request);
    },
    // A call whose fields are all optional may come with no body.
    preValidation: (request, _reply, done) => {
      if (inputs.body) request.body ??= {};
      if (upload) request.body ??= Buffer.alloc(0);
      if (query) request.query = withoutEmptyFields(request.query as object);
      done(findMisspelling?.(request.body));
    },
    async handler(request, reply) {
      const { params, query, headers, body, actor } = request;
      const call = { params, query, headers, body, upload: upload && body, actor, request, reply };
      const answer = await route.handle(deps, call as never);
      if (response) return answer ?? reply;
      if (!file) return reply.code(204).send();
      const { filename, content, type = file } = answer as FileAnswer;
      return reply
        .type(type)
        .header('content-disposition', `attachment; filename="${filename}"`)
        .send(content);
    },
  });
}

/** Scripts and forms write `?cityId=` for a field that they leave out. */
const withoutEmptyFields = (query: object): object =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export function registerRoute(app: FastifyInstance, deps: Deps, route: Route): void {
  if (!route.endpoint.upload) return addRoute(app, deps, route);
  // Body parsers belong to a plugin's scope.
  void app.register((scope, _options, registered) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      '*',
      { parseAs: 'buffer', bodyLimit: deps.settings.LAB_FEED_MAX_BYTES },
      (_request, bytes, done) => done(null, bytes),
    );
    addRoute(scope, deps, route);
    registered();
  });
}
