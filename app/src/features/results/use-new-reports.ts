import { markReportSeen, type Report } from '@lab/core/api/results';
import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useOnline } from '../../infra/connection';
import { useApi } from '../../infra/services';
import { useRecords } from '../records/use-records';

export const useNewReportCount = (): number =>
  useRecords().data?.filter(({ report }) => report?.isNew).length ?? 0;

/** Only the version on screen counts as seen, so a later one is still marked as new. */
export function useMarkSeen({ orderId, version, isNew }: Report): void {
  const api = useApi();
  const online = useOnline();
  const { refetch } = useRecords();
  const { mutate } = useMutation({
    mutationFn: (seen: { id: string; version: number }) =>
      api.call(markReportSeen, { params: { id: seen.id }, body: { version: seen.version } }),
    onSuccess: () => refetch(),
  });
  useFocusEffect(
    useCallback(() => {
      if (isNew && online) mutate({ id: orderId, version });
    }, [isNew, online, mutate, orderId, version]),
  );
}
