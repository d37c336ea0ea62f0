import { queryOptions, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { BUILT_IN_SHORTCUTS } from '@/lib/shortcuts/catalogue';
import { createEntries, NO_STORED_SHORTCUTS } from '@/lib/shortcuts/entries';

/** The prefix of the queries that the package manager answers. */
export const DEVICE_QUERY_KEY = ['shortcuts', 'device'];

export function useAvailabilityQueryOptions() {
  const { intents, shortcuts } = useServices();
  return queryOptions({
    queryKey: [...DEVICE_QUERY_KEY, 'availability'],
    async queryFn() {
      // Built-in shortcuts must work when the database cannot be opened.
      const storedShortcuts = await shortcuts.getStoredShortcuts().catch(() => NO_STORED_SHORTCUTS);
      return intents.queryAvailability(createEntries(BUILT_IN_SHORTCUTS, storedShortcuts));
    },
  });
}

/** Availability by shortcut id; undefined until a query has succeeded. */
export function useShortcutAvailabilities() {
  return useQuery(useAvailabilityQueryOptions()).data;
}

export function useLaunchableApps() {
  const { intents } = useServices();
  return useQuery({ queryKey: [...DEVICE_QUERY_KEY, 'apps'], queryFn: () => intents.getLaunchableApps() });
}

/** A data URI; empty or undefined when the app has no icon to show. */
export function useAppIcon(packageName: string) {
  const { intents } = useServices();
  return useQuery({ queryKey: ['appIcon', packageName], queryFn: () => intents.getAppIcon(packageName) })
    .data;
}
