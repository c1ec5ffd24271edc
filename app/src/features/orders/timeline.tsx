import type { Order } from '@lab/core/api/orders';
import { isUnderWay, ORDER_STEPS } from '@lab/core/rules/order-status';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles, space } from '../../ui/theme';
import { useRoom } from '../../ui/use-room';

export function Timeline({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const format = useFormat();
  const { tight } = useRoom();
  const reachedAt = new Map(order.timeline.map(({ status, at }) => [status, at]));
  const steps = order.status === 'cancelled' ? [...reachedAt.keys()] : ORDER_STEPS;
  const current = steps.findIndex((step) => step === order.status);
  /** The line that leads into the step at `place`. */
  const lineInto = (place: number) => (
    <View
      style={[
        styles.line,
        place > 0 && place < steps.length && (place <= current ? styles.passed : styles.toCome),
      ]}
    />
  );

  function marker(place: number): ReactNode {
    if (place > current) return <View style={styles.ahead} />;
    if (place === current && isUnderWay(order.status))
      return <View style={[styles.dot, styles.current]} />;
    const cancelled = steps[place] === 'cancelled';
    return (
      <View style={[styles.dot, cancelled ? styles.cancelled : styles.passed]}>
        <Icon icon={cancelled ? X : Check} color="surface" size={12} />
      </View>
    );
  }

  return (
    <View role="list" aria-label={t('timeline.title')}>
      {steps.map((step, place) => {
        const at = reachedAt.get(step);
        const when = at && format.dateTime(at, order.timezone);
        const name = t(`status.${step}`);
        return (
          <Row
            key={step}
            accessible
            role="listitem"
            aria-label={
              place > current ? t('timeline.ahead', { name }) : when ? `${name}, ${when}` : name
            }
            gap="md"
            align="stretch"
          >
            <Column align="center" style={styles.rail}>
              {lineInto(place)}
              {marker(place)}
              {lineInto(place + 1)}
            </Column>
            <Row grow wrap justify="space-between" style={styles.words}>
              <Text strong={place === current} color={place > current ? 'muted' : 'text'}>
                {name}
              </Text>
              {!!when && (
                <Text variant="label" color="muted" style={tight && styles.ownLine}>
                  {when}
                </Text>
              )}
            </Row>
          </Row>
        );
      })}
    </View>
  );
}

const DOT = 20;

const useStyles = makeStyles((colors) => ({
  rail: { width: DOT },
  line: { flex: 1, width: 2 },
  passed: { backgroundColor: colors.accent },
  toCome: { backgroundColor: colors.hairline },
  cancelled: { backgroundColor: colors.muted },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  current: { borderWidth: 6, borderColor: colors.accent },
  ahead: { width: 12, height: 12, borderRadius: 6, borderWidth: 1, borderColor: colors.border },
  ownLine: { width: '100%' },
  words: { paddingVertical: space.xs + 1, rowGap: 0 },
}));
