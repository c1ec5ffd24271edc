import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's back button takes a step inside the screen instead of leaving it. */
export function useAndroidBack(active: boolean, stepBack: () => void): void {
  const listens = useIsFocused() && active && Platform.OS === 'android';
  const onBack = useEffectEvent(stepBack);
  useEffect(() => {
    if (!listens) return;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => presses.remove();
  }, [listens]);
}
