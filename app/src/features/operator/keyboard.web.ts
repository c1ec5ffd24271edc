import { splitScan } from '@lab/core/rules/order-number';
import { useIsFocused } from 'expo-router';
import { useEffectEvent, useLayoutEffect } from 'react';
import type { TextInput, View } from 'react-native';
import type { Focus, Shortcuts, UseShortcuts } from './shortcuts';

function shortcutOf({ key, code, ctrlKey, metaKey, shiftKey, altKey }: KeyboardEvent): string {
  if (altKey) return `Alt+${key}`;
  if (ctrlKey || metaKey) return `Ctrl+${key}`;
  // In a Russian layout the slash key types a full stop.
  if (key === '/' || code === 'Slash') return 'Slash';
  if (/^\d$/.test(key)) return 'Digit';
  return shiftKey ? `Shift+${key}` : key;
}

function focusOf(element: Element | null): Focus {
  if (element?.matches('[role=searchbox]')) return 'search';
  if (element?.matches('input, textarea')) return 'field';
  return element?.matches('button, a, [tabindex="0"]') ? 'control' : 'nothing';
}

/** An open sheet takes the keys away from whatever lies under it. */
export const useShortcuts: UseShortcuts = (shortcuts, where = 'screen') => {
  const inFront = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const handle = shortcuts[shortcutOf(event) as keyof Shortcuts];
    if (!handle || !inFront || event.isComposing || event.defaultPrevented) return;
    if (document.querySelectorAll('[aria-modal]').length !== (where === 'sheet' ? 1 : 0)) return;
    // A key that is held down must not run through the review and publish.
    const held = event.repeat && event.key === 'Enter';
    if (held || handle(focusOf(document.activeElement)) !== false) {
      event.preventDefault();
      event.stopPropagation();
    }
  });
  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event);
    // Captured, because react-native-web's text fields stop keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
};

/** Hears a code scanned outside any field, whose Enter would otherwise act on the open order. */
export function useScanner(onScan: (orderNumber: string) => void): void {
  const scanned = useEffectEvent(onScan);
  useLayoutEffect(() => {
    let typed = '';
    function listener(event: KeyboardEvent): void {
      const scan = event.key === 'Enter' && splitScan(typed);
      const isOutside = !document.activeElement?.matches('input, textarea');
      typed = isOutside && /^[\d-]$/.test(event.key) ? typed + event.key : '';
      if (!scan) return;
      event.preventDefault();
      event.stopPropagation();
      if (!document.querySelector('[aria-modal]')) scanned(scan.number);
    }
    // The window hears a key before any shortcut does.
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
}

/** Selects at once: `selectTextOnFocus` waits for a timer, and so can swallow a typed digit. */
export function enterField(field: TextInput | null | undefined): void {
  if (!(field instanceof HTMLInputElement)) return;
  field.focus({ preventScroll: true });
  field.select();
  // Leaves room for a warning under the field, and shows the rows to come.
  field.scrollIntoView({ block: 'center' });
}

export function dropFocus(): void {
  if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
}

export const focusButton = (button: View | null): void => button?.focus();
