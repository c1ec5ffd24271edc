import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { sendError } from './answer-errors';
import { notFound } from './api-error';

/** Serves the app's web build, whose own router reads any path that is not a file. */
export async function serveWebApp(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    index: false,
    globIgnore: ['index.html'],
    preCompressed: true,
    // The bundler puts a hash of its content into each file's name.
    immutable: true,
    maxAge: '1y',
  });
  app.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && !/^\.(js|css|map)$/.test(path.extname(request.url))
      ? reply.sendFile('index.html', { immutable: false, maxAge: 0 })
      : sendError(reply, notFound()),
  );
}
