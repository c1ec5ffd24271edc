import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { size, space } from './theme';

/** The side margins that content still needs: none once something around it has applied them. */
export const GutterContext = createContext<keyof typeof styles>('column');

export const useGutter = (): ViewStyle => styles[use(GutterContext)];

/** The screen's side margins and, in a wide window, its centred column. */
export function Gutter({ style, children, ...rest }: ViewProps): ReactNode {
  return (
    <View {...rest} style={[useGutter(), style]}>
      <GutterContext value="applied">{children}</GutterContext>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  wide: { paddingHorizontal: space.lg },
  applied: {},
});
