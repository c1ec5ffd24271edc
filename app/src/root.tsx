import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesContext, type Services } from './infra/services';

// Apart from start.tsx: fast refresh needs a file that exports only components.
export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  );
}
