import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';

import type { Platform } from './platform';

const DATABASE_NAME = 'coregauge.db';

/** The parts of `Platform` that need no local native module, so the dev entry uses them too. */
export const expoPlatform = {
  appLifecycle: {
    isForeground: () => AppState.currentState === 'active',
    addListener(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  },
  keyValueStore: AsyncStorage,
  sqlDriver: {
    openConnection: () => openDatabaseAsync(DATABASE_NAME),
    deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
  },
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error(`Clipboard rejected text of length ${text.length}`);
  },
  createId: () => randomUUID(),
  restartApp: () => void reloadAppAsync(),
} satisfies Partial<Platform>;
