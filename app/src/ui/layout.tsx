import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  grow?: boolean;
}

export function Column({ gap, align, justify, wrap, grow, style, ...rest }: Props): ReactNode {
  const flow = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[flow, wrap && styles.wrap, grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...rest }: Props): ReactNode {
  return <Column {...rest} gap={gap} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
