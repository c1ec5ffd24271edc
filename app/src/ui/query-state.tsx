import { use, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ErrorState } from './empty-state';
import { Gutter, GutterContext } from './gutter';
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
  const standsForList = use(GutterContext) !== 'applied';
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Gutter>{skeleton}</Gutter>;
  const failure = <ErrorState error={query.error} onRetry={query.refetch} />;
  return standsForList ? (
    <ScrollView keyboardShouldPersistTaps="handled">{failure}</ScrollView>
  ) : (
    failure
  );
}
