import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { TestKind } from '@/lib/hardwareTests/testResult';
import { getAvailableTests } from '@/lib/hardwareTests/testSummary';

/** The tests whose hardware is present; undefined while loading. */
export function useAvailableTests(): TestKind[] | undefined {
  const { systemSource } = useServices();
  return useQuery({
    queryKey: ['availableTests'],
    queryFn: async () => getAvailableTests(await systemSource.readHardwarePresence()),
  }).data;
}
