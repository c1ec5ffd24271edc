import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from './theme';

interface Flow {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  grow?: boolean;
}

const flows: Record<string, ViewStyle> = {};

/** Each kind is built once: a new object on every render would have to be converted every time. */
function flowOf(flexDirection: 'row' | 'column', flow: Flow): ViewStyle {
  const { gap, align, justify, wrap, grow } = flow;
  return (flows[[flexDirection, gap, align, justify, wrap, grow].join()] ??= StyleSheet.create({
    flow: {
      flexDirection,
      ...(gap && { rowGap: space[gap], columnGap: space[gap] }),
      ...(align && { alignItems: align }),
      ...(justify && { justifyContent: justify }),
      ...(wrap && { flexWrap: 'wrap' }),
      ...(grow && { flex: 1 }),
    },
  }).flow);
}

function box(direction: 'row' | 'column', props: Flow & ViewProps): ReactNode {
  const { gap, align, justify, wrap, grow, style, ...rest } = props;
  return <View {...rest} style={[flowOf(direction, { gap, align, justify, wrap, grow }), style]} />;
}

export function Column(props: Flow & ViewProps): ReactNode {
  return box('column', props);
}

export function Row({ gap = 'sm', align = 'center', ...rest }: Flow & ViewProps): ReactNode {
  return box('row', { ...rest, gap, align });
}
