import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ServicesContext, type Services } from './infra/services';
import { SchemeContext } from './ui/theme';

// Apart from start.tsx: fast refresh needs a file that exports only components.
export function Root({ services }: { services: Services }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ServicesContext value={services}>
      <SchemeContext value={scheme}>
        <ExpoRoot context={require.context('./app')} />
      </SchemeContext>
    </ServicesContext>
  );
}
