import { startSentry } from '@lab/server/production/sentry';
import pg from 'pg';
import { eventually } from '../../support/eventually';
import { useLab } from '../../support/lab';
import { startRecordingServer } from '../../support/recording-server';
import { eachEndpoint } from './endpoints';
import { admitted, call, CANARY, setScene } from './scene';

const logLines = [];
let sentry, sentryServer;

const lab = useLab({
  settings: { LOG_LEVEL: 'info' },
  services: {
    logDestination: { write: (line) => logLines.push(line) },
    monitor: (error, userId) => sentry.capture(error, userId),
  },
});

beforeAll(async () => {
  sentryServer = await startRecordingServer(() => [200, {}]);
  sentry = startSentry(`http://key@127.0.0.1:${sentryServer.port}/1`);
});
afterAll(() => sentryServer.stop());

/** Fails the queries of operations as PostgreSQL does: with the values in the error's text. */
function breakDatabase(secrets) {
  const { query } = pg.Client.prototype;
  return jest.spyOn(pg.Client.prototype, 'query').mockImplementation(function (...args) {
    const [config, done] = args;
    const spared = /^(begin|commit|rollback)|(token|key)_hash =|graphile|import_versions/i;
    if (typeof done !== 'function' || !config.text || spared.test(config.text)) {
      return query.apply(this, args);
    }
    const text = `Key (${secrets.join(')\n    at (')}:1:1) exists`;
    done(Object.assign(new Error(text), { code: '23505', detail: text }));
  });
}

test('personal data reaches no log, Sentry event, metric or push', async () => {
  const secrets = Object.values(CANARY);
  const userIds = [];
  let failures = 0;
  for (const { endpoint, statuses, request } of eachEndpoint) {
    const scene = await setScene(lab);
    const caller = admitted(scene, statuses);
    secrets.push(scene.phone.slice(2), caller.token);
    userIds.push(caller.user?.id);

    const broken = breakDatabase([...Object.values(CANARY), scene.phone]);
    if ((await call(caller, endpoint, request(scene))).status === 500) failures++;
    broken.mockRestore();
    await call(caller, endpoint, request(scene));
    await caller.get(`/${encodeURI(CANARY.name)}`, CANARY).expect(404);
    await sentry.flush();
  }
  await lab.jobsDone();
  await eventually(async () => expect(await sentry.flush()).toBe(true));

  const events = sentryServer.requests.map(({ body }) => JSON.parse(body.split('\n')[2]));
  expect(failures).toBeGreaterThan(eachEndpoint.length * 0.8);
  expect(events.length).toBeGreaterThanOrEqual(failures);
  expect(logLines.length).toBeGreaterThan(failures);
  expect(lab.inbox.pushes).not.toEqual([]);

  const everything = [
    ...logLines,
    ...sentryServer.requests.map(({ body }) => body),
    await lab.deps.metrics.metrics(),
    JSON.stringify(lab.inbox.pushes),
  ].join();
  const spellings = secrets.flatMap((secret) => [secret, encodeURIComponent(secret)]);
  expect(spellings.filter((secret) => everything.includes(secret))).toEqual([]);

  const event = events.find(({ user }) => user);
  expect(userIds.map((id) => ({ id }))).toContainEqual(event.user);
  expect(event.exception.values[0]).toMatchObject({ type: 'Error', value: '23505' });
  expect(Object.keys(event).sort().join()).toBe(
    'environment,event_id,exception,level,platform,sdk,timestamp,user',
  );
});
