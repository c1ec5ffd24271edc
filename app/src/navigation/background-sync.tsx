import { useEffect, useState, type ReactNode } from 'react';
import { useCatalogueSync } from '../features/catalogue/use-catalogue-sync';
import { useCities } from '../features/cities/use-cities';
import { useRecordsSync } from '../features/records/use-records';
import { useOffices } from '../features/offices/use-offices';
import { useAccountLanguage } from '../features/profile/use-account-language';
import { useStaleFilesDropped } from '../features/results/report/report-files';
import { useVeilsLoweredOnLeaving } from '../features/results/veil';
import { usePush } from '../infra/push';
import { session } from '../infra/session';
import { useLab } from '../infra/use-lab';
import { useRefreshedMe } from '../infra/use-me';

/** Keeps on the device all that a patient may need offline, whether they have opened it or not. */
function KeptCopies(): null {
  useRefreshedMe();
  useLab();
  useCities();
  useOffices();
  useRecordsSync();
  useStaleFilesDropped();
  useCatalogueSync();
  return null;
}

/** The syncing waits for the first screen, so a long history that it doesn't show can't hold it up. */
export function BackgroundSync(): ReactNode {
  useAccountLanguage();
  usePush();
  useVeilsLoweredOnLeaving();
  const [drawn, setDrawn] = useState(false);
  useEffect(() => void session.cache.untilDrawn().then(() => setDrawn(true)), []);
  return drawn && <KeptCopies />;
}
