import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { serverFile } from '@lab/server/infra/server-file';
import project from '../../package.json';

const run = promisify(execFile);
const START_DEADLINE_MS = 60_000;
const WARNING_LEVEL = 40;
const AUTH_SECRET = randomBytes(32).toString('hex');

export interface ProductionServer {
  url: string;
  mllpPort?: number;
  child: ChildProcess;
  /** Its exit code and signal. */
  exited: Promise<unknown[]>;
  log: () => Promise<LogLine[]>;
  /** Its resident memory. */
  megabytes: () => Promise<number>;
  /** The warnings and errors in its log. */
  complaints: () => Promise<LogLine[]>;
  stop: () => Promise<void>;
}

interface LogLine {
  level: number;
  msg: string;
  port?: number;
  mllpPort?: number;
  metricsPort?: number;
}

async function linesOf(file: string, wanted: (line: LogLine) => boolean): Promise<LogLine[]> {
  const lines = [];
  for await (const text of (await open(file)).readLines()) {
    // The last line may be half written.
    const line = text.endsWith('"}') && (JSON.parse(text) as LogLine);
    if (line && wanted(line)) lines.push(line);
  }
  return lines;
}

// Nothing else is inherited: the shell may hold a real Sentry's or FCM's settings.
const inherited = Object.entries(process.env).filter(([name]) => /^(PG|HOME$|PATH$)/.test(name));

/** `settings` name the database and the senders. */
export async function startProductionServer(
  settings: Record<string, string>,
  command = project.scripts.start,
): Promise<ProductionServer> {
  const folder = await mkdtemp(path.join(tmpdir(), 'lab-server-'));
  const logFile = path.join(folder, 'server.log');
  const log = await open(logFile, 'w');
  const child = spawn(command, {
    shell: true,
    cwd: serverFile('..'),
    stdio: ['ignore', log.fd, 'inherit'],
    env: {
      ...Object.fromEntries(inherited),
      HOST: '127.0.0.1',
      PORT: '0',
      AUTH_SECRET,
      LAB_NAME: 'Лаборатория «Ока»',
      SUPPORT_PHONE: '+7 000 000-00-00',
      FEEDBACK_EMAIL: 'feedback@lab.example',
      // Every caller has the same address. The limits still count.
      REQUESTS_PER_MINUTE: '1000000000',
      CODES_PER_ADDRESS_HOUR: '1000000000',
      ...settings,
    },
  });
  const exited = once(child, 'exit');
  await log.close();
  async function stop(): Promise<void> {
    child.kill();
    await exited;
    await rm(folder, { recursive: true });
  }

  const deadline = Date.now() + START_DEADLINE_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    await sleep(100);
    const [listening] = await linesOf(logFile, ({ msg }) => msg === 'listening');
    if (!listening) continue;
    return {
      url: `http://127.0.0.1:${listening.port}`,
      mllpPort: listening.mllpPort,
      child,
      exited,
      log: () => linesOf(logFile, () => true),
      megabytes: async () =>
        Number((await run('ps', ['-o', 'rss=', '-p', String(child.pid)])).stdout) / 1024,
      complaints: () => linesOf(logFile, ({ level }) => level >= WARNING_LEVEL),
      stop,
    };
  }
  await stop();
  throw new Error('The production server did not start');
}
