import type { Order } from '@lab/core/api/orders';
import { BEFORE_SAMPLE } from '@lab/core/rules/order-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { palettes, radius, space } from '../../ui/theme';
import { useRoom } from '../../ui/use-room';
import { StatusBadge } from './status-badge';

// Scanners need dark on light, in the dark theme too.
const { text: ink, surface: paper } = palettes.light;

/** The order's number and status, with a QR code for as long as staff may need to scan it. */
export function OrderCode({ order: { number, status, mode } }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const scannable = BEFORE_SAMPLE.includes(status);
  const { cramped, tight } = useRoom();
  const stacked = tight && scannable;
  return (
    <Card>
      <Row gap="lg" wrap={!stacked} style={stacked && styles.stacked}>
        {scannable && (
          <View accessible role="img" aria-label={t('code.label', { number })} style={styles.code}>
            <QRCode value={number} size={105} color={ink} backgroundColor={paper} />
          </View>
        )}
        <Column gap="sm" style={stacked ? styles.centred : styles.words}>
          <StatusBadge status={status} />
          <Text variant={cramped ? 'body' : 'value'} strong selectable>
            {t('number', { number })}
          </Text>
          {scannable && (
            <Text
              variant="secondary"
              color="muted"
              align={stacked ? 'center' : undefined}
              style={!stacked && styles.hint}
            >
              {t(`code.${mode}`)}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { padding: space.sm, margin: -space.xs, borderRadius: radius.chip, backgroundColor: paper },
  stacked: { flexDirection: 'column' },
  centred: { alignItems: 'center', alignSelf: 'stretch' },
  words: { flexGrow: 1, flexShrink: 1 },
  // Wraps to the number's width instead of pushing the column under the code.
  hint: { width: 0, minWidth: '100%' },
});
