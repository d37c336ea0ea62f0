import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useKeepAwake } from '@/hooks/useKeepAwake';

import { useIsTestVisible } from './useIsTestVisible';

/** While the test is visible: hides the system bars, keeps the screen on and applies `brightness`, if given. */
export function useFullScreen(brightness?: number) {
  const { hardware } = useServices();
  const isVisible = useIsTestVisible();
  useKeepAwake(isVisible);

  useEffect(() => {
    if (!isVisible) return;
    hardware.setSystemBarsHidden(true);
    return () => {
      hardware.setSystemBarsHidden(false);
      hardware.restoreWindowBrightness();
    };
  }, [hardware, isVisible]);

  // A separate effect: restoring between two levels of a sweep would make the screen flicker.
  useEffect(() => {
    if (isVisible && brightness !== undefined) hardware.setWindowBrightness(brightness);
  }, [hardware, isVisible, brightness]);
}
