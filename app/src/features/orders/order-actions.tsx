import { cancelOrder, type Order } from '@lab/core/api/orders';
import { BEFORE_SAMPLE } from '@lab/core/rules/order-status';
import Headset from 'lucide-react-native/icons/headset';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dial } from '../../infra/open-link';
import { useApi } from '../../infra/services';
import { useLab } from '../../infra/use-lab';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { useOrderChange } from './use-order-change';

export function OrderActions({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const api = useApi();
  const lab = useLab();
  const cancel = useOrderChange(() => api.call(cancelOrder, { params: { id: order.id } }));

  async function askAndCancel(): Promise<void> {
    if (await confirm({ ...t('cancelQuestion', { returnObjects: true }), destructive: true }))
      cancel.mutate();
  }

  const call = { variant: 'tinted', compact: true, grow: true } as const;
  return (
    <>
      <Row wrap>
        <Button
          {...call}
          icon={Phone}
          label={t('callOffice')}
          onPress={() => dial(order.office.phone)}
        />
        {lab && (
          <Button
            {...call}
            icon={Headset}
            label={t('callSupport')}
            onPress={() => dial(lab.supportPhone)}
          />
        )}
      </Row>
      <ErrorBanner error={order.status !== 'cancelled' && cancel.error} />
      {BEFORE_SAMPLE.includes(order.status) && (
        <Button
          variant="danger"
          compact
          needsNetwork
          label={t('cancel')}
          loading={cancel.isPending}
          onPress={askAndCancel}
        />
      )}
    </>
  );
}
