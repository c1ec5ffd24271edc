import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

let lastPressed: unknown;

/** The second click of a double click, on a control that the first one put under the pointer. */
function isStrayClick(event: GestureResponderEvent): boolean {
  const isRepeat = 'detail' in event && Number(event.detail) > 1;
  if (!isRepeat) lastPressed = event.currentTarget;
  return event.currentTarget !== lastPressed;
}

/** The base of everything that can be tapped: a button that shows that it is pressed. */
export function Touchable({ style, onPress, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={(event) => {
        if (Platform.OS !== 'web' || !isStrayClick(event)) onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
