import type { IndexedTest } from '@lab/core/api/catalogue-download';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useCart } from '../cart/use-cart';
import { TestSummary } from './test-summary';
import type { Price } from './use-catalogue';

interface Props {
  test: IndexedTest;
  price: Price | undefined;
  words?: ReadonlySet<string>;
  /** Replaces the button that adds the test to the cart. */
  trailing?: ReactNode;
}

export function TestRow({ test, price, words, trailing }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const name = useFormat().name(test);
  const cart = useCart();
  const inCart = cart.has(test.id);
  return (
    <Row gap="md">
      <Touchable role="link" onPress={() => router.push(`/test/${test.id}`)} style={styles.link}>
        <TestSummary {...{ test, price, inCart, words }} />
      </Touchable>
      {trailing ??
        ((inCart || price) && (
          <IconButton
            icon={inCart ? Check : Plus}
            variant={inCart ? 'primary' : 'tinted'}
            label={t(inCart ? 'removeNamed' : 'addNamed', { name })}
            onPress={() =>
              inCart ? cart.remove(test.id) : price && cart.add(test.id, price.amount)
            }
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ link: { flex: 1, gap: 2, paddingVertical: space.md } });
