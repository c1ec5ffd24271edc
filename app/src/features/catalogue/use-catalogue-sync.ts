import { useCatalogue } from './use-catalogue';
import { useTestDetails } from './use-test-details';

/** Keeps the whole catalogue on the device. The long texts wait for what the first screen needs. */
export function useCatalogueSync(): void {
  useTestDetails({ enabled: useCatalogue().data !== undefined });
}
