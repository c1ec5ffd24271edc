import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Settings } from '../infra/settings';

const originOf = (address: string | undefined): string[] =>
  address ? [new URL(address.replace('{s}', '*')).origin] : [];

/** The web build may reach this server, the map's tiles and Sentry, and nothing else. */
export const contentPolicy = ({
  MAP_TILE_URL,
  SENTRY_DSN,
}: Settings): FastifyHelmetOptions['contentSecurityPolicy'] => ({
  directives: {
    imgSrc: ["'self'", 'data:', ...originOf(MAP_TILE_URL)],
    connectSrc: ["'self'", ...originOf(SENTRY_DSN)],
    upgradeInsecureRequests: null,
  },
});
