import { useCatalogueSync } from '../features/catalogue/use-catalogue-sync';
import { useCities } from '../features/cities/use-cities';
import { useRecordsSync } from '../features/records/use-records';
import { useOffices } from '../features/offices/use-offices';
import { useAccountLanguage } from '../features/profile/use-account-language';
import { useStaleFilesDropped } from '../features/results/report/report-files';
import { useVeilsLoweredOnLeaving } from '../features/results/veil';
import { usePush } from '../infra/push';
import { useLab } from '../infra/use-lab';
import { useRefreshedMe } from '../infra/use-me';

/** Keeps on the device all that a patient may need offline, whether they have opened it or not. */
export function BackgroundSync(): null {
  useRefreshedMe();
  useLab();
  useCities();
  useOffices();
  useAccountLanguage();
  usePush();
  useRecordsSync();
  useStaleFilesDropped();
  useVeilsLoweredOnLeaving();
  useCatalogueSync();
  return null;
}
