import type { Order } from '@lab/core/api/orders';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { TestName } from './test-name';

/** The tests that staff added or dropped. */
export function OrderChanges({ order }: { order: Order }): ReactNode {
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
            <TestName orderId={order.id} test={change} />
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
  changes: { backgroundColor: colors.noticeTint },
}));
