import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { OfflineBanner } from '../../ui/offline-banner';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { useWaiting } from './use-waiting';
import { WaitingCard } from './waiting-card';

export function WaitingScreen(): ReactNode {
  const { t } = useTranslation(['labFeed', 'operator']);
  const waiting = useWaiting();
  return (
    <Screen title={t('title')} subtitle={t('subtitle')} onRefresh={waiting.refetch}>
      <OfflineBanner query={waiting} />
      <QueryState query={waiting}>
        {(items) =>
          items.length > 0 ? (
            items.map((item) => <WaitingCard key={item.id} item={item} />)
          ) : (
            <EmptyState icon={Inbox} title={t('empty')} message={t('emptyHint')} />
          )
        }
      </QueryState>
      {waiting.hasNextPage && (
        <Button
          variant="text"
          label={t('operator:queue.more')}
          loading={waiting.isFetchingNextPage}
          onPress={() => waiting.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
