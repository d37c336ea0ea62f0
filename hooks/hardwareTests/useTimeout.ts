import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` after `delayMs`. A change of `delayMs` restarts the timer, and null cancels it. */
export function useTimeout(callback: () => void, delayMs: number | null) {
  const handleTimeout = useEffectEvent(callback);
  useEffect(() => {
    if (delayMs === null) return;
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
