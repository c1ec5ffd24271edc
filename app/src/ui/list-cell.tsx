import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** A browser reports sizes late, and FlashList throws on the size of a row that has since gone. */
export function ListCell({ onLayout, ...cell }: ViewProps): ReactNode {
  const present = useRef(false);
  useLayoutEffect(() => {
    present.current = true;
    return () => void (present.current = false);
  }, []);
  return <View {...cell} onLayout={(event) => present.current && onLayout?.(event)} />;
}
