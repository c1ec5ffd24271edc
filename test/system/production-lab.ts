import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { KIND_NAMES } from '@lab/server/features/imports/kinds/kinds';
import { client, ok } from '../support/client';
import { createDatabase, oncePerRun } from '../support/database';
import { startOutsideServices } from '../support/outside-services';
import { startProductionServer } from '../support/production-server';

export const root = path.join(__dirname, '../..');
const OPERATOR = '+79250000001';

/** A shell's environment, without what Jest adds to it. */
export const shellEnvironment = (more) => ({
  ...process.env,
  NODE_ENV: undefined,
  JEST_WORKER_ID: undefined,
  INIT_CWD: undefined,
  ...more,
});

export const run = (command, args, env) =>
  promisify(execFile)(command, args, { cwd: root, env: shellEnvironment(env) });

export const build = () => oncePerRun('build', () => run('npm', ['run', 'build']));

/** A lab set up with the documented commands alone, beside a local mail server and a local APNs. */
export function useProductionLab() {
  const servers = [];

  const lab = {
    async start(more, command) {
      const settings = { ...lab.outside.settings, DATABASE_URL: lab.databaseUrl, ...more };
      const server = await startProductionServer(settings, command);
      servers.push(server);
      return server;
    },

    async signIn({ url }, phone, profile) {
      await ok(client(url).post('/auth/code', { phone }));
      const code = lab.outside.takeCode(phone);
      const caller = client(
        url,
        (await ok(client(url).post('/auth/verify', { phone, code }))).token,
      );
      await ok(caller.patch('/me', profile));
      return caller;
    },

    /** A patient, an operator, the example's office and its ferritin test. */
    async cast(server) {
      const anna = { name: 'Соколова Анна', sex: 'f', birthDate: '1992-06-14' };
      const patient = await lab.signIn(server, '+79160000001', anna);
      const [{ id }] = (await ok(patient.get('/tests', { q: 'ферритин' }))).items;
      return {
        patient,
        operator: await lab.signIn(server, OPERATOR),
        office: (await ok(patient.get('/offices'))).items[0],
        ferritin: await ok(patient.get(`/tests/${id}`)),
      };
    },
  };

  beforeAll(async () => {
    lab.outside = await startOutsideServices();
    lab.databaseUrl = await createDatabase('blank');
    const command = (...args) =>
      run('npm', ['run', 'lab', '--', ...args], { DATABASE_URL: lab.databaseUrl });
    await command('migrate');
    for (const kind of KIND_NAMES) await command('import', kind, `docs/examples/${kind}.csv`);
    await command('operator', 'add', OPERATOR);
    await build();
  });

  afterEach(() => Promise.all(servers.splice(0).map(({ stop }) => stop())));
  afterAll(() => lab.outside.stop());
  return lab;
}
