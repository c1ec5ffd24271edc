import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** A stack of screens that draw their own headers. */
export function PlainStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
