import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { BUILT_IN_SHORTCUTS } from '@/lib/shortcuts/catalogue';
import { createEntries, NO_STORED_SHORTCUTS } from '@/lib/shortcuts/entries';
import type { ShortcutRepository } from '@/services/shortcuts/shortcutRepository';

import { DEVICE_QUERY_KEY } from './useDeviceShortcutState';

const STORED_QUERY_KEY = ['shortcuts', 'stored'];

export type ShortcutWrite = (repository: ShortcutRepository) => Promise<void>;

export function useStoredShortcuts() {
  const { shortcuts } = useServices();
  return useQuery({ queryKey: STORED_QUERY_KEY, queryFn: () => shortcuts.getStoredShortcuts() });
}

/** `entries` holds the built-in shortcuts even while `storedQuery` is pending or has failed. */
export function useShortcutEntries() {
  const storedQuery = useStoredShortcuts();
  const storedShortcuts = storedQuery.data ?? NO_STORED_SHORTCUTS;
  const entries = useMemo(() => createEntries(BUILT_IN_SHORTCUTS, storedShortcuts), [storedShortcuts]);
  return { entries, storedQuery };
}

/** Returns a function that runs a write and resolves once the list reflects it. */
export function useWriteShortcuts() {
  const { shortcuts } = useServices();
  const queryClient = useQueryClient();
  return async function writeShortcuts(write: ShortcutWrite) {
    await write(shortcuts);
    // Invalidation alone would keep a first load that is still in flight and has missed the write.
    await queryClient.cancelQueries({ queryKey: STORED_QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: STORED_QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: DEVICE_QUERY_KEY });
  };
}
