import type { ReactNode } from 'react';
import { Dimensions, Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { hyphenated } from './hyphenated';
import { fonts, makeStyles, typography, type ColorName } from './theme';

const MAX_TEXT_SCALE = 2;
/** As in the phones' own apps, large text grows less than small text. */
const LARGEST_SIZE = 40;

/** How much small text has grown, for what must grow beside it. */
export const textScale = (): number => Math.min(Dimensions.get('window').fontScale, MAX_TEXT_SCALE);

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
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_TEXT_SCALE, LARGEST_SIZE / typography[variant].fontSize)}
      {...rest}
      {...hyphenated(rest.children)}
      style={[
        styles.base,
        // Inter's tabular figures come with a hyphen as wide as a digit, which tears words apart.
        typeof rest.children === 'string' && !rest.children.includes('-') && styles.tabular,
        styles[variant],
        strong && styles.strong,
        grow && styles.grow,
        align && styles[align],
        inks[color],
        style,
      ]}
    />
  );
}

const useInks = makeStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
  strong: { fontFamily: fonts.strong },
  grow: { flex: 1, minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
