import { markReportSeen, type Report } from '@lab/core/api/results';
import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useOnline } from '../../../infra/connection';
import { useApi } from '../../../infra/services';
import { useRefreshRecords } from '../../records/use-records';

/** Only the version on screen counts as seen, so a later one is still marked as new. */
export function MarkSeen({ report: { orderId, version, isNew } }: { report: Report }): null {
  const api = useApi();
  const online = useOnline();
  const refresh = useRefreshRecords();
  const { mutate } = useMutation({
    mutationFn: (seen: { id: string; version: number }) =>
      api.call(markReportSeen, { params: { id: seen.id }, body: { version: seen.version } }),
    onSuccess: refresh,
  });
  useFocusEffect(
    useCallback(() => {
      if (isNew && online) mutate({ id: orderId, version });
    }, [isNew, online, mutate, orderId, version]),
  );
  return null;
}
