import type { Order } from '@lab/core/api/orders';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dial } from '../../../infra/open-link';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { useRoom } from '../../../ui/use-room';
import { StatusBadge } from '../../orders/status-badge';
import { spacedPhone } from '../../sign-in/spaced-phone';
import { useMoveOrder } from '../order/use-move-order';

export function VisitCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation(['operator', 'orders']);
  const router = useRouter();
  const { tight } = useRoom();
  const confirmation = useMoveOrder('confirmed');
  const { phone, number, patient, lines } = order;
  return (
    <Card gap="md">
      <Touchable onPress={() => router.navigate(`/desk/order/${order.id}`)}>
        <Row>
          <Column grow gap="xs">
            <Text strong>{order.homeAddress}</Text>
            <Text>{patient.name}</Text>
            <Row wrap>
              <StatusBadge status={order.status} />
              <Text variant="secondary" color="muted">
                {t('orders:number', { number })} · {t('orders:tests', { count: lines.length })}
              </Text>
            </Row>
          </Column>
          <Icon icon={ChevronRight} size={18} />
        </Row>
      </Touchable>
      <Row wrap>
        {!!phone && (
          <Button
            grow
            compact
            variant="tinted"
            icon={tight ? undefined : Phone}
            // In large text it wraps between its groups, not inside one.
            label={spacedPhone(phone).replace(/\s/g, ' ')}
            onPress={() => dial(phone)}
          />
        )}
        {order.status === 'preliminary' && (
          <Button
            grow
            compact
            needsNetwork
            label={t('visits.confirm')}
            // The list reuses a card for another order as it scrolls.
            loading={confirmation.isPending && confirmation.variables.id === order.id}
            onPress={() => confirmation.mutate(order)}
          />
        )}
      </Row>
    </Card>
  );
}
