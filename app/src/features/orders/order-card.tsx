import type { Order } from '@lab/core/api/orders';
import { isUnderWay } from '@lab/core/rules/order-status';
import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useMe } from '../../infra/use-me';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useRoom } from '../../ui/use-room';
import { RepeatOrderButton } from './repeat-order-button';
import { StatusBadge } from './status-badge';
import { useTestNames } from './use-test-names';

function Fact({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <Row>
      <Icon icon={icon} size={16} />
      <Text variant="secondary" color="muted" grow>
        {text}
      </Text>
    </Row>
  );
}

export function OrderCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const namesOf = useTestNames();
  const router = useRouter();
  const hasFamily = useMe().dependants.length > 0;
  const { tight } = useRoom();
  const { office, slotDate, slotWindow } = order;
  return (
    <Card style={styles.card}>
      <Card onPress={() => router.navigate(`/orders/${order.id}`)}>
        <Row wrap justify="space-between" align="flex-start">
          <Column style={tight && styles.ownLine}>
            <Text strong>{t('number', { number: order.number })}</Text>
            <Text variant="label" color="muted">
              {format.day(order.createdAt, order.timezone)}
            </Text>
          </Column>
          <StatusBadge status={order.status} />
        </Row>
        <Text variant="secondary" numberOfLines={2}>
          {namesOf(order.lines, { veiled: true })}
        </Text>
        <Column gap="xs">
          {hasFamily && <Fact icon={User} text={order.patient.name} />}
          {slotDate && slotWindow ? (
            <Fact
              icon={House}
              text={`${t('mode.home')}${tight ? '\n' : ' · '}${format.visit(slotDate, slotWindow)}`}
            />
          ) : (
            <Fact icon={MapPin} text={format.address(office)} />
          )}
        </Column>
      </Card>
      {!isUnderWay(order.status) && <RepeatOrderButton order={order} style={styles.repeat} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  ownLine: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  repeat: { margin: space.lg, marginTop: 0 },
});
