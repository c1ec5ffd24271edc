import { useLocalSearchParams, useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorCode } from '../../../infra/api-error';
import { EmptyState, ErrorState } from '../../../ui/empty-state';
import { OfflineBanner } from '../../../ui/offline-banner';
import { Screen } from '../../../ui/screen';
import { SkeletonCards } from '../../../ui/skeleton';
import { useDeskOrder } from '../desk-queries';
import { useDeskWidth } from '../desk-width';
import { ResultEntry } from '../entry/result-entry';
import { useStepBack } from '../use-step-back';
import { OrderHandling } from './order-handling';

function DeskOrder({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('operator');
  const router = useRouter();
  const { wide } = useDeskWidth();
  const query = useDeskOrder(id);
  const [showsDetails, setShowsDetails] = useState(false);
  const { data, error } = query;
  const missing = errorCode(error) === 'not_found';
  const showResults = (): void => setShowsDetails(false);
  useStepBack(showsDetails ? showResults : undefined);

  if (!data || missing) {
    const toQueue = { label: t('queue.showAll'), onPress: () => router.dismissTo('/desk') };
    return (
      <Screen wide title="" back={wide ? undefined : '/desk'}>
        {missing ? (
          <EmptyState
            icon={SearchX}
            title={t('order.missing')}
            message={t('order.missingHint')}
            action={toQueue}
          />
        ) : error ? (
          <ErrorState error={error} onRetry={query.refetch} />
        ) : (
          <SkeletonCards />
        )}
      </Screen>
    );
  }
  const offline = !wide && <OfflineBanner query={query} />;
  if ('rows' in data && data.order.status !== 'sample_taken' && !showsDetails) {
    return (
      <ResultEntry
        sheet={data}
        banner={offline}
        onRefresh={query.refetch}
        onShowDetails={() => setShowsDetails(true)}
      />
    );
  }
  return <OrderHandling order={data.order} banner={offline} onShowResults={showResults} />;
}

export function DeskOrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The key keeps whatever was typed or opened for one order from reaching the next.
  return <DeskOrder key={id} id={id} />;
}
