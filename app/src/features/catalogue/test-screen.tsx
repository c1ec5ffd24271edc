import type { IndexedTest } from '@lab/core/api/catalogue-download';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { OfflineBanner } from '../../ui/offline-banner';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { useRoom } from '../../ui/use-room';
import { useCart } from '../cart/use-cart';
import { TestGuide } from './test-guide';
import { TestHeading } from './test-heading';
import { useCatalogue, type Price } from './use-catalogue';

const openCart = (): void => router.navigate('/cart');
const openCatalogue = (): void => router.dismissTo('/catalogue');

function OrderButton({ test, price }: { test: IndexedTest; price: Price | undefined }): ReactNode {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const cart = useCart();
  const { cramped, tight } = useRoom();
  if (cart.has(test.id)) {
    return (
      <Row>
        <IconButton
          icon={Trash}
          variant="outline"
          label={t('removeNamed', { name: format.name(test) })}
          onPress={() => cart.remove(test.id)}
        />
        <Button
          grow
          variant="tinted"
          label={t('test.goToCart')}
          trailingIcon={tight ? undefined : ChevronRight}
          onPress={openCart}
        />
      </Row>
    );
  }
  const cost = price && !cramped ? ` · ${format.money(price.amount, price.currency)}` : '';
  return (
    <Button
      label={price ? t('test.add') + cost : t('notAvailable')}
      disabled={!price}
      onPress={() => price && cart.add(test.id, price.amount)}
    />
  );
}

export function TestScreen(): ReactNode {
  const { t } = useTranslation('catalogue');
  const { id } = useLocalSearchParams<{ id: string }>();
  const catalogue = useCatalogue();
  const test = catalogue.data?.test(id);
  const price = catalogue.data?.priceOf(id);
  return (
    <Screen
      title={t('test.title')}
      back="/catalogue"
      action={<IconButton icon={ShoppingBasket} label={t('test.cart')} onPress={openCart} />}
      footer={test && <OrderButton test={test} price={price} />}
    >
      <OfflineBanner query={catalogue} />
      {test ? (
        <>
          <TestHeading test={test} price={price} />
          <TestGuide test={test} />
        </>
      ) : (
        <QueryState query={catalogue}>
          {() => (
            <EmptyState
              icon={SearchX}
              title={t('test.gone')}
              action={{ label: t('toCatalogue'), onPress: openCatalogue }}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
