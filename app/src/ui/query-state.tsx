import type { ReactNode } from 'react';
import { ErrorState } from './empty-state';
import { Gutter } from './gutter';
import { SkeletonCards } from './skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Data whenever there is some, even after a failed refresh; else the error or a skeleton. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonCards />,
  children,
}: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Gutter>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton}
    </Gutter>
  );
}
