import type { Snapshot } from '@/lib/system/snapshot';

import { useLiveState } from './useLiveState';

/** Selects from the newest snapshot, under the rules of `useLiveState`. Undefined before the first sample. */
export function useLiveValue<Value>(selector: (snapshot: Snapshot) => Value): Value | undefined {
  return useLiveState(({ snapshot }) => (snapshot ? selector(snapshot) : undefined));
}
