import type { Currency } from '@lab/core/api/fields';
import type { OrderLine } from '@lab/core/api/orders';
import { sameAmount } from '@lab/core/rules/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export type Price = Pick<OrderLine, 'price' | 'amount'>;

/** One test's price, with the full one struck out if it is discounted. */
function LinePrice({ price, amount, currency }: Price & { currency: Currency }): ReactNode {
  const { t } = useTranslation('orders');
  const { money } = useFormat();
  return (
    <Row wrap justify="flex-end" style={styles.tight}>
      {!sameAmount(price, amount) && (
        <Text
          variant="secondary"
          color="muted"
          role="img"
          aria-label={t('bill.before', { amount: money(price, currency) })}
          style={styles.struck}
        >
          {money(price, currency)}
        </Text>
      )}
      <Text strong>{money(amount, currency)}</Text>
    </Row>
  );
}

interface PricedRowProps {
  line: Price | undefined;
  currency: Currency;
  children: ReactNode;
}

/** A test's name with its price, which drops beneath it sooner than squeeze it. */
export function PricedRow({ line, currency, children }: PricedRowProps): ReactNode {
  return (
    <Row wrap align="flex-start" justify="flex-end" style={styles.tight}>
      <Column style={styles.name}>{children}</Column>
      {line && <LinePrice price={line.price} amount={line.amount} currency={currency} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tight: { maxWidth: '100%', rowGap: 0 },
  name: { flexGrow: 1, flexBasis: 160 },
  struck: { textDecorationLine: 'line-through' },
});
