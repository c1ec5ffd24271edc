import type { ReactNode } from 'react';
import { BackgroundSync } from '../../navigation/background-sync';
import { PlainStack } from '../../ui/plain-stack';

export const unstable_settings = { anchor: '(tabs)' };

export default function PatientLayout(): ReactNode {
  return (
    <>
      <PlainStack />
      <BackgroundSync />
    </>
  );
}
