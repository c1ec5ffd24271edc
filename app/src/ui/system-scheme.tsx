import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SchemeContext } from './theme';

/** Follows light and dark without rendering its children anew, which would reset the router. */
export function SystemScheme({ children }: { children: ReactNode }): ReactNode {
  return (
    <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>{children}</SchemeContext>
  );
}
