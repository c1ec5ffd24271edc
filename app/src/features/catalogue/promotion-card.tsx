import type { Promotion } from '@lab/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles, radius, space } from '../../ui/theme';
import { useRoom } from '../../ui/use-room';
import { categoryIcon } from './icons';
import type { Catalogue } from './use-catalogue';

interface Props {
  promotion: Promotion;
  catalogue: Catalogue;
  /** Cuts long texts short, for the carousel. */
  brief?: boolean;
}

export function PromotionCard({ promotion, catalogue, brief }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const styles = useStyles();
  const format = useFormat();
  const { tight } = useRoom();
  const { testIds, discountPercent } = promotion;
  const title = format.pick(promotion.title, promotion.titleEn);
  const body = format.pick(promotion.body, promotion.bodyEn);
  const numberOfLines = brief ? 2 : undefined;
  return (
    <Row gap="md" style={styles.card}>
      <Column grow gap="xs">
        <Text strong numberOfLines={numberOfLines}>
          {title}
        </Text>
        {!!body && (
          <Text variant="secondary" numberOfLines={numberOfLines}>
            {body}
          </Text>
        )}
        <Row wrap style={styles.terms}>
          {!!discountPercent && !title.includes('%') && (
            <Badge tone="solid" label={`−${discountPercent}%`} />
          )}
          <Text variant="label" strong color="accent">
            {t('promotions.until', { date: format.date(promotion.endsAt) })}
          </Text>
        </Row>
      </Column>
      {!tight && (
        <View style={styles.disc}>
          <Icon
            icon={categoryIcon(catalogue.test(testIds[0] ?? '')?.category ?? '')}
            color="accent"
            size={32}
          />
        </View>
      )}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexGrow: 1,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.accentTint,
  },
  terms: { paddingTop: space.xs },
  disc: { padding: space.lg, borderRadius: space.xxl, backgroundColor: colors.surface },
}));
