import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Price } from './use-catalogue';

interface Props {
  price: Price | undefined;
  large?: boolean;
  /** A few words after the price. */
  note?: string;
}

export function PriceText({ price, large, note }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  if (!price) {
    return (
      <Text variant={large ? 'body' : 'secondary'} color="muted">
        {t('notAvailable')}
      </Text>
    );
  }
  const fullPrice = price.discountPercent > 0 && format.money(price.price, price.currency);
  return (
    <Row wrap style={styles.row}>
      <Text variant={large ? 'value' : 'body'} strong>
        {format.money(price.amount, price.currency)}
      </Text>
      {fullPrice && (
        <>
          <Text
            variant="secondary"
            color="muted"
            aria-label={t('insteadOf', { price: fullPrice })}
            style={styles.struck}
          >
            {fullPrice}
          </Text>
          <Badge label={`−${price.discountPercent}%`} />
        </>
      )}
      {!!note && (
        <Text variant="secondary" color="accent">
          {note}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  struck: { textDecorationLine: 'line-through' },
});
