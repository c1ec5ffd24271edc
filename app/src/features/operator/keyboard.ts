import { Keyboard, type TextInput, type View } from 'react-native';
import type { UseShortcuts } from './shortcuts';

/** React Native reports no keys outside a text field, so a phone has no shortcuts. */
export const useShortcuts: UseShortcuts = () => undefined;

export const useScanner: (onScan: (orderNumber: string) => void) => void = () => undefined;

export const enterField = (field: TextInput | null | undefined): void => field?.focus();

export const dropFocus = (): void => Keyboard.dismiss();

export const focusButton: (button: View | null) => void = () => Keyboard.dismiss();
