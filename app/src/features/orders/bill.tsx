import type { Order } from '@lab/core/api/orders';
import { difference, sameAmount, sumOf } from '@lab/core/rules/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { useRoom } from '../../ui/use-room';
import type { Price } from './priced-row';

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
