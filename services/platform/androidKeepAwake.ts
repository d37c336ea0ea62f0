import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from './platform';

export function createAndroidKeepAwake(): KeepAwake {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount += 1;
      const tag = `coregauge-${lockCount}`;
      // Both calls reject when there is no Activity, and then there is no window to keep on.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void deactivateKeepAwake(tag).catch(() => undefined);
    },
  };
}
