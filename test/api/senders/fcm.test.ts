import { generateKeyPairSync } from 'node:crypto';
import { fcmSender } from '@lab/server/production/fcm';
import { startRecordingServer } from '../../support/recording-server';

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const account = {
  project_id: 'lab',
  client_email: 'push@lab.example',
  private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};
const push = { to: 'a1:b2', title: 'Results ready', body: 'Order #1', data: { orderId: 'o1' } };

let google, sender, answer;

beforeAll(async () => {
  google = await startRecordingServer(({ path }) =>
    path === '/token' ? [200, { access_token: 'granted', expires_in: 3600 }] : answer,
  );
  const toLocal = (url, options) =>
    fetch(`http://127.0.0.1:${google.port}${new URL(url).pathname}`, options);
  sender = fcmSender(account, { fetch: toLocal });
});
afterAll(() => google.stop());

test('pushes are shaped as FCM expects, and share one access token', async () => {
  answer = [200, { name: 'projects/lab/messages/1' }];
  expect(await sender.send(push)).toEqual({ kind: 'sent' });
  await sender.send(push);
  const send = '/v1/projects/lab/messages:send';
  expect(google.requests.map(({ path }) => path)).toEqual(['/token', send, send]);
  const { headers, body } = google.requests[1];
  expect(headers.authorization).toBe('Bearer granted');
  expect(JSON.parse(body).message).toMatchObject({
    token: push.to,
    notification: { title: push.title, body: push.body },
    data: push.data,
  });
});

const fcmError = (errorCode) => ({
  '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError',
  errorCode,
});
const badField = { '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [] };

test.each([
  [404, [fcmError('UNREGISTERED')], {}, { kind: 'unregistered' }],
  [400, [fcmError('INVALID_ARGUMENT')], {}, { kind: 'unregistered' }],
  [400, [fcmError('INVALID_ARGUMENT'), badField], {}, { kind: 'refused' }],
  [404, undefined, {}, { kind: 'refused', reason: 'HTTP 404' }],
  [403, [fcmError('SENDER_ID_MISMATCH')], {}, { kind: 'refused', reason: 'SENDER_ID_MISMATCH' }],
  [429, [fcmError('QUOTA_EXCEEDED')], {}, { kind: 'retry', afterSeconds: 60 }],
  [503, [fcmError('UNAVAILABLE')], { 'retry-after': 90 }, { kind: 'retry', afterSeconds: 90 }],
  [500, [fcmError('INTERNAL')], {}, { kind: 'retry', afterSeconds: 10 }],
])('%s %j', async (status, details, headers, outcome) => {
  answer = [status, { error: { code: status, details } }, headers];
  expect(await sender.send(push)).toMatchObject(outcome);
});

test('silence ends in a failure', async () => {
  answer = undefined;
  await expect(sender.send(push)).rejects.toMatchObject({ name: 'TimeoutError' });
});
