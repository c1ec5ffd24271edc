import type { Currency } from '@lab/core/api/fields';
import type { Order, OrderLine } from '@lab/core/api/orders';
import { difference, sameAmount, sumOf } from '@lab/core/rules/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { useRoom } from '../../ui/use-room';

type Price = Pick<OrderLine, 'price' | 'amount'>;
type FeeProps = Pick<Order, 'currency' | 'collectionFee' | 'homeVisitFee'>;

function Entry({ label, sum, color = 'muted' }: { label: string; sum: string; color?: ColorName }) {
  const { cramped } = useRoom();
  return (
    <Row align="flex-start" justify="space-between" wrap={cramped}>
      <Text variant="secondary" color={color} grow={!cramped}>
        {label}
      </Text>
      <Text variant="secondary" color={color}>
        {sum}
      </Text>
    </Row>
  );
}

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

export function Fees({ currency, collectionFee, homeVisitFee }: FeeProps): ReactNode {
  const { t } = useTranslation('orders');
  const { money } = useFormat();
  const entry = (label: string, fee: string | null) =>
    !!fee && !sameAmount(fee, '0') && <Entry label={label} sum={money(fee, currency)} />;
  return (
    <Column gap="xs">
      {entry(t('bill.collectionFee'), collectionFee)}
      {entry(t('bill.homeVisitFee'), homeVisitFee)}
    </Column>
  );
}

/** The total of some tests, with the fees beside it and not in it. */
export function Bill({ lines, ...fees }: FeeProps & { lines: readonly Price[] }): ReactNode {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const money = (amount: string): string => format.money(amount, fees.currency);
  const full = sumOf(lines.map(({ price }) => price));
  const total = sumOf(lines.map(({ amount }) => amount));
  return (
    <Column gap="xs">
      {full !== total && (
        <>
          <Entry label={t('tests', { count: lines.length })} sum={money(full)} />
          <Entry
            label={t('bill.discount')}
            sum={`−${money(difference(full, total))}`}
            color="accent"
          />
        </>
      )}
      <Row
        accessible
        role="group"
        aria-label={`${t('bill.total')}: ${money(total)}`}
        wrap
        justify="space-between"
      >
        <Text strong>{t('bill.total')}</Text>
        <Text variant="heading">{money(total)}</Text>
      </Row>
      <Fees {...fees} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tight: { maxWidth: '100%', rowGap: 0 },
  name: { flexGrow: 1, flexBasis: 160 },
  struck: { textDecorationLine: 'line-through' },
});
