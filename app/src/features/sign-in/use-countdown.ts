import { useEffect, useState } from 'react';

/** Whole seconds left, and a function that starts it anew. It keeps time in the background too. */
export function useCountdown(initialSeconds = 0): [number, (seconds: number) => void] {
  const [endsAt, setEndsAt] = useState(() => Date.now() + initialSeconds * 1000);
  const [left, setLeft] = useState(initialSeconds);
  const running = left > 0;

  useEffect(() => {
    if (!running) return;
    const timer = setInterval(
      () => setLeft(Math.max(0, Math.ceil((endsAt - Date.now()) / 1000))),
      250,
    );
    return () => clearInterval(timer);
  }, [endsAt, running]);

  function start(seconds: number): void {
    setEndsAt(Date.now() + seconds * 1000);
    setLeft(seconds);
  }
  return [left, start];
}
