import type { User } from '@lab/core/api/account';
import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { useServices } from '../infra/services';
import { session } from '../infra/session';
import { useLaunch } from '../infra/use-launch';
import { UserContext } from '../infra/use-me';
import { dismissQuestion } from '../ui/confirm';
import { Column } from '../ui/layout';
import { Overlays } from '../ui/overlays';
import { useColors } from '../ui/theme';
import { areaOf, AREAS } from './area';
import { HeldLink } from './held-link';

export function RootLayout(): ReactNode {
  const ready = useLaunch();
  const { monitor } = useServices();
  const { canvas } = useColors();
  const { account, cache } = useSnapshot(session, { sync: true });
  const user = account?.user as User | undefined;

  useEffect(() => monitor.setUser(user?.id), [monitor, user?.id]);
  // An open question may name a person or an address of the session that has just ended.
  useEffect(dismissQuestion, [user?.id]);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <Column grow style={{ backgroundColor: canvas }}>
      <StatusBar style="auto" />
      {ready && (
        <ThemeProvider
          value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: canvas } }}
        >
          <QueryClientProvider client={cache.client}>
            <UserContext value={user}>
              <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
                {Object.keys(AREAS).map((area) => (
                  <Stack.Protected key={area} guard={area === areaOf(user)}>
                    <Stack.Screen name={area} />
                  </Stack.Protected>
                ))}
              </Stack>
              <Overlays root />
            </UserContext>
          </QueryClientProvider>
        </ThemeProvider>
      )}
      <HeldLink area={ready ? areaOf(user) : undefined} />
    </Column>
  );
}
