import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Has a browser ask before the page is reloaded or closed, if that would lose something typed. */
export function useReloadQuestion(wouldLoseTyping: () => boolean): void {
  const onUnload = useEffectEvent((event: Event) => {
    if (wouldLoseTyping()) event.preventDefault();
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: Event): void => onUnload(event);
    window.addEventListener('beforeunload', listener);
    return () => window.removeEventListener('beforeunload', listener);
  }, []);
}
