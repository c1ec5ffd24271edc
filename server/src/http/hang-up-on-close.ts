import type { ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/**
 * Node closes only the connections that are between two requests. One that is being answered, or has
 * not finished asking, would hold up a stop for as long as its client keeps it.
 */
export function hangUpOnClose(app: FastifyInstance): void {
  const lastAnswers = new Map<Socket, ServerResponse | null>();
  app.server.on('connection', (socket) => {
    lastAnswers.set(socket, null);
    socket.once('close', () => lastAnswers.delete(socket));
  });
  app.server.on('request', ({ socket }, answer) => lastAnswers.set(socket, answer));
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    for (const [socket, answer] of lastAnswers) {
      if (!answer || answer.writableFinished) socket.destroy();
    }
    done();
  });
}
