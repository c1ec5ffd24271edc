import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type * as tasks from '../worker';

type Tasks = typeof tasks;

/** Threads for long computation, which would otherwise hold up every other request. */
export interface Workers {
  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  stop(): Promise<void>;
}

export class WorkersBusyError extends Error {}

const MAX_WAITING_TASKS = 200;

export function createWorkers(filename: string): Workers {
  let pool: Piscina | undefined;
  return {
    async run(name, input) {
      pool ??= new Piscina({
        filename,
        minThreads: 1,
        maxThreads: Math.min(2, availableParallelism()),
        idleTimeout: 60_000,
      });
      if (pool.queueSize >= MAX_WAITING_TASKS) throw new WorkersBusyError();
      return (await pool.run(input, { name })) as never;
    },
    stop: async () => pool?.destroy(),
  };
}
