import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, labelIconSize } from '../../ui/icon';
import { Text, textScale } from '../../ui/text';
import { space, typography, type ColorName } from '../../ui/theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  children: ReactNode;
}

/** Small text, with an icon beside its first line. */
export function Note({ icon, color = 'muted', children }: Props): ReactNode {
  return (
    <View style={styles.note}>
      <View style={[styles.icon, { height: typography.label.lineHeight * textScale() }]}>
        <Icon icon={icon} color={color} size={labelIconSize()} />
      </View>
      <Text variant="label" color={color}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', flexShrink: 1, gap: space.xs },
  icon: { justifyContent: 'center' },
});
