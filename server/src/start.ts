import type { AddressInfo } from 'node:net';
import { HOUR_MS } from '@lab/core/rules/durations';
import type { FastifyPluginCallback } from 'fastify';
import { removeExpired } from './features/auth/remove-expired';
import { startLabFeed } from './features/lab-feed/start-lab-feed';
import { deliverPush } from './features/push/deliver-push';
import { buildHttp } from './http/build-http';
import { serveMetrics } from './http/serve-metrics';
import { serveWebApp } from './http/serve-web-app';
import { closeDeps, openDeps, type Deps, type Services } from './infra/deps';
import { startJobs } from './infra/jobs';
import { repeat } from './infra/repeat';
import { routes } from './routes';

interface Pages {
  /** The folder of the app's web build, to be served at /app. */
  webApp?: string;
  /** The entry point's own routes. */
  plugin?: FastifyPluginCallback<{ deps: Deps }>;
}

export interface Server {
  port: number;
  mllpPort: number | undefined;
  metricsPort: number | undefined;
  deps: Deps;
  stop(this: void): Promise<void>;
}

/** Starts HTTP, the job worker and the lab feed. */
export async function start(services: Services, { webApp, plugin }: Pages = {}): Promise<Server> {
  const deps = await openDeps(services);
  const app = await buildHttp(deps, routes);
  if (webApp) await app.register(serveWebApp, { root: webApp, prefix: '/app' });
  if (plugin) await app.register(plugin, { deps });
  const labFeed = await startLabFeed(deps);
  await app.listen({ host: deps.settings.HOST, port: deps.settings.PORT });
  const metrics = await serveMetrics(deps);

  const stoppers = [
    () => app.close(),
    labFeed.stop,
    metrics.stop,
    startJobs(deps, [deliverPush]),
    repeat(1000, deps.cache.refresh, deps.reportError),
    repeat(HOUR_MS, () => removeExpired(deps), deps.reportError),
  ];
  return {
    port: (app.server.address() as AddressInfo).port,
    mllpPort: labFeed.mllpPort,
    metricsPort: metrics.port,
    deps,
    async stop() {
      await Promise.all(stoppers.map((stop) => stop()));
      await closeDeps(deps);
    },
  };
}
