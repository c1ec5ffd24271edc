import type { OrderLine } from '@lab/core/api/orders';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOrderReveal } from './use-order-reveal';

interface Props {
  orderId: string;
  test: Pick<OrderLine, 'name' | 'nameEn' | 'sensitive'>;
}

/** A sensitive test's name waits for a tap. */
export function TestName({ orderId, test }: Props): ReactNode {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const reveal = useOrderReveal(orderId);
  if (!test.sensitive || !reveal) return <Text>{format.name(test)}</Text>;
  return (
    <Touchable onPress={reveal} style={styles.veil}>
      <Icon icon={EyeOff} color="accent" />
      <Text color="accent">{t('reveal')}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  veil: {
    minHeight: size.touch,
    marginVertical: -space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
  },
});
