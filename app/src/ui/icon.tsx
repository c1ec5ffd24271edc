import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'muted',
  size = 20,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={size < 18 ? 2.25 : 1.75} />
    </View>
  );
});
