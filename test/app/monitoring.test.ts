import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { getMe } from '@lab/core/api/account';
import * as Sentry from '@sentry/react-native';
import { sentryMonitor } from '../../app/src/infra/sentry-monitor';
import { eventually } from '../support/eventually';

// The SDK starts an interval as it loads, which would keep Jest from ending.
jest.mock('@sentry/react-native', () => {
  const interval = jest.spyOn(globalThis, 'setInterval').mockReturnValue(0);
  const sdk = jest.requireActual('@sentry/react-native');
  interval.mockRestore();
  return sdk;
});

test("Sentry gets a fault's type and place and the user's id, and nothing else about them", async () => {
  Object.assign(globalThis, globalThis.node.network);
  const envelopes = [];
  const sentry = createServer(async (request, response) => {
    envelopes.push(await text(request));
    response.writeHead(200, { connection: 'close' }).end('{}');
  }).unref();
  await once(sentry.listen(0, '127.0.0.1'), 'listening');

  const monitor = sentryMonitor(`http://key@127.0.0.1:${sentry.address().port}/1`);
  monitor.setUser('user-1');
  Sentry.addBreadcrumb({ message: 'Canary' });
  Sentry.setExtra('value', 'Canary');
  monitor.reportCrash(new RangeError('Canary is out of range'));
  monitor.reportFailedCall(getMe, 500);
  await eventually(() => expect(envelopes).toHaveLength(2));
  await Sentry.close();
  sentry.close();

  const events = envelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]));
  expect(events.map(({ user }) => user)).toEqual([{ id: 'user-1' }, { id: 'user-1' }]);
  expect(events.map(({ sdk }) => sdk.settings.infer_ip)).toEqual(['never', 'never']);
  expect(
    events.map(({ message, exception }) => message ?? exception.values[0].type).sort(),
  ).toEqual(['GET /me 500', 'RangeError']);
  expect(envelopes.join()).not.toContain('Canary');
});
