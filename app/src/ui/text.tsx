import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fonts, typography, useColors, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  strong?: boolean;
  align?: 'center' | 'right';
  /** Takes the free width of a row, and wraps inside it. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  strong,
  align,
  grow,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        strong && styles.strong,
        grow && styles.grow,
        align && styles[align],
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  strong: { fontFamily: fonts.strong },
  grow: { flex: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
