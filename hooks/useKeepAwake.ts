import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Keeps the screen on while `isEnabled` and the route has focus; visited tabs stay mounted. */
export function useKeepAwake(isEnabled = true) {
  const { keepAwake } = useServices();
  const isActive = useIsFocused() && isEnabled;
  useEffect(() => (isActive ? keepAwake.acquireLock() : undefined), [isActive, keepAwake]);
}
