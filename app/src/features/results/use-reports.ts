import type { OrderRecord } from '@lab/core/api/records';
import type { Report } from '@lab/core/api/results';
import { useMemo } from 'react';

/** The reports among an account's records, the latest sample first. */
export function useReports(records: readonly OrderRecord[] | undefined): Report[] {
  return useMemo(
    () =>
      (records ?? [])
        .flatMap(({ report }) => report ?? [])
        .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt)),
    [records],
  );
}
