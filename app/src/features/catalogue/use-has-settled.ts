import { startTransition, useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** Whether a value has stayed the same for a moment, as a query does when the typing stops. */
export function useHasSettled<Value>(value: Value): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(value)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled === value;
}
