import { useIsFocused } from 'expo-router';
import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

// iOS gets one native modal at a time. It drops a modal that opens while another is closing, and
// if two close together the lower one stays on screen for good, over a frozen app.

interface Props {
  label: string;
  /** Android's back button, or a keyboard's Escape. */
  onBack: () => void;
  children: ReactNode;
}

/** Inside a modal, tells it that another lies above it. */
const InsideModal = createContext<((covered: boolean) => void) | null>(null);

function NativeModal({ label, onBack, fades, children }: Props & { fades?: boolean }): ReactNode {
  const coverOuter = use(InsideModal);
  const [covered, setCovered] = useState(false);
  useLayoutEffect(() => {
    coverOuter?.(true);
    return () => coverOuter?.(false);
  }, [coverOuter]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={fades ? 'fade' : 'none'}
      aria-label={label}
      // react-native-web leaves a covered modal in a screen reader's way, with no role.
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onBack}
    >
      <InsideModal value={setCovered}>{children}</InsideModal>
    </Modal>
  );
}

function OverWindow({ children }: Props): ReactNode {
  // Unlike a modal, it would leave the keyboard of the field below open on top of it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

/** True beneath a `CoverLayer`, above which a modal that opened later would lie. */
export const UnderCover = createContext(false);

/** A push, a link or a browser's Back may bring another screen, for whose sheet this one would pass. */
function useOwnScreenShown(): boolean {
  const focused = useIsFocused();
  const covered = use(UnderCover);
  const [shown, setShown] = useState(focused);
  if (shown ? !focused : focused && !covered) setShown(focused);
  return shown;
}

/** Above its own screen, or above the sheet that it is inside. */
export function SheetLayer(props: Props): ReactNode {
  const isSecond = use(InsideModal) && Platform.OS === 'ios';
  if (!useOwnScreenShown()) return null;
  return isSecond ? <OverWindow {...props} /> : <NativeModal fades {...props} />;
}

/** Above its siblings, in a parent that fills the window. */
export function DialogLayer(props: Props): ReactNode {
  if (Platform.OS !== 'ios') return <NativeModal {...props} />;
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={props.onBack}
      style={StyleSheet.absoluteFill}
    >
      {props.children}
    </View>
  );
}

/** Above whatever is open, wherever that is. */
export function CoverLayer(props: Props): ReactNode {
  return Platform.OS === 'ios' ? <OverWindow {...props} /> : <NativeModal {...props} />;
}
