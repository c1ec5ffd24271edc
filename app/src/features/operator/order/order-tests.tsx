import { dropOrderTest, type Order, type OrderLine } from '@lab/core/api/orders';
import { BEFORE_SAMPLE } from '@lab/core/rules/order-status';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { useApi } from '../../../infra/services';
import { Button } from '../../../ui/button';
import { Card, Divider } from '../../../ui/card';
import { confirm } from '../../../ui/confirm';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { useErrorToast } from '../../../ui/use-error-toast';
import { Bill } from '../../orders/bill';
import { PricedRow } from '../../orders/priced-row';
import { useDeskChange } from '../desk-queries';
import { AddTestSheet } from './add-test-sheet';

export function OrderTests({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('operator');
  const api = useApi();
  const format = useFormat();
  const [adding, setAdding] = useState(false);
  const changeable = BEFORE_SAMPLE.includes(order.status);
  const drop = useDeskChange(
    (testId: string) => api.call(dropOrderTest, { params: { id: order.id, testId } }),
    { onError: useErrorToast() },
  );

  async function askToDrop(line: OrderLine): Promise<void> {
    const agreed = await confirm({
      title: t('tests.dropTitle', { name: format.name(line) }),
      message: t('tests.patientSees'),
      action: t('tests.dropAction'),
      destructive: true,
    });
    if (agreed) drop.mutate(line.testId);
  }

  return (
    <Card gap="md">
      {order.lines.map((line) => (
        <Row key={line.testId} gap="md" align="flex-start">
          <Column grow>
            <PricedRow line={line} currency={order.currency}>
              <Text>{format.name(line)}</Text>
              <Text variant="label" color="muted">
                {t('code', { code: line.code })}
              </Text>
            </PricedRow>
          </Column>
          {changeable && order.lines.length > 1 && (
            <View style={styles.remove}>
              <IconButton
                icon={X}
                color="muted"
                label={t('tests.drop', { name: format.name(line) })}
                disabled={drop.isPending}
                onPress={() => askToDrop(line)}
              />
            </View>
          )}
        </Row>
      ))}
      {changeable && (
        <Button
          compact
          needsNetwork
          variant="tinted"
          icon={Plus}
          label={t('tests.add')}
          onPress={() => setAdding(true)}
        />
      )}
      <Divider />
      <Bill {...order} />
      {adding && <AddTestSheet order={order} onClose={() => setAdding(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ remove: { margin: -space.md } });
