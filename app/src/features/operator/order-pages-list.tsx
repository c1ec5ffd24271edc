import type { Order } from '@lab/core/api/orders';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { List } from '../../ui/list';
import { QueryState } from '../../ui/query-state';
import type { OrderPages } from './desk-queries';

type Props = Omit<ComponentProps<typeof List<Order>>, 'data'> & { pages: OrderPages };

/** Orders that load as the list scrolls. */
export function OrderPagesList({ pages, ...list }: Props): ReactNode {
  const { t } = useTranslation('operator');
  const loadMore = (): void => {
    if (pages.hasNextPage && !pages.isFetchingNextPage) void pages.fetchNextPage();
  };
  const more = (
    <Button
      variant="text"
      label={t('queue.more')}
      loading={pages.isFetchingNextPage}
      onPress={loadMore}
    />
  );
  return (
    <QueryState query={pages}>
      {(orders) => (
        <List
          data={orders}
          keyExtractor={({ id }) => id}
          onRefresh={pages.refetch}
          onEndReached={loadMore}
          ListFooterComponent={pages.hasNextPage ? more : undefined}
          {...list}
        />
      )}
    </QueryState>
  );
}
