import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** A check's button appears where the last one was, so a double tap would skip the check. */
export function useJustShown(): boolean {
  const [justShown, setJustShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustShown(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return justShown;
}
