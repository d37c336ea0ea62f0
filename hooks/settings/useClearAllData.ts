import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useUpdateSettings } from '@/contexts/SettingsContext';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

export function useClearAllData() {
  const { database, files, keyValueStore, runController, sampleRecorder } = useServices();
  const queryClient = useQueryClient();
  const updateSettings = useUpdateSettings();

  return async function clearAllData() {
    try {
      // The writers stop first: otherwise they would store old data in the new database.
      await runController.discardActiveRun();
      sampleRecorder.discardPendingSamples();
      await database.deleteAllData();
      await files.deleteCachedFiles();
      await keyValueStore.clear();
      await updateSettings(DEFAULT_SETTINGS);
    } finally {
      await queryClient.resetQueries();
    }
  };
}
