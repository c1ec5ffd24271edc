import type { Order, OrderLine } from '@lab/core/api/orders';
import { BEFORE_SAMPLE } from '@lab/core/rules/order-status';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card, Divider } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles, size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Bill, PricedRow } from './bill';

interface Props {
  order: Order;
  /** Given while sensitive tests are veiled. */
  onReveal: (() => void) | undefined;
}

function TestName({
  test,
  onReveal,
}: Pick<Props, 'onReveal'> & {
  test: Pick<OrderLine, 'name' | 'nameEn' | 'sensitive'>;
}): ReactNode {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const format = useFormat();
  if (!test.sensitive || !onReveal) return <Text>{format.name(test)}</Text>;
  return (
    <Touchable onPress={onReveal} style={styles.veil}>
      <Icon icon={EyeOff} color="accent" />
      <Text color="accent">{t('reveal')}</Text>
    </Touchable>
  );
}

export function OrderTests({ order, onReveal }: Props): ReactNode {
  const { t } = useTranslation('orders');
  const { lines, currency, collectionFee, homeVisitFee } = order;
  return (
    <Card gap="md">
      {lines.map((line) => (
        <PricedRow key={line.testId} line={line} currency={currency}>
          <TestName test={line} onReveal={onReveal} />
        </PricedRow>
      ))}
      <Divider />
      <Bill {...{ lines, currency, collectionFee, homeVisitFee }} />
      {BEFORE_SAMPLE.includes(order.status) && (
        <Text variant="label" color="muted">
          {t(`bill.${order.mode}`)}
        </Text>
      )}
    </Card>
  );
}

/** The tests that staff added or dropped. */
export function OrderChanges({ order, onReveal }: Props): ReactNode {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const format = useFormat();
  if (order.changes.length === 0) return null;
  return (
    <Card style={styles.changes}>
      <Text role="heading" aria-level={2} strong color="notice">
        {t('changes.title')}
      </Text>
      {order.changes.map((change, place) => (
        <Row key={place} gap="md">
          <Icon icon={change.kind === 'added' ? Plus : Minus} color="notice" />
          <Column grow>
            <TestName test={change} onReveal={onReveal} />
            <Text variant="label" color="notice">
              {t(`changes.${change.kind}`, { when: format.dateTime(change.at, order.timezone) })}
              {`\u00a0· ${format.money(change.amount, order.currency)}`}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  veil: {
    minHeight: size.touch,
    marginVertical: -space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
  },
  changes: { backgroundColor: colors.noticeTint },
}));
