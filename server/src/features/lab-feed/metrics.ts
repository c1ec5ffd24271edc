import { WAITING_REASONS } from '@lab/core/api/lab-feed';
import { Gauge } from 'prom-client';
import type { Deps } from '../../infra/deps';
import { outcomeCounter } from '../../infra/outcome-counter';

export const countMessage = outcomeCounter<'accepted' | 'repeat' | 'refused'>(
  'lab_feed_messages_total',
  'Messages received',
);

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
