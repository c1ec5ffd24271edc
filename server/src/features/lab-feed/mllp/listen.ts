import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import type { Deps } from '../../../infra/deps';
import { receive, refuseTooLarge } from '../receive';
import { allowedSenders } from './allowed-senders';
import { framed, frameReader } from './frames';

export interface Listener {
  port: number;
  stop(): Promise<void>;
}

/** One frame at a time: while it is answered, the sender's next bytes wait in the network. */
async function converse(deps: Deps, socket: Socket): Promise<void> {
  const read = frameReader(deps.settings.LAB_FEED_MAX_BYTES);
  const idleMs = deps.settings.MLLP_IDLE_SECONDS * 1000;
  const source = `mllp ${socket.remoteAddress}`;
  socket.setTimeout(idleMs).on('timeout', () => socket.destroy());
  for await (const chunk of socket as AsyncIterable<Buffer>) {
    for (const { bytes, tooLarge } of read(chunk)) {
      if (socket.destroyed) return;
      socket.setTimeout(0);
      const answer = tooLarge ? refuseTooLarge : receive;
      const receipt = await answer(deps, bytes, source).catch(deps.reportError);
      // It could not be stored. A sender repeats after a hang-up, but may give up after a refusal.
      if (!receipt) return;
      socket.setTimeout(idleMs);
      await new Promise((written) => socket.write(framed(receipt.acknowledgement), written));
    }
  }
}

export async function listenForMllp(deps: Deps, port: number): Promise<Listener> {
  const { settings, log } = deps;
  const isAllowed = allowedSenders(settings);
  const conversations = new Map<Socket, Promise<unknown>>();

  const server = createServer({ allowHalfOpen: true, noDelay: true, keepAlive: true }, (socket) => {
    socket.on('error', () => socket.destroy());
    if (!isAllowed(socket.remoteAddress ?? '')) {
      log.warn({ sender: socket.remoteAddress }, 'MLLP sender is not listed');
      socket.destroy();
      return;
    }
    const conversation = converse(deps, socket)
      // A broken connection loses nothing: what was not acknowledged is sent again.
      .catch(() => undefined)
      .finally(() => conversations.delete(socket));
    conversations.set(socket, conversation);
  });
  server.maxConnections = settings.MLLP_MAX_CONNECTIONS;
  server.on('drop', () => log.warn('too many MLLP connections'));
  await once(server.listen(port, settings.MLLP_HOST), 'listening');
  server.on('error', deps.reportError);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const closed = once(server.close(), 'close');
      for (const socket of conversations.keys()) socket.destroy();
      await Promise.all([closed, ...conversations.values()]);
    },
  };
}
