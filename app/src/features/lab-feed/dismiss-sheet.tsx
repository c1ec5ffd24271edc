import { dismissWaiting, type WaitingItem } from '@lab/core/api/lab-feed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../infra/services';
import { ReasonSheet } from '../operator/reason-sheet';

export function DismissSheet({
  item,
  onClose,
}: {
  item: WaitingItem;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('labFeed');
  const api = useApi();
  return (
    <ReasonSheet
      title={t('dismiss.title')}
      action={t('dismiss.action')}
      send={(body) => api.call(dismissWaiting, { params: { id: item.id }, body })}
      onClose={onClose}
    />
  );
}
