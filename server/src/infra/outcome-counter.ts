import { Counter } from 'prom-client';
import type { Deps } from './deps';

/** Counts in each server's own registry, since one process may run several. */
export function outcomeCounter<Outcome extends string>(
  name: string,
  help: string,
): (deps: Pick<Deps, 'metrics'>, outcome: Outcome) => void {
  return ({ metrics }, outcome) => {
    const counter =
      (metrics.getSingleMetric(name) as Counter | undefined) ??
      new Counter({ name, help, labelNames: ['outcome'], registers: [metrics] });
    counter.inc({ outcome });
  };
}
