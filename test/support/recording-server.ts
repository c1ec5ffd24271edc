import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo, Server, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

type Recorded = Pick<IncomingMessage, 'headers'> & { path?: string; body: string };
type Answer = [status?: number, json?: unknown, headers?: Record<string, string>];

/** A local HTTP server that keeps its requests. With no status from `answer`, it stays silent. */
export async function startRecordingServer(
  answer: (request: Recorded) => Answer | undefined,
  server: Server = createServer(),
): Promise<{ port: number; requests: Recorded[]; stop: () => void }> {
  const requests: Recorded[] = [];
  async function handle(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const bytes = await buffer(request);
    const body = String(request.headers['content-encoding'] ? gunzipSync(bytes) : bytes);
    const recorded = { path: request.url, headers: request.headers, body };
    requests.push(recorded);
    const [status, json, headers] = answer(recorded) ?? [];
    if (!status) return;
    response.writeHead(status, { 'content-type': 'application/json', ...headers });
    response.end(JSON.stringify(json));
  }

  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket));
  server.on('request', (...call: Parameters<typeof handle>) => void handle(...call));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  function stop(): void {
    for (const socket of sockets) socket.destroy();
    server.close();
  }
  return { port: (server.address() as AddressInfo).port, requests, stop };
}
