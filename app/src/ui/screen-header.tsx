import { useRouter, type Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';
import { size, space } from './theme';
import { useRoom } from './use-room';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Gives the small header with a back button, which leads here when there is no history. */
  back?: Href;
  /** At the right end. */
  action?: ReactNode;
  /** Sets a small header's title beside the back button, to leave room for a wide action. */
  alignStart?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  back,
  action,
  alignStart,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { cramped } = useRoom();
  const align = back && !alignStart ? 'center' : undefined;
  const titles = (
    <>
      <Text
        role="heading"
        variant={back ? 'body' : 'title'}
        strong
        align={align}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text
          variant="label"
          color="muted"
          align={align}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {subtitle}
        </Text>
      )}
    </>
  );
  if (!back) {
    return (
      <Row wrap={cramped} justify="space-between" style={styles.large}>
        <View style={styles.title}>{titles}</View>
        {action}
      </Row>
    );
  }
  return (
    <Row gap="xs" style={styles.small}>
      <IconButton
        icon={ChevronLeft}
        label={t('back')}
        onPress={() => (router.canGoBack() ? router.back() : router.replace(back))}
      />
      <Column grow style={styles.lines}>
        {titles}
      </Column>
      <View style={[styles.action, !alignStart && styles.edge]}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  large: { minHeight: size.touch + space.lg, paddingVertical: space.sm },
  title: { maxWidth: '100%' },
  small: { marginLeft: -space.md, paddingVertical: space.xs },
  lines: { paddingVertical: space.xs - 1 },
  action: { minWidth: size.touch, maxWidth: '45%', alignItems: 'flex-end' },
  edge: { marginRight: -space.md },
});
