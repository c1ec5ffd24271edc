import type { Order } from '@lab/core/api/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useFormat } from '../../../i18n/use-format';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { makeStyles, space } from '../../../ui/theme';
import { StatusBadge } from '../../orders/status-badge';
import { useDeskWidth } from '../desk-width';
import { Fact } from './fact';
import { usePatientAge } from './use-patient-age';

/** What never scrolls grows no further, so that large text leaves room for the values. */
export const PINNED_TEXT_SCALE = 1.3;

interface Props {
  order: Order;
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Every step of the work on an order, under its patient's pinned identity. */
export function OrderFrame({ order, action, footer, children }: Props): ReactNode {
  const { t } = useTranslation(['operator', 'orders']);
  const styles = useStyles();
  const format = useFormat();
  const { wide } = useDeskWidth();
  const { patient, takenAt, timezone } = order;
  const number = t('orders:number', { number: order.number });
  const about = [
    format.date(patient.birthDate, 'numeric'),
    usePatientAge(order),
    t(`patient.sex.${patient.sex}`),
  ];
  const identity = (
    <View style={wide && styles.patient}>
      <Text
        role="heading"
        aria-level={2}
        variant={wide ? 'value' : 'body'}
        strong
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      >
        {patient.name}
      </Text>
      <Text variant={wide ? 'body' : 'secondary'} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
        {about.join(' · ')}
      </Text>
    </View>
  );

  const header = {
    alignStart: true,
    back: '/desk',
    title: number,
    subtitle: t(`orders:status.${order.status}`),
    action,
    pinned: identity,
  } as const;
  const bar = (
    <Row wrap justify="space-between" style={styles.bar}>
      {identity}
      <Row gap="xl">
        <Fact label={t('orders:order')} value={number} />
        {!!takenAt && (
          <Fact
            label={t('orders:status.sample_taken')}
            value={format.dateTime(takenAt, timezone, 'numeric')}
          />
        )}
        <Row>
          <StatusBadge status={order.status} />
          {action}
        </Row>
      </Row>
    </Row>
  );
  // One tree for both widths, so that turning a tablet closes no sheet with typed text in it.
  return (
    <Screen
      wide
      scroll={false}
      {...(!wide && header)}
      footer={footer && <View style={wide && styles.footer}>{footer}</View>}
    >
      {wide && bar}
      <ScrollView keyboardShouldPersistTaps="handled">
        <SafeAreaView edges={footer ? [] : ['bottom']} style={wide ? styles.roomy : styles.content}>
          {children}
        </SafeAreaView>
      </ScrollView>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  patient: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: space.xs },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  roomy: { gap: space.lg, padding: space.xl },
  footer: { paddingHorizontal: space.sm },
}));
