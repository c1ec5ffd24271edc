import { cancelOrder, type Order } from '@lab/core/api/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../infra/services';
import { ReasonSheet } from '../reason-sheet';

export function CancelSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const { t } = useTranslation('operator');
  const api = useApi();
  return (
    <ReasonSheet
      shownToPatient
      title={t('cancel.title', { number: order.number })}
      action={t('cancel.action')}
      send={(body) => api.call(cancelOrder, { params: { id: order.id }, body })}
      onClose={onClose}
    />
  );
}
