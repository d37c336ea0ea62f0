import { useRef, useState } from 'react';

/**
 * Wraps `action` so that a call is ignored while an earlier one is pending. Disabling a button is not
 * enough: the second tap of a double tap can arrive before the re-render. `action` handles its own errors.
 */
export function useSingleFlight<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...args: Args) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending] as const;
}
