import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/contexts/SettingsContext';
import { findingSchema, listFindings, type Finding } from '@/lib/health/finding';
import { evaluateStoredChecks } from '@/lib/health/storedChecks';
import type { Snapshot } from '@/lib/system/snapshot';

import { createHealthQueries } from './healthQueries';

/** Returns a function that gives the findings for a report's snapshot. */
export function useLoadFindings() {
  const services = useServices();
  const queryClient = useQueryClient();
  const tempUnit = useSetting('tempUnit');

  return async function loadFindings(snapshot: Snapshot): Promise<Finding[]> {
    const queries = createHealthQueries(services);
    // An unreadable database leaves its checks "not checked", as on the Health screen.
    const runs = await queryClient.fetchQuery(queries.runs).catch(() => undefined);
    const testResults = await queryClient.fetchQuery(queries.testResults).catch(() => undefined);
    const checks = [
      ...services.healthTracker.evaluateLiveChecks(snapshot, tempUnit),
      ...evaluateStoredChecks(runs, testResults, tempUnit),
    ];
    return listFindings(checks).map((finding) => findingSchema.parse(finding));
  };
}
