import type { RequestOf } from '@lab/core/api/endpoint';
import { releaseWaiting, type WaitingItem } from '@lab/core/api/lab-feed';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../infra/services';
import { toast } from '../../ui/toast';
import { useDeskChange } from '../operator/desk-queries';

type Release = RequestOf<typeof releaseWaiting>['body'];

/** A released item leaves the list, and takes its open sheet with it. */
export function useRelease({ id }: WaitingItem): UseMutationResult<void, Error, Release> {
  const { t } = useTranslation('labFeed');
  const api = useApi();
  return useDeskChange((body: Release) => api.call(releaseWaiting, { params: { id }, body }), {
    onSuccess: () => toast(t('release.done')),
  });
}
