import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../infra/settings';

const originOf = (address: string | undefined): string[] =>
  address ? [new URL(address.replace('{s}', '*')).origin] : [];

/** Uses helmet itself, because @fastify/helmet builds the policy anew for each request. */
export function addSecurityHeaders(app: FastifyInstance, settings: Settings): void {
  const setHeaders = helmet({
    // The web build may reach this server, the map's tiles and Sentry, and nothing else.
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', ...originOf(settings.MAP_TILE_URL)],
        connectSrc: ["'self'", ...originOf(settings.SENTRY_DSN)],
        upgradeInsecureRequests: null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined)),
  );
}
