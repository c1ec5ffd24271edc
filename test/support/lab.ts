import { grantOperator } from '@lab/server/features/account/operator-role';
import { start } from '@lab/server/start';
import { devServices } from '../../dev/server/dev-services';
import { inboxRoutes } from '../../dev/server/inbox-routes';
import { client, ok } from './client';
import { createDatabase } from './database';
import { eventually } from './eventually';
import { networkBuilder } from './network';

const SET_UP_TIMEOUT_MS = 600_000;

/**
 * A real server on a database of its own, for the tests of one file.
 *
 * `content`: `empty` (plus `lab.city` and `lab.office`; add more with `lab.add`) or `sample`.
 * `settings` are environment variables, `services` replace stand-ins, and `webApp` is an async
 * function that gives the folder to serve at /app.
 */
export function useLab({ content = 'empty', settings = {}, services = {}, webApp } = {}) {
  const servers = [];
  let serverServices;
  let frozenAt;
  let phones = 0;

  const lab = {
    /** Unexpected errors of the server. A test that causes some must empty this. */
    errors: [],
    clock: {
      now: () => frozenAt ?? new Date(),
      set: (instant) => void (frozenAt = new Date(instant)),
      advance: (milliseconds) => lab.clock.set(lab.clock.now().getTime() + milliseconds),
      reset: () => void (frozenAt = undefined),
    },

    /** One more server on the same database. */
    async startInstance(pages) {
      const server = await start(serverServices, pages);
      servers.push(server);
      return { ...server, url: `http://127.0.0.1:${server.port}` };
    },

    // With no run of zeros: a search for a leaked number would find it in 0.003916000000565.
    newPhone: () => `+7916${3_570_000 + ++phones}`,
    lastCode: (phone) => lab.inbox.codes.findLast((each) => each.phone === phone).code,

    async signIn(phone = lab.newPhone()) {
      await ok(lab.guest.post('/auth/code', { phone }));
      const code = lab.lastCode(phone);
      const { token, user } = await ok(lab.guest.post('/auth/verify', { phone, code }));
      return { ...client(lab.url, token), user };
    },

    /** A signed-in patient with a full profile. */
    async patient(profile) {
      const patient = await lab.signIn();
      const anna = { name: 'Соколова Анна Игоревна', sex: 'f', birthDate: '1992-06-14' };
      const user = await ok(patient.patch('/me', { ...anna, cityId: lab.city.id, ...profile }));
      return { ...patient, user };
    },

    /** A signed-in operator of one office, or of the whole network. */
    async operator(office) {
      const phone = lab.newPhone();
      await grantOperator(lab.deps, phone, office?.code);
      return lab.signIn(phone);
    },

    /** Waits until every push that is due has gone out. */
    async jobsDone() {
      // `now()` is from before the query looks, and would miss a retry that was queued in between.
      const due = lab.db('graphile_worker.jobs').whereRaw('run_at <= clock_timestamp()');
      await eventually(async () => expect(await due).toEqual([]));
    },

    /** Waits until a query waits for a table that the test has locked. */
    async blockedAt(table) {
      const waiting = lab
        .db('pgLocks')
        .join('pgDatabase', 'pgDatabase.oid', 'database')
        .whereRaw('not granted and datname = current_database() and relation = ?::regclass', table);
      await eventually(async () => expect(await waiting).toHaveLength(1));
    },
  };

  beforeAll(async () => {
    const [databaseUrl, webAppFolder] = await Promise.all([createDatabase(content), webApp?.()]);
    const dev = devServices({
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '5',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'silent',
      REQUESTS_PER_MINUTE: '1000000',
      CODES_PER_ADDRESS_HOUR: '1000000',
      ...settings,
    });
    const monitor = (error) => lab.errors.push(error);
    serverServices = { ...dev.services, now: lab.clock.now, monitor, ...services };
    const pages = { webApp: webAppFolder, plugin: inboxRoutes(dev.inbox) };
    const server = await lab.startInstance(pages);
    const { url, deps } = server;
    Object.assign(lab, { server, url, deps, databaseUrl, db: deps.db, inbox: dev.inbox });
    lab.guest = client(url);
    lab.add = networkBuilder(deps);
    lab.city = (await lab.db('cities').where({ code: 'moscow' }).first()) ?? (await lab.add.city());
    lab.office =
      (await lab.db('offices').where({ cityId: lab.city.id }).orderBy('id').first()) ??
      (await lab.add.office(lab.city));
  }, SET_UP_TIMEOUT_MS);

  afterEach(() => {
    lab.clock.reset();
    expect(lab.errors.splice(0)).toEqual([]);
  });
  afterAll(() => Promise.all(servers.map((server) => server.stop())));
  return lab;
}
