import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Calls `callback` each time the app returns to the foreground. */
export function useOnResume(callback: () => void) {
  const { appLifecycle } = useServices();
  const handleTransition = useEffectEvent((isForeground: boolean) => {
    if (isForeground) callback();
  });
  useEffect(() => appLifecycle.addListener((isForeground) => handleTransition(isForeground)), [appLifecycle]);
}
