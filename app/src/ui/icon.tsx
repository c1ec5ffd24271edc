import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { textScale } from './text';
import { useColors, type ColorName } from './theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Beside a label. It grows less than large text does, to leave the words their room. */
export const labelIconSize = (): number => Math.round(14 * Math.sqrt(textScale()));

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'muted',
  size = 20,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={size < 18 ? 2.25 : 1.75}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0, pointerEvents: 'none' } });
