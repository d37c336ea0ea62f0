import { createContext, useContext, useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { connectLiveStore, createLiveStore, type LiveStore } from '@/lib/live/liveStore';

import { useServices } from './ServicesContext';
import { useSetting } from './SettingsContext';

/** Providing a store that is not connected to the sampler freezes the live values of a subtree. */
export const LiveContext = createContext<LiveStore | null>(null);

export function LiveProvider({ children }: { children: ReactNode }) {
  const { sampler, clock } = useServices();
  const [store] = useState(() => createLiveStore());
  const refreshMs = useSetting('refreshMs');
  const getRefreshMs = useEffectEvent(() => refreshMs);

  useEffect(
    () => connectLiveStore(store, { sampler, clock, getRefreshMs: () => getRefreshMs() }),
    [store, sampler, clock],
  );

  return <LiveContext value={store}>{children}</LiveContext>;
}

export function useLiveStore(): LiveStore {
  const store = useContext(LiveContext);
  if (!store) throw new Error('Live hooks require a LiveProvider');
  return store;
}
