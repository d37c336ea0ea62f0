import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useLiveStore } from '@/contexts/LiveContext';
import type { LiveState } from '@/lib/live/liveStore';

const skipSubscription = () => () => undefined;

/**
 * Renders again when the result of `selector` changes, compared shallowly. It subscribes only while the
 * route has focus, because visited tabs stay mounted. `selector` must not create nested objects.
 */
export function useLiveState<Value>(selector: (state: LiveState) => Value): Value {
  const store = useLiveStore();
  const selectStableValue = useShallow(selector);
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selectStableValue(store.getState()));
}
