import { isWarmingUp } from '@/lib/live/liveSamples';

import { useLiveState } from './useLiveState';

export function useIsWarmingUp(): boolean {
  return useLiveState(({ samples }) => isWarmingUp(samples));
}
