import type { Order } from '@lab/core/api/orders';
import { BEFORE_SAMPLE } from '@lab/core/rules/order-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../ui/card';
import { Text } from '../../ui/text';
import { Bill } from './bill';
import { PricedRow } from './priced-row';
import { TestName } from './test-name';

export function OrderTests({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const { lines, currency, collectionFee, homeVisitFee } = order;
  return (
    <Card gap="md">
      {lines.map((line) => (
        <PricedRow key={line.testId} line={line} currency={currency}>
          <TestName orderId={order.id} test={line} />
        </PricedRow>
      ))}
      <Divider />
      <Bill {...{ lines, currency, collectionFee, homeVisitFee }} />
      {BEFORE_SAMPLE.includes(order.status) && (
        <Text variant="label" color="muted">
          {t(`bill.${order.mode}`)}
        </Text>
      )}
    </Card>
  );
}
