import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../i18n/use-error-text';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, size, space, tones, useColors, type Tone } from './theme';
import { Touchable } from './touchable';
import { useRoom } from './use-room';

interface Props {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({
  title,
  message,
  tone = 'notice',
  icon = CircleAlert,
  action,
}: Props): ReactNode {
  const { ink, ground } = tones[tone];
  const colors = useColors();
  const { cramped } = useRoom();
  return (
    <Row
      gap="md"
      align={action ? 'flex-start' : 'center'}
      style={[styles.banner, { backgroundColor: colors[ground] }]}
    >
      {!cramped && <Icon icon={icon} color={ink} />}
      <Column grow>
        {!!title && (
          <Text variant="secondary" strong color={ink}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="secondary" color={ink}>
            {message}
          </Text>
        )}
        {action && (
          <Touchable onPress={() => void action.onPress()} style={styles.action}>
            <Text variant="secondary" strong color={ink}>
              {action.label}
            </Text>
            <Icon icon={ChevronRight} color={ink} size={16} />
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

/** Why a save failed. Draws nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const errorText = useErrorText();
  if (!error) return null;
  return (
    <View role="alert" aria-live="polite">
      <Banner tone="high" message={errorText(error)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.card },
  action: {
    minHeight: size.touch,
    marginBottom: -space.md,
    paddingVertical: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
