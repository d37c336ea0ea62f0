import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Settings } from '@/lib/settings/settings';

import { useServices } from './ServicesContext';

const SettingsContext = createContext<StoreApi<Settings> | null>(null);

/** Renders nothing until the stored settings have loaded, so that the first frame has the right theme. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const { settings: repository } = useServices();
  const [store, setStore] = useState<StoreApi<Settings> | null>(null);

  useEffect(() => {
    void repository.loadSettings().then((settings) => setStore(createStore(() => settings)));
  }, [repository]);

  return store && <SettingsContext value={store}>{children}</SettingsContext>;
}

function useSettingsStore(): StoreApi<Settings> {
  const store = useContext(SettingsContext);
  if (!store) throw new Error('Settings hooks require a SettingsProvider');
  return store;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSettingsStore(), (settings) => settings[key]);
}

/** The returned function applies `changes` at once, and rejects if they cannot be stored. */
export function useUpdateSettings() {
  const { settings: repository } = useServices();
  const store = useSettingsStore();
  return useCallback(
    (changes: Partial<Settings>) => {
      store.setState(changes);
      return repository.saveSettings(store.getState());
    },
    [repository, store],
  );
}
