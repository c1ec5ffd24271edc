import { useRouter } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';
import { useCities, useCity } from '../cities/use-cities';
import { useOffices } from '../offices/use-offices';
import { OrderForm } from './order-form';
import { useCart } from './use-cart';

export function CartScreen(): ReactNode {
  const { t } = useTranslation(['cart', 'orders']);
  const router = useRouter();
  const isEmpty = useCart().testIds.length === 0;
  const offices = useOffices();
  const cities = useCities();
  const city = useCity();
  if (!isEmpty && offices.data && city) {
    return <OrderForm key={city.id} offices={offices.data} homeCity={city} />;
  }
  const error = offices.error ?? cities.error;
  return (
    <Screen title={t('title')} back="/catalogue">
      {isEmpty ? (
        <EmptyState
          icon={ShoppingBasket}
          title={t('empty')}
          action={{ label: t('orders:chooseTests'), onPress: () => router.dismissTo('/catalogue') }}
        />
      ) : error ? (
        <ErrorState
          error={error}
          onRetry={() => Promise.all([offices.refetch(), cities.refetch()])}
        />
      ) : (
        <SkeletonCards />
      )}
    </Screen>
  );
}
