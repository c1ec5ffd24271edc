import request from 'supertest';

/** HTTP calls as one caller: `client.post(path, body).expect(200)`. */
export function client(url, token) {
  const call = (method) => (path, body) => {
    const pending = request(url)[method](path);
    if (token) pending.auth(token, { type: 'bearer' });
    return method === 'get' ? pending.query(body ?? {}) : pending.send(body);
  };
  return {
    token,
    get: call('get'),
    post: call('post'),
    put: call('put'),
    patch: call('patch'),
    delete: call('delete'),
    /** The same caller at another instance. */
    at: (instance) => client(instance.url, token),
  };
}

/** The answer's body; a refusal fails the test with its text. */
export async function ok(pending) {
  const { status, body, text } = await pending;
  if (status >= 300) throw new Error(`${pending.method} ${pending.url}: ${status} ${text}`);
  return body;
}

/** A refused call's status and code, such as "409 slot_full". */
export async function refusal(pending) {
  const { status, body } = await pending;
  return `${status} ${body.error}`;
}
