import type { FastifyInstance } from 'fastify';
import { Histogram } from 'prom-client';
import type { Deps } from '../infra/deps';

/** Logs and counts each request by its route's pattern: the address itself may be personal. */
export function observeRequests(app: FastifyInstance, { log, metrics }: Deps): void {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from a request to its answer',
    labelNames: ['method', 'route', 'status'],
    registers: [metrics],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unknown',
      status: reply.statusCode,
    };
    durations.observe(labels, reply.elapsedTime / 1000);
    log.info(
      { ...labels, ms: Math.round(reply.elapsedTime), userId: request.actor?.id },
      'request',
    );
    done();
  });
}
