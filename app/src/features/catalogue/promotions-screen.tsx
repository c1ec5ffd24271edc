import type { Promotion } from '@lab/core/api/catalogue';
import type { IndexedTest } from '@lab/core/api/catalogue-download';
import { router, useLocalSearchParams } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { CardSlice } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { OfflineBanner } from '../../ui/offline-banner';
import { QueryState } from '../../ui/query-state';
import { space } from '../../ui/theme';
import { ShoppingScreen } from '../cart/shopping-screen';
import { ListedTest } from './listed-test';
import { PromotionCard } from './promotion-card';
import { useCatalogue, type Catalogue } from './use-catalogue';

const TESTS_AT_FIRST = 4;

type Line =
  | { type: 'promotion'; promotion: Promotion }
  | { type: 'test'; test: IndexedTest; first: boolean; last: boolean }
  | { type: 'more'; promotionId: string; count: number };

function linesOf(promotion: Promotion, catalogue: Catalogue, isUnfolded: boolean): Line[] {
  const tests = promotion.testIds.flatMap((id) => catalogue.test(id) ?? []);
  const lines = tests.map((test, at): Line => ({
    type: 'test',
    test,
    first: at === 0,
    last: at === tests.length - 1,
  }));
  const count = tests.length - TESTS_AT_FIRST;
  if (!isUnfolded && count > 1) {
    lines.splice(TESTS_AT_FIRST, count, { type: 'more', promotionId: promotion.id, count });
  }
  return [{ type: 'promotion', promotion }, ...lines];
}

function PromotionList(props: { catalogue: Catalogue; banner: ReactNode }): ReactNode {
  const { catalogue, banner } = props;
  const { t } = useTranslation('catalogue');
  const tappedId = useLocalSearchParams<{ id?: string }>().id;
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const lines = [...catalogue.promotions]
    .sort((a, b) => Number(b.id === tappedId) - Number(a.id === tappedId))
    .flatMap((promotion) => linesOf(promotion, catalogue, unfolded.includes(promotion.id)));
  return (
    <List
      data={lines}
      header={banner}
      getItemType={(line) => line.type}
      ListEmptyComponent={
        <EmptyState
          icon={BadgePercent}
          title={t('promotions.none')}
          action={{ label: t('toCatalogue'), onPress: () => router.dismissTo('/catalogue') }}
        />
      }
      renderItem={({ item: line, index }) => {
        switch (line.type) {
          case 'promotion':
            return (
              <View style={[styles.offer, index > 0 && styles.laterOffer]}>
                <PromotionCard promotion={line.promotion} catalogue={catalogue} />
              </View>
            );
          case 'test':
            return <ListedTest {...line} catalogue={catalogue} />;
          case 'more':
            return (
              <CardSlice first={false} last>
                <Button
                  variant="text"
                  compact
                  label={t('promotions.more', { count: line.count })}
                  onPress={() => setUnfolded([...unfolded, line.promotionId])}
                />
              </CardSlice>
            );
        }
      }}
    />
  );
}

export function PromotionsScreen(): ReactNode {
  const { t } = useTranslation('catalogue');
  const catalogue = useCatalogue();
  return (
    <ShoppingScreen title={t('promotions.title')} back="/catalogue" scroll={false}>
      <QueryState query={catalogue}>
        {(data) => <PromotionList catalogue={data} banner={<OfflineBanner query={catalogue} />} />}
      </QueryState>
    </ShoppingScreen>
  );
}

const styles = StyleSheet.create({
  offer: { paddingBottom: space.sm },
  laterOffer: { paddingTop: space.xl },
});
