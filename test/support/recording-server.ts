import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

/** A local HTTP server that keeps its requests. `answer` gives `[status, body, headers]`, or nothing to stay silent. */
export async function startRecordingServer(answer, server = createServer()) {
  const requests = [];
  const sockets = new Set();
  server.on('connection', (socket) => sockets.add(socket));
  server.on('request', async (request, response) => {
    const bytes = await buffer(request);
    const body = String(request.headers['content-encoding'] ? gunzipSync(bytes) : bytes);
    requests.push({ path: request.url, headers: request.headers, body });
    const [status, json, headers] = answer(requests.at(-1)) ?? [];
    if (!status) return;
    response.writeHead(status, { 'content-type': 'application/json', ...headers });
    response.end(JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  function stop() {
    for (const socket of sockets) socket.destroy();
    server.close();
  }
  return { port: server.address().port, requests, stop };
}
