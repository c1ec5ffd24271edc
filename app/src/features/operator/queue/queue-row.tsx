import type { Order } from '@lab/core/api/orders';
import { dateIn } from '@lab/core/rules/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { makeStyles, radius, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { StatusBadge } from '../../orders/status-badge';
import { givenName } from '../../people/given-name';

/** "Соколова А. И.", where the surname is known to come first. */
function withInitials(name: string): string {
  const [surname, ...rest] = name.split(' ');
  if (rest.length !== 2 || givenName(name) !== rest[0]) return name;
  return [surname, ...rest.map((word) => `${word.charAt(0)}.`)].join('\u00a0');
}

interface Props {
  order: Order;
  selected: boolean;
  onPress: () => void;
}

export function QueueRow({ order, selected, onPress }: Props): ReactNode {
  const { t } = useTranslation(['operator', 'orders']);
  const styles = useStyles();
  const format = useFormat();
  const { takenAt, timezone, slotDate, slotWindow } = order;

  function when(): string | null {
    if (!takenAt) return slotDate && slotWindow && format.visit(slotDate, slotWindow);
    return dateIn(timezone, takenAt) === dateIn(timezone, new Date())
      ? t('queue.takenAt', { time: format.time(takenAt, timezone) })
      : t('queue.takenOn', { date: format.day(takenAt, timezone) });
  }

  const facts = [
    t(`orders:mode.${order.mode}`),
    when(),
    t('orders:tests', { count: order.lines.length }),
  ];
  return (
    <Touchable
      aria-current={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      <Row wrap justify="space-between" style={styles.title}>
        <Text strong>{withInitials(order.patient.name)}</Text>
        <View style={styles.status}>
          <StatusBadge status={order.status} />
        </View>
      </Row>
      <Text variant="secondary">{t('orders:number', { number: order.number })}</Text>
      <Text variant="label" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
    outlineOffset: -2,
  },
  selected: { backgroundColor: colors.accentTint, boxShadow: `inset 3px 0 0 ${colors.accent}` },
  title: { rowGap: 2 },
  // Sets a badge off from a selected row of the same tint.
  status: { maxWidth: '100%', borderRadius: radius.chip, boxShadow: `0 0 0 2px ${colors.surface}` },
}));
