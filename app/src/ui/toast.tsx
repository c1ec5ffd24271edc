import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { proxy, useSnapshot } from 'valtio';
import { Text } from './text';
import { makeStyles, radius, size, space } from './theme';
import { useRoom } from './use-room';

const SHOWN_MS = 4000;
const BELOW_HEADER = size.touch + space.sm;

const shown = proxy({ message: '' });
let hiding: ReturnType<typeof setTimeout> | undefined;

/** A short message that goes away by itself. */
export function toast(message: string): void {
  shown.message = message;
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(hiding);
  hiding = setTimeout(() => (shown.message = ''), SHOWN_MS);
}

/** Near the top, where no keyboard, tab bar or pinned button is. */
export function ToastView(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { message } = useSnapshot(shown);
  const { wide } = useRoom();
  if (!message) return null;
  return (
    <View style={[styles.place, { top: top + (wide ? space.sm : BELOW_HEADER) }]}>
      <View role="alert" style={[styles.toast, wide && styles.inCorner]}>
        <Text variant="secondary" strong color="canvas" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    // In a wide window the middle holds the name of the desk's patient.
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: size.dialog,
    minHeight: size.touch,
    justifyContent: 'center',
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  inCorner: { width: 'auto', paddingHorizontal: space.xl },
}));
