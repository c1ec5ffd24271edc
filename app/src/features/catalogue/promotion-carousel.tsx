import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/layout';
import { SectionHeader } from '../../ui/section-header';
import { makeStyles, size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PromotionCard } from './promotion-card';
import type { Catalogue } from './use-catalogue';

const MAX_CARDS = 8;
const MAX_CARD_WIDTH = 400;

const open = (id?: string): void =>
  router.push({ pathname: '/catalogue/promotions', params: { id } });

export const PromotionCarousel = memo(function PromotionCarousel({
  catalogue,
}: {
  catalogue: Catalogue;
}): ReactNode {
  const { t } = useTranslation('catalogue');
  const styles = useStyles();
  const window = useWindowDimensions();
  const [page, setPage] = useState(0);
  const promotions = catalogue.promotions.slice(0, MAX_CARDS);
  if (promotions.length === 0) return null;

  const hasMore = promotions.length > 1;
  // The edge of the next card shows that there is one.
  const width = Math.min(window.width - (hasMore ? space.xxxl : space.xxl), MAX_CARD_WIDTH);
  const header = (
    <SectionHeader
      title={t('promotions.title')}
      action={{ label: t('promotions.all'), onPress: () => open() }}
    />
  );
  // A mouse can't swipe, and a strip would be cut off short of the window's edge.
  const sideBySide = window.width > size.column;
  const cards = promotions.map((promotion) => (
    <Touchable
      key={promotion.id}
      onPress={() => open(promotion.id)}
      style={sideBySide ? styles.half : { width }}
    >
      <PromotionCard brief promotion={promotion} catalogue={catalogue} />
    </Touchable>
  ));
  if (sideBySide) {
    return (
      <>
        {header}
        <Row align="stretch">{cards.slice(0, 2)}</Row>
      </>
    );
  }
  return (
    <>
      {header}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + space.sm}
        decelerationRate="fast"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          const travel = Math.max(1, contentSize.width - layoutMeasurement.width);
          setPage(Math.round((contentOffset.x / travel) * (promotions.length - 1)));
        }}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {cards}
      </ScrollView>
      {hasMore && (
        <Row aria-hidden gap="xs" justify="center" style={styles.dots}>
          {promotions.map(({ id }, at) => (
            <View key={id} style={[styles.dot, at === page && styles.currentDot]} />
          ))}
        </Row>
      )}
    </>
  );
});

const useStyles = makeStyles((colors) => ({
  half: { flex: 1 },
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  cards: { gap: space.sm, paddingHorizontal: space.lg },
  dots: { marginBottom: -space.md },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.border },
  currentDot: { width: 16, backgroundColor: colors.accent },
}));
