import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Column } from './layout';

const covered = Platform.select<object>({ web: { visibility: 'hidden' } });

/** A browser only lays the open tab over the others, so the Tab key would reach their buttons. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column grow style={!useIsFocused() && covered}>
      {children}
    </Column>
  );
}
