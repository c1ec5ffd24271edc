import type { Order } from '@lab/core/api/orders';
import type { OrderRecord } from '@lab/core/api/records';
import { isUnderWay } from '@lab/core/rules/order-status';
import { useRouter } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { OfflineBanner } from '../../ui/offline-banner';
import { QueryState } from '../../ui/query-state';
import { SectionHeader } from '../../ui/section-header';
import { ShoppingScreen } from '../cart/shopping-screen';
import { useRecords } from '../records/use-records';
import { OrderCard } from './order-card';

type Entry = Order | 'earlier';

/** Orders under way come first, however old. */
function entriesOf(records: OrderRecord[]): Entry[] {
  const orders = records.map(({ order }) => order);
  const current = orders.filter(({ status }) => isUnderWay(status));
  const past = orders.filter(({ status }) => !isUnderWay(status));
  return current.length > 0 && past.length > 0 ? [...current, 'earlier', ...past] : orders;
}

function EarlierHeader(): ReactNode {
  return <SectionHeader title={useTranslation('orders').t('earlier')} />;
}

const renderEntry = ({ item }: { item: Entry }) =>
  item === 'earlier' ? <EarlierHeader /> : <OrderCard order={item} />;

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation('orders');
  const router = useRouter();
  const records = useRecords();
  const entries = useMemo(() => entriesOf(records.data ?? []), [records.data]);
  return (
    <ShoppingScreen title={t('title')} scroll={false}>
      <QueryState query={records}>
        {() => (
          <List
            spaced
            data={entries}
            renderItem={renderEntry}
            keyExtractor={(entry) => (entry === 'earlier' ? entry : entry.id)}
            getItemType={(entry) => typeof entry}
            onRefresh={records.refetch}
            header={<OfflineBanner query={records} />}
            ListEmptyComponent={
              <EmptyState
                icon={ClipboardList}
                title={t('empty')}
                action={{ label: t('chooseTests'), onPress: () => router.navigate('/catalogue') }}
              />
            }
          />
        )}
      </QueryState>
    </ShoppingScreen>
  );
}
