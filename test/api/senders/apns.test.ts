import { generateKeyPairSync, verify } from 'node:crypto';
import { createSecureServer } from 'node:http2';
import { apnsSender } from '@lab/server/production/apns';
import { localCertificate } from '../../support/certificate';
import { startRecordingServer } from '../../support/recording-server';

const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const push = { to: 'a1b2', title: 'Results ready', body: 'Order #1', data: { orderId: 'o1' } };

let apple, sender, answer;

beforeAll(async () => {
  const tls = await localCertificate();
  const server = createSecureServer(tls);
  apple = await startRecordingServer(() => answer, server);
  const key = keys.privateKey.export({ type: 'pkcs8', format: 'pem' });
  sender = apnsSender({
    url: `https://127.0.0.1:${apple.port}`,
    topic: 'example.lab',
    token: { key, keyId: 'KEY', teamId: 'TEAM' },
    ca: [tls.cert],
  });
});
afterAll(async () => {
  await sender.shutdown();
  apple.stop();
});

test('a push is signed and shaped as APNs and the app expect', async () => {
  answer = [200];
  expect(await sender.send(push)).toEqual({ kind: 'sent' });
  const { path, headers, body } = apple.requests.at(-1);
  expect(path).toBe('/3/device/a1b2');
  expect(headers).toMatchObject({ 'apns-topic': 'example.lab', 'apns-push-type': 'alert' });
  expect(JSON.parse(body)).toEqual({
    aps: { alert: { title: push.title, body: push.body }, sound: 'default' },
    body: { orderId: 'o1' },
  });
  const [, signed, signature] = /^bearer (.+)\.(.+)$/.exec(headers.authorization);
  const key = { key: keys.publicKey, dsaEncoding: 'ieee-p1363' };
  expect(verify('sha256', Buffer.from(signed), key, Buffer.from(signature, 'base64url'))).toBe(
    true,
  );
});

test("a token can't change the request's path", async () => {
  answer = [400, { reason: 'BadDeviceToken' }];
  await sender.send({ ...push, to: '../other?x' });
  expect(apple.requests.at(-1).path).toBe('/3/device/..%2Fother%3Fx');
});

test.each([
  [410, 'Unregistered', { kind: 'unregistered' }],
  [410, 'ExpiredToken', { kind: 'unregistered' }],
  [400, 'BadDeviceToken', { kind: 'refused', reason: 'BadDeviceToken' }],
  [403, 'Forbidden', { kind: 'refused' }],
  [403, 'ExpiredProviderToken', { kind: 'retry' }],
  [429, 'TooManyRequests', { kind: 'retry', afterSeconds: 60 }],
  [503, 'ServiceUnavailable', { kind: 'retry', afterSeconds: 900 }],
  [500, 'InternalServerError', { kind: 'retry', afterSeconds: 900 }],
  [undefined, 'silence', { kind: 'retry', reason: 'no answer' }],
])('%s %s', async (status, reason, outcome) => {
  answer = [status, { reason }];
  const before = apple.requests.length;
  expect(await sender.send(push)).toMatchObject(outcome);
  expect(apple.requests).toHaveLength(before + 1);
});
