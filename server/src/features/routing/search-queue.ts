import pLimit from 'p-limit';
import { WorkersBusyError } from '../../infra/workers';

const MAX_RUNNING = 4;
const MAX_WAITING = 500;

type Line = ReturnType<typeof pLimit>;

export type SearchQueue = <Result>(
  userId: string,
  search: () => Promise<Result>,
) => Promise<Result>;

function join<Result>(line: Line, work: () => Promise<Result>): Promise<Result> {
  if (line.pendingCount >= MAX_WAITING) throw new WorkersBusyError();
  return line(work);
}

/** Runs a few searches at once, and one per user, so that nobody's long routes take every place. */
export function createSearchQueue(): SearchQueue {
  const everyone = pLimit(MAX_RUNNING);
  const byUser = new Map<string, { line: Line; searches: number }>();
  return async (userId, search) => {
    const own = byUser.get(userId) ?? { line: pLimit(1), searches: 0 };
    byUser.set(userId, own);
    own.searches++;
    try {
      return await join(own.line, () => join(everyone, search));
    } finally {
      if (--own.searches === 0) byUser.delete(userId);
    }
  };
}
