import { pino, type DestinationStream, type Logger } from 'pino';
import { Registry } from 'prom-client';
import { connectDatabase, type Database, type Transaction } from './database';
import { createImportCache, type ImportCache } from './import-cache';
import { requireMigrated } from './migrate';
import { safeError } from './safe-error';
import type { CodeSender, Mailer, PushSender } from './senders';
import type { Settings } from './settings';
import { createWorkers, type Workers } from './workers';

/** What an entry point hands in: the real services in production, stand-ins elsewhere. */
export interface Services {
  settings: Settings;
  now: () => Date;
  codeSender: CodeSender;
  mailer: Mailer;
  pushSender: PushSender;
  /** The module that worker threads load. */
  workerFile: string;
  monitor?: (error: unknown, userId?: string) => void;
  logDestination?: DestinationStream;
}

/** What operations take. */
export interface Deps extends Pick<
  Services,
  'settings' | 'now' | 'codeSender' | 'mailer' | 'pushSender'
> {
  db: Database;
  cache: ImportCache;
  workers: Workers;
  metrics: Registry;
  log: Logger;
  /** Logs an unexpected error and tells the monitor, without its message. */
  reportError: (error: unknown, userId?: string) => void;
}

/** Enough for most operations, so a command or the sample's loader can call them too. */
export type DbAndClock = Pick<Deps, 'db' | 'now'>;

export interface InTransaction extends DbAndClock {
  db: Transaction;
}

export async function openDeps(services: Services): Promise<Deps> {
  const { workerFile, monitor, logDestination, ...handedOn } = services;
  const { DATABASE_URL, DATABASE_POOL_SIZE, LOG_LEVEL } = services.settings;
  const db = await connectDatabase(DATABASE_URL, DATABASE_POOL_SIZE);
  await requireMigrated(db);
  const cache = createImportCache(db);
  await cache.refresh();
  const log = pino(
    {
      level: LOG_LEVEL,
      serializers: { err: safeError, req: () => undefined, res: () => undefined },
      hooks: {
        // pino and Fastify would make an error's message the line's own.
        logMethod(args, write) {
          const [first] = args as unknown[];
          const err = first instanceof Error ? first : (Object(first) as { err?: unknown }).err;
          write.apply(this, err ? [{ err }, 'unexpected error'] : args);
        },
      },
    },
    logDestination,
  );
  return {
    ...handedOn,
    db,
    cache,
    log,
    workers: createWorkers(workerFile),
    metrics: new Registry(),
    reportError(err, userId) {
      log.error({ err });
      monitor?.(err, userId);
    },
  };
}

export async function closeDeps({ workers, db }: Deps): Promise<void> {
  await workers.stop();
  await db.destroy();
}
