import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useOnResume } from '@/hooks/useOnResume';

import { DEVICE_QUERY_KEY, useAvailabilityQueryOptions } from './useDeviceShortcutState';

/** Queries availability at launch and on resume: the user may have installed an app or changed a setting. */
export function useShortcutAvailabilitySync() {
  const queryClient = useQueryClient();
  // The observer keeps the query active without re-rendering the root of the app.
  useQuery({ ...useAvailabilityQueryOptions(), notifyOnChangeProps: [] });
  useOnResume(() => void queryClient.invalidateQueries({ queryKey: DEVICE_QUERY_KEY }));
}
