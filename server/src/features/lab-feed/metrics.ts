import { WAITING_REASONS } from '@lab/core/api/lab-feed';
import { Counter, Gauge } from 'prom-client';
import type { Deps } from '../../infra/deps';

export function countMessage({ metrics }: Deps, outcome: 'accepted' | 'repeat' | 'refused'): void {
  const name = 'lab_feed_messages_total';
  const counter =
    (metrics.getSingleMetric(name) as Counter | undefined) ??
    new Counter({ name, help: 'Messages received', labelNames: ['outcome'], registers: [metrics] });
  counter.inc({ outcome });
}

export function measureWaiting({ db, metrics, reportError }: Deps): void {
  new Gauge({
    name: 'lab_feed_waiting',
    help: "Items in the operators' list, the same on every instance",
    labelNames: ['reason'],
    registers: [metrics],
    async collect() {
      try {
        const counts = await db('labWaiting')
          .whereNull('outcome')
          .groupBy('reason')
          .select('reason')
          .count<{ reason: string; count: string }[]>();
        for (const reason of WAITING_REASONS) this.set({ reason }, 0);
        for (const { reason, count } of counts) this.set({ reason }, Number(count));
      } catch (error) {
        // The other metrics matter most when the database is down.
        reportError(error);
      }
    },
  });
}
