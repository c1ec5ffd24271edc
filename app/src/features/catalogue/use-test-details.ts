import type { CatalogueAnalyte, TestTexts } from '@lab/core/api/catalogue';
import { downloadTestDetails, type PackedDetails } from '@lab/core/api/catalogue-download';
import { unpackAnalyte, unpackTexts } from '@lab/core/api/packed-details';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Tagged } from '../../infra/api';
import { useApi } from '../../infra/services';
import { syncedQuery } from '../../infra/synced-query';

interface TestDetails {
  texts: (testId: string) => TestTexts | undefined;
  analyte: (id: string) => CatalogueAnalyte | undefined;
}

const readable = ({ data }: Tagged<PackedDetails>): TestDetails => ({
  texts: (testId) => unpackTexts(data, testId),
  analyte: (id) => unpackAnalyte(data, id),
});

/** The long texts, analytes and ranges of the whole catalogue. */
export function useTestDetails({ enabled = true } = {}): UseQueryResult<TestDetails> {
  const api = useApi();
  return useQuery({
    ...syncedQuery<PackedDetails>({
      queryKey: ['catalogue', 'details'],
      keep: 'public',
      fetch: (known) => api.ifChanged(known, downloadTestDetails),
    }),
    select: readable,
    enabled,
  });
}
