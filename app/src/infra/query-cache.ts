import { focusManager, onlineManager, QueryClient, type Query } from '@tanstack/react-query';
import { stores } from './storage/stores';

declare module '@tanstack/react-query' {
  interface Register {
    /** `keep` stores a query on the device. What is `personal` is encrypted, and wiped at sign-out. */
    queryMeta: { keep?: 'public' | 'personal' };
  }
}

export interface QueryCache {
  client: QueryClient;
  /** Ends once the copies that were asked for so far are read and on screen. */
  untilDrawn: () => Promise<void>;
  close: () => void;
}

const LONGEST_FRAME_MS = 100;

async function afterRendering(): Promise<void> {
  // An app that is not in front draws no frames, and it may leave while this waits.
  if (!focusManager.isFocused()) return;
  await new Promise((resume) => setTimeout(resume));
  await new Promise((resume) => {
    requestAnimationFrame(() => setTimeout(resume));
    setTimeout(resume, LONGEST_FRAME_MS);
  });
}

/** One account's queries. Each kept one is stored by itself, and read when a screen first asks. */
export function openQueryCache({ mayStore }: { mayStore: boolean }): QueryCache {
  const lastWrites = new WeakMap<Query, { data: unknown; kept?: Promise<boolean> | boolean }>();
  const storeOf = ({ meta }: Query) => (mayStore && meta?.keep ? stores[meta.keep] : undefined);
  let reading: Promise<unknown> = Promise.resolve();
  const untilDrawn = (): Promise<void> => reading.then(afterRendering);

  async function restore(query: Query): Promise<void> {
    const store = storeOf(query);
    const updatedAt = await store?.read<number>(`time${query.queryHash}`);
    if (!updatedAt) return;
    const data = await store?.read(`data${query.queryHash}`);
    if (data === undefined || query.state.data !== undefined) return;
    lastWrites.set(query, { data, kept: true });
    client.setQueryData(query.queryKey, data, { updatedAt });
  }

  async function save(query: Query): Promise<void> {
    const { data, dataUpdatedAt: updatedAt } = query.state;
    if (lastWrites.get(query)?.data !== data)
      lastWrites.set(query, { data, kept: storeOf(query)?.write(`data${query.queryHash}`, data) });
    if (!(await lastWrites.get(query)?.kept)) return;
    // Apart from the data, so that an unchanged answer of megabytes is not written again.
    await storeOf(query)?.write(`time${query.queryHash}`, updatedAt);
  }

  const client = new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a query must still run, to read the device's copy or to fail with a reason.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        staleTime: 30_000,
        gcTime: mayStore ? Infinity : undefined,
        retry: false,
        async persister(fetchData, context, query) {
          if (query.state.data === undefined) {
            const restored = restore(query);
            reading = Promise.allSettled([reading, restored]);
            await restored;
          }
          // A screen is drawn from the device's copy before the server is asked.
          if (query.state.data !== undefined) await untilDrawn();
          return fetchData(context);
        },
      },
      // Never queued: an order must not be placed by itself an hour after the tap.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  client.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success')
      void save(event.query as Query);
  });

  // The refresh on reconnecting would only join a request from before the outage, and fail with it.
  const stopRestarting = onlineManager.subscribe((online) => {
    if (online) void client.refetchQueries({ fetchStatus: 'fetching' });
  });

  return {
    client,
    untilDrawn,
    close() {
      // Answers that are still on their way must not be stored.
      mayStore = false;
      stopRestarting();
      client.clear();
    },
  };
}
