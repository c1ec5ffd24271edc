import { listTests, type PricedTest } from '@lab/core/api/catalogue';
import { addOrderTest, type Order } from '@lab/core/api/orders';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { useApi } from '../../../infra/services';
import { ErrorBanner } from '../../../ui/banner';
import { CardSlice } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Gutter } from '../../../ui/gutter';
import { List } from '../../../ui/list';
import { ListRow } from '../../../ui/list-row';
import { QueryState } from '../../../ui/query-state';
import { SearchField } from '../../../ui/search-field';
import { Sheet } from '../../../ui/sheet';
import { space } from '../../../ui/theme';
import { useSettled } from '../../../ui/use-settled';
import { useDeskChange } from '../desk-queries';

const SEARCH_PAUSE_MS = 150;

export function AddTestSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const { t } = useTranslation('operator');
  const api = useApi();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim(), SEARCH_PAUSE_MS);
  const query = { cityId: order.cityId, q: q.length > 1 ? q : undefined };
  const found = useQuery({
    queryKey: ['tests-to-add', query],
    queryFn: () => api.call(listTests, { query }),
    placeholderData: keepPreviousData,
  });
  const add = useDeskChange(
    (testId: string) => api.call(addOrderTest, { params: { id: order.id }, body: { testId } }),
    { onSuccess: onClose },
  );

  function offer({ id, discountedPrice }: PricedTest): { value: string; onPress?: () => unknown } {
    if (order.testIds.includes(id)) return { value: t('tests.ordered') };
    if (!discountedPrice) return { value: t('tests.unavailable') };
    const value = format.money(discountedPrice, order.currency);
    return { value, onPress: () => add.isPending || add.mutate(id) };
  }

  return (
    <Sheet tall title={t('tests.add')} onClose={onClose}>
      <Gutter style={styles.search}>
        <SearchField
          autoFocus
          label={t('tests.search')}
          hint={t('tests.patientSees')}
          value={typed}
          onChangeText={setTyped}
        />
        <ErrorBanner error={add.error} />
      </Gutter>
      <QueryState query={found}>
        {({ items }) => (
          <List
            key={query.q}
            data={items}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={<EmptyState icon={SearchX} title={t('tests.notFound')} />}
            renderItem={({ item, index }) => (
              <CardSlice first={index === 0} last={index === items.length - 1}>
                <ListRow
                  title={format.name(item)}
                  subtitle={t('code', { code: item.code })}
                  trailing={null}
                  {...offer(item)}
                />
              </CardSlice>
            )}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { gap: space.md, paddingBottom: space.md } });
