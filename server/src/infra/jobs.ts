import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, runMigrations, type TaskList } from 'graphile-worker';
import { preparedQuery, type Database } from './database';
import type { Deps } from './deps';
import { repeat } from './repeat';

/** Work that outlives a crash. It may run twice, and must end within `LONGEST_JOB_SECONDS`. */
export interface Job<Payload> {
  name: string;
  run(deps: Deps, payload: Payload): Promise<void>;
}

const LONGEST_JOB_SECONDS = 60;

// The worker's own lines quote errors, which may hold values.
const logger = new Logger(() => () => undefined);

const addJob = preparedQuery(
  `select 1 from graphile_worker.add_job(
     :name, :payload::json, run_at := now() + make_interval(secs := :delaySeconds))`,
);

/** Inside a transaction, the job runs only if that commits. */
export async function enqueue<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  delaySeconds = 0,
): Promise<void> {
  await addJob(db, { name: job.name, payload: JSON.stringify(payload), delaySeconds });
}

export const migrateJobs = (connectionString: string): Promise<void> =>
  runMigrations({ connectionString, logger });

/** Left alone, the jobs of a killed worker stay locked for four hours. */
async function releaseAbandonedJobs(db: Database): Promise<void> {
  await db.raw(
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
     from graphile_worker.jobs where locked_at < now() - make_interval(secs := ?)
     having count(*) > 0`,
    [LONGEST_JOB_SECONDS],
  );
}

/** Runs jobs until the returned function is called. */
export function startJobs(deps: Deps, jobs: Job<never>[]): () => Promise<void> {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload) =>
      job.run(deps, payload as never).catch((error: unknown) => {
        deps.reportError(error);
        // The worker stores the message with the job.
        throw new Error('The job failed');
      });
  }

  const stopping = new AbortController();
  async function runUntilCut(): Promise<void> {
    const runner = await run({
      connectionString: deps.settings.DATABASE_URL,
      maxPoolSize: 3,
      concurrency: 20,
      noHandleSignals: true,
      parsedCronItems: [],
      logger,
      taskList,
      // Unbatched, a cut connection is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    const stop = (): void => void runner.stop().catch(deps.reportError);
    if (stopping.signal.aborted) stop();
    stopping.signal.addEventListener('abort', stop);
    await runner.promise.finally(() => stopping.signal.removeEventListener('abort', stop));
  }

  const running = (async () => {
    while (!stopping.signal.aborted) {
      await runUntilCut().catch(deps.reportError);
      await sleep(1000, null, stopping).catch(() => undefined);
    }
  })();
  const stopReleasing = repeat(10_000, () => releaseAbandonedJobs(deps.db), deps.reportError);

  return async () => {
    stopping.abort();
    await Promise.all([running, stopReleasing()]);
  };
}
