import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** False in the background, and while another route, such as a widget's link, covers the test. */
export function useIsTestVisible(): boolean {
  const { appLifecycle } = useServices();
  const isForeground = useSyncExternalStore(appLifecycle.addListener, appLifecycle.isForeground);
  return useIsFocused() && isForeground;
}

/** Calls `callback` each time the test stops being visible, and on unmount. */
export function useOnTestHidden(callback: () => void) {
  const isVisible = useIsTestVisible();
  const handleHidden = useEffectEvent(callback);
  useEffect(() => (isVisible ? () => handleHidden() : undefined), [isVisible]);
}
