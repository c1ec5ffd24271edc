import { execFile, spawn } from 'node:child_process';
import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createSecureServer } from 'node:http2';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { localCertificate } from '../support/certificate';
import { client, ok } from '../support/client';
import { createDatabase, oncePerRun } from '../support/database';
import { eventually } from '../support/eventually';
import { startMailServer } from '../support/mail-server';
import { startRecordingServer } from '../support/recording-server';

export const root = path.join(__dirname, '../..');
const OPERATOR = '+79250000001';
const KINDS = ['cities', 'tests', 'analytes', 'ranges', 'prices', 'promotions', 'offices'];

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

export const requiredSettings = (databaseUrl, mail) => ({
  DATABASE_URL: databaseUrl,
  HOST: '127.0.0.1',
  PORT: '0',
  AUTH_SECRET: randomBytes(32).toString('hex'),
  SMTP_URL: mail.url,
  MAIL_FROM: 'lab@lab.example',
  SMS_GATEWAY_ADDRESS: '{phone}@sms.example',
  LAB_NAME: 'Лаборатория «Ока»',
  SUPPORT_PHONE: '+7 000 000-00-00',
  FEEDBACK_EMAIL: 'feedback@lab.example',
});

/** A lab set up with the documented commands alone, beside a local mail server and a local APNs. */
export function useProductionLab() {
  const servers = [];
  let settings;

  const lab = {
    async start(more, command = ['npm', 'start', '--silent']) {
      const child = spawn(command[0], command.slice(1), {
        cwd: root,
        env: shellEnvironment({ ...settings, ...more }),
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const log = [];
      const server = { child, log, exited: once(child, 'close') };
      servers.push(server);
      createInterface(child.stdout).on('line', (line) => log.push(JSON.parse(line)));
      const port = await eventually(() => log.find(({ msg }) => msg === 'listening').port, 90_000);
      return { ...server, url: `http://127.0.0.1:${port}` };
    },

    async signIn({ url }, phone, profile) {
      await ok(client(url).post('/auth/code', { phone }));
      const sms = lab.mail.mails.findLast(
        ({ recipients }) => recipients[0] === `${phone}@sms.example`,
      );
      const code = /\d{6}/.exec(sms.text)[0];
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

    pushes: () => lab.apns.requests.map(({ body }) => JSON.parse(body)),
  };

  beforeAll(async () => {
    const tls = await localCertificate();
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    lab.folder = await mkdtemp(path.join(tmpdir(), 'lab-'));
    await writeFile(`${lab.folder}/ca.pem`, tls.cert);
    await writeFile(`${lab.folder}/apns.p8`, privateKey.export({ type: 'pkcs8', format: 'pem' }));
    lab.apns = await startRecordingServer(() => [200], createSecureServer(tls));
    lab.mail = await startMailServer();
    lab.databaseUrl = await createDatabase('blank');
    settings = {
      ...requiredSettings(lab.databaseUrl, lab.mail),
      APNS_URL: `https://127.0.0.1:${lab.apns.port}`,
      APNS_KEY_FILE: `${lab.folder}/apns.p8`,
      APNS_KEY_ID: 'KEY',
      APNS_TEAM_ID: 'TEAM',
      APNS_TOPIC: 'example.lab.results',
      NODE_EXTRA_CA_CERTS: `${lab.folder}/ca.pem`,
    };

    const command = (...args) =>
      run('npm', ['run', 'lab', '--', ...args], { DATABASE_URL: lab.databaseUrl });
    await command('migrate');
    for (const kind of KINDS) await command('import', kind, `docs/examples/${kind}.csv`);
    await command('operator', 'add', OPERATOR);
    await build();
  });

  afterEach(async () => {
    for (const { child, exited } of servers.splice(0)) {
      child.kill();
      await exited;
    }
  });
  afterAll(async () => {
    lab.apns.stop();
    await lab.mail.stop();
    await rm(lab.folder, { recursive: true });
  });
  return lab;
}
