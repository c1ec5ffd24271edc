import { queryOptions, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import type { Tagged } from './api';

interface Download<Data> {
  queryKey: QueryKey;
  keep: 'public' | 'personal';
  /** Such as `(known) => api.ifChanged(known, downloadOffices)`. */
  fetch: (known: Tagged<Data> | undefined) => Promise<Tagged<Data>>;
}

const untagged = <Data>({ data }: Tagged<Data>): Data => data;

/** Options for a query that is kept on the device, and downloaded again only when it has changed. */
export function syncedQuery<Data>({
  queryKey,
  keep,
  fetch,
}: Download<Data>): UseQueryOptions<Tagged<Data>, Error, Data> {
  return queryOptions({
    queryKey,
    queryFn: ({ client }) => fetch(client.getQueryData(queryKey)),
    select: untagged<Data>,
    // The ETag already tells whether anything changed; comparing megabytes would only stall.
    structuralSharing: false,
    meta: { keep },
  });
}
