import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const LEAST_HEIGHT = 700;

function watchKeyboard(listener: () => void): () => void {
  const events = ['keyboardDidShow', 'keyboardDidHide'] as const;
  const subscriptions = events.map((event) => Keyboard.addListener(event, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** With a small phone, large text or the keyboard, a pinned bill would crowd out the form. */
export function useRoomForBill(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const typing = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  return !typing && height / fontScale >= LEAST_HEIGHT;
}
