import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/**
 * Node closes only the connections that are between two requests. One that is being answered, or has
 * asked nothing yet, would hold up a stop for as long as its client keeps it.
 */
export function hangUpOnClose(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    done();
  });
}
