import { DEFAULT_SETTINGS, parseSettings, type Settings } from '@/lib/settings/settings';
import type { KeyValueStore } from '@/services/platform/platform';

const SETTINGS_KEY = 'settings';

export function createSettingsRepository(store: KeyValueStore) {
  return {
    /** Never rejects: unreadable settings give the defaults. */
    loadSettings: (): Promise<Settings> =>
      store.getItem(SETTINGS_KEY).then(parseSettings, () => DEFAULT_SETTINGS),
    saveSettings: (settings: Settings) => store.setItem(SETTINGS_KEY, JSON.stringify(settings)),
  };
}
