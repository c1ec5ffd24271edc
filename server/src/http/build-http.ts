import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifySerializerCompiler } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Deps } from '../infra/deps';
import { answerErrors, sendError } from './answer-errors';
import { ApiError } from './api-error';
import { hangUpOnClose } from './hang-up-on-close';
import { observeRequests } from './observe-requests';
import { registerRoute } from './register-route';
import type { Route } from './route';
import { addSecurityHeaders } from './security-headers';

const MAX_BODY_BYTES = 1024 * 1024;

/** Checks an answer and drops unknown fields. The zod plugin's can't be compiled. */
const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const contract = z.compile(schema);
  return (answer) => JSON.stringify(contract.parse(answer));
};

/** Clients that always send the JSON header send it with no body too. */
function allowEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parse(request, body, done)),
  );
}

export async function buildHttp(deps: Deps, routes: Route[]): Promise<FastifyInstance> {
  const { LAB_NAME, REQUESTS_PER_MINUTE, TRUSTED_PROXIES } = deps.settings;
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    trustProxy: TRUSTED_PROXIES ?? false,
    frameworkErrors: (_error, _request, reply) =>
      void sendError(reply, new ApiError(400, 'invalid_input', 'The address is not valid')),
  });
  app.decorateRequest('actor', null);
  app.decorateRequest('labSystem', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  allowEmptyJson(app);
  answerErrors(app, deps);
  observeRequests(app, deps);
  hangUpOnClose(app);

  addSecurityHeaders(app, deps.settings);
  // No cookie is ever used, so a page of another origin can do nothing without a token.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'etag', 'retry-after'],
    maxAge: 86_400,
  });
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    cache: 100_000,
    errorResponseBuilder: (_request, { ttl }) =>
      new ApiError(429, 'too_many_requests', `At most ${REQUESTS_PER_MINUTE} requests a minute`, {
        retryAfterSeconds: Math.ceil(ttl / 1000),
      }),
  });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    // Up to here, a stream costs more than the compression.
    syncThreshold: 32_768,
    globalDecompression: false,
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: LAB_NAME, version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  for (const route of routes) registerRoute(app, deps, route);
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
