import type { AddressInfo } from 'node:net';
import Fastify from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import type { Deps } from '../infra/deps';
import { hangUpOnClose } from './hang-up-on-close';

interface MetricsServer {
  port?: number;
  stop(this: void): Promise<void>;
}

/** Prometheus metrics, on a port of their own so that the public one never shows them. */
export async function serveMetrics({ settings, metrics }: Deps): Promise<MetricsServer> {
  if (settings.METRICS_PORT === undefined) return { stop: () => Promise.resolve() };
  collectDefaultMetrics({ register: metrics });
  const app = Fastify();
  hangUpOnClose(app);
  app.get('/metrics', async (_request, reply) =>
    reply.type(metrics.contentType).send(await metrics.metrics()),
  );
  await app.listen({ host: settings.METRICS_HOST, port: settings.METRICS_PORT });
  return { port: (app.server.address() as AddressInfo).port, stop: () => app.close() };
}
