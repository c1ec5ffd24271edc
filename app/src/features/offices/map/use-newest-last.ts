import { useState, type ReactElement } from 'react';

/**
 * A map's children in the order of their arrival. Android lets a child that is put anywhere but at
 * the end overwrite its neighbour, which then stays drawn for good. A `zIndex` would reorder them.
 * https://github.com/react-native-maps/react-native-maps/issues/5977
 */
export function useNewestLast(children: ReactElement[]): ReactElement[] {
  const [known, setKnown] = useState<ReactElement['key'][]>([]);
  const byKey = new Map(children.map((child) => [child.key, child]));
  const keys = [...new Set([...known.filter((key) => byKey.has(key)), ...byKey.keys()])];
  if (keys.join() !== known.join()) setKnown(keys);
  return keys.map((key) => byKey.get(key)!);
}
