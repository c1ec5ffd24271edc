import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { useCallback, useEffect, useState } from 'react';
import { AppState, Keyboard, Platform } from 'react-native';
import { useSnapshot } from 'valtio';
import { appLock, askToUnlock, isPrompting } from './phone-unlock';

const FULL_BLUR = 1;

/** The system takes the app switcher's picture before React could draw a cover. */
function hideFromSwitcher(): () => void {
  const ios = Platform.OS === 'ios';
  void (ios ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync());
  return () => void (ios ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync());
}

/** With the app lock on, the app is locked at launch and whenever it has been left. */
export function useLock(): { locked: boolean; covered: boolean; unlock: () => void } {
  const { enabled } = useSnapshot(appLock);
  const [locked, setLocked] = useState(enabled);
  // iOS blurs only what lies under an open sheet, but lets the app draw while in its switcher.
  const [inSwitcher, setInSwitcher] = useState(false);
  const unlock = useCallback(() => {
    void askToUnlock().then((unlocked) => unlocked && setLocked(false));
  }, []);

  useEffect(() => {
    if (appLock.enabled) unlock();
  }, [unlock]);

  useEffect(() => {
    if (!enabled) return;
    const showInSwitcher = hideFromSwitcher();
    let left = false;
    const changes = AppState.addEventListener('change', (state) => {
      setInSwitcher(state === 'inactive' && !isPrompting());
      if (state === 'background' && !isPrompting()) {
        left = true;
        Keyboard.dismiss();
        setLocked(true);
      } else if (state === 'active' && left) {
        left = false;
        unlock();
      }
    });
    return () => {
      changes.remove();
      showInSwitcher();
    };
  }, [enabled, unlock]);

  return { locked, covered: locked || (enabled && inSwitcher), unlock };
}
