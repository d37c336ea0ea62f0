import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import { useOnTestHidden } from './useIsTestVisible';
import { useTimeout } from './useTimeout';

/** Two short pulses and a long one. The leading pause separates them from the tap on the button. */
const PATTERN_MS = [300, 200, 250, 200, 250, 900];
const PATTERN_DURATION_MS = PATTERN_MS.reduce((sum, durationMs) => sum + durationMs);

/** Plays the pattern at once, and cancels it when the test is hidden or closed. */
export function useVibration() {
  const { hardware } = useServices();
  const [isPlaying, setIsPlaying] = useState(true);

  useEffect(() => {
    if (isPlaying) hardware.startVibration(PATTERN_MS);
  }, [hardware, isPlaying]);
  useTimeout(() => setIsPlaying(false), isPlaying ? PATTERN_DURATION_MS : null);

  useOnTestHidden(() => {
    hardware.cancelVibration();
    setIsPlaying(false);
  });

  return { isPlaying, repeatPattern: () => setIsPlaying(true) };
}
