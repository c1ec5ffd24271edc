import Fastify from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import type { Deps } from '../infra/deps';

/** Prometheus metrics, on a port of their own so that the public one never shows them. */
export async function serveMetrics({ settings, metrics }: Deps): Promise<() => Promise<void>> {
  if (settings.METRICS_PORT === undefined) return () => Promise.resolve();
  collectDefaultMetrics({ register: metrics });
  const app = Fastify();
  app.get('/metrics', async (_request, reply) =>
    reply.type(metrics.contentType).send(await metrics.metrics()),
  );
  await app.listen({ host: settings.METRICS_HOST, port: settings.METRICS_PORT });
  return () => app.close();
}
