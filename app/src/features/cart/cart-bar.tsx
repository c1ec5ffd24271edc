import { sumOf } from '@lab/core/rules/money';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles, radius, size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useCity } from '../cities/use-cities';
import { cart } from './cart-state';

export function CartBar(): ReactNode {
  const { t } = useTranslation(['cart', 'orders']);
  const styles = useStyles();
  const format = useFormat();
  const router = useRouter();
  const { items } = useSnapshot(cart);
  const city = useCity();
  if (items.length === 0) return null;
  const count = t('orders:tests', { count: items.length });
  const total = city && format.money(sumOf(items.map(({ amount }) => amount)), city.currency);
  return (
    <Touchable onPress={() => router.navigate('/cart')} style={styles.bar}>
      <Icon icon={ShoppingBasket} color="onAccent" />
      <Row grow wrap justify="space-between" style={styles.words}>
        <Text strong color="onAccent">
          {total ? `${count} · ${total}` : count}
        </Text>
        <Text strong color="onAccent">
          {t('open')}
        </Text>
      </Row>
      <Icon icon={ChevronRight} color="onAccent" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  words: { rowGap: 0 },
}));
