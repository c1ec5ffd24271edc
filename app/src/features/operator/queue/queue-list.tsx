import type { Order } from '@lab/core/api/orders';
import type { FlashListRef } from '@shopify/flash-list';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { EmptyState } from '../../../ui/empty-state';
import { space } from '../../../ui/theme';
import { deskFilters, setFilters } from '../desk-filters';
import type { OrderPages } from '../desk-queries';
import { OrderPagesList } from '../order-pages-list';
import { QueueRow } from './queue-row';

function NoOrders(): ReactNode {
  const { t } = useTranslation('operator');
  const { q, status, officeId } = useSnapshot(deskFilters);
  if (!q && !status && !officeId) {
    return <EmptyState icon={Inbox} title={t('queue.empty')} message={t('queue.emptyHint')} />;
  }
  const showAll = (): void => setFilters({ q: '', status: undefined, officeId: undefined });
  return (
    <EmptyState
      icon={SearchX}
      title={t('queue.notFound')}
      message={t('queue.notFoundHint')}
      action={{ label: t('queue.showAll'), onPress: showAll }}
    />
  );
}

interface Props {
  queue: OrderPages;
  header?: ReactNode;
  selectedId?: string;
  onOpen: (orderId: string) => void;
  ref?: Ref<FlashListRef<Order>>;
}

export function QueueList({ queue, selectedId, onOpen, ...list }: Props): ReactNode {
  return (
    <OrderPagesList
      flush
      {...list}
      ListHeaderComponentStyle={{ paddingHorizontal: space.lg }}
      pages={queue}
      ListEmptyComponent={NoOrders}
      renderItem={({ item }) => (
        <QueueRow order={item} selected={item.id === selectedId} onPress={() => onOpen(item.id)} />
      )}
    />
  );
}
