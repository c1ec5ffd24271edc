import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesContext, type Services } from './infra/services';
import { SystemScheme } from './ui/system-scheme';

// Apart from start.tsx: fast refresh needs a file that exports only components.
export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <SystemScheme>
        <ExpoRoot context={require.context('./app')} />
      </SystemScheme>
    </ServicesContext>
  );
}
