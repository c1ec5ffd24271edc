import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles, radius, size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useRoom } from '../../ui/use-room';
import { useCatalogue } from '../catalogue/use-catalogue';
import { useCart } from './use-cart';
import { usePricedCart } from './use-priced-cart';

export function CartBar(): ReactNode {
  const { t } = useTranslation(['cart', 'orders']);
  const styles = useStyles();
  const format = useFormat();
  const router = useRouter();
  const { cramped, tight } = useRoom();
  const { testIds } = useCart();
  const { data: catalogue } = useCatalogue();
  const priced = usePricedCart(catalogue);
  if (testIds.length === 0) return null;
  const count = t('orders:tests', { count: testIds.length });
  const total = catalogue && priced && format.money(priced.total, catalogue.currency);
  const summary = total ? `${count} · ${total}` : count;
  return (
    <Touchable
      aria-label={tight ? `${summary} ${t('open')}` : undefined}
      onPress={() => router.navigate('/cart')}
      style={styles.bar}
    >
      <Icon icon={ShoppingBasket} color="onAccent" />
      <Row grow wrap justify="space-between" style={styles.words}>
        <Text strong color="onAccent">
          {cramped ? (total ?? count) : summary}
        </Text>
        {!tight && (
          <Text strong color="onAccent">
            {t('open')}
          </Text>
        )}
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
