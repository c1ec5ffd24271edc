import type { City } from '@lab/core/api/cities';
import { panelHolding } from '@lab/core/rules/cart';
import { sameAmount } from '@lab/core/rules/money';
import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { RowsCard } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PricedRow } from '../orders/priced-row';
import { useCart } from './use-cart';
import type { CartLine, PricedCart } from './use-priced-cart';

interface Props {
  priced: PricedCart;
  city: City;
}

function Line({ item, test, sold, priced, city }: CartLine & Props): ReactNode {
  const { t } = useTranslation(['cart', 'orders']);
  const format = useFormat();
  const router = useRouter();
  const { remove } = useCart();
  const reveal = test?.sensitive ? priced.reveal : undefined;
  const name = reveal ? t('orders:reveal') : test ? format.name(test) : t('unknownTest');
  const unveiled = priced.sold.filter(({ sensitive }) => !(sensitive && priced.reveal));
  const panel = sold && !reveal && panelHolding(sold, unveiled);
  const repriced = sold && item.cityId === city.id && !sameAmount(item.amount, sold.amount);
  const notes = [
    test && !sold && t('unavailable'),
    panel && t('inPanel', { panel: format.name(panel) }),
    repriced && t('priceWas', { amount: format.money(item.amount, city.currency) }),
  ].filter(Boolean);
  return (
    <Row gap="xs" align="flex-start" style={styles.line}>
      <Touchable
        disabled={!test}
        onPress={reveal ?? (() => router.push(`/test/${item.testId}`))}
        style={styles.words}
      >
        <PricedRow line={sold} currency={city.currency}>
          <Text color={reveal ? 'accent' : sold ? 'text' : 'muted'}>{name}</Text>
        </PricedRow>
        {notes.length > 0 && (
          <Text variant="label" color={sold ? 'notice' : 'high'}>
            {notes.join('\n')}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon={X}
        color="muted"
        label={t('remove', { name })}
        onPress={() => remove(item.testId)}
      />
    </Row>
  );
}

export function CartLines({ priced, city }: Props): ReactNode {
  const { t } = useTranslation('cart');
  const format = useFormat();
  return (
    <>
      {priced.lines.some(({ item }) => item.cityId !== city.id) && (
        <Banner
          title={t('cityChanged', { city: format.name(city) })}
          message={t('cityChangedHint')}
        />
      )}
      <RowsCard>
        {priced.lines.map((line) => (
          <Line key={line.item.testId} {...line} priced={priced} city={city} />
        ))}
      </RowsCard>
    </>
  );
}

const styles = StyleSheet.create({
  line: { marginRight: -space.md },
  words: { flex: 1, minHeight: size.touch, paddingVertical: space.md },
});
