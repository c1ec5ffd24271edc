import type { ReactNode } from 'react';
import { AppLock } from '../../features/app-lock/app-lock';
import { BackgroundSync } from '../../navigation/background-sync';
import { PlainStack } from '../../ui/plain-stack';

export const unstable_settings = { anchor: '(tabs)' };

export default function PatientLayout(): ReactNode {
  return (
    <AppLock>
      <PlainStack />
      <BackgroundSync />
    </AppLock>
  );
}
