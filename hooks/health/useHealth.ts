import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/contexts/SettingsContext';
import { useLiveValue } from '@/hooks/live/useLiveValue';
import { summariseHealth } from '@/lib/health/healthSummary';
import { evaluateStoredChecks } from '@/lib/health/storedChecks';

import { createHealthQueries } from './healthQueries';

/** Undefined while loading. */
function useStoredChecks() {
  const queries = createHealthQueries(useServices());
  const tempUnit = useSetting('tempUnit');
  const runs = useQuery(queries.runs);
  const testResults = useQuery(queries.testResults);
  if (runs.isPending || testResults.isPending) return undefined;
  return evaluateStoredChecks(runs.data, testResults.data, tempUnit);
}

/** Renders again only when the summary changes. Undefined while loading. */
export function useHealthSummary() {
  const { healthTracker } = useServices();
  const tempUnit = useSetting('tempUnit');
  const storedChecks = useStoredChecks();
  return useLiveValue(
    (snapshot) =>
      storedChecks && summariseHealth(healthTracker.evaluateLiveChecks(snapshot, tempUnit), storedChecks),
  );
}

/** Every check and their summary, updated on each sample. Undefined while loading. */
export function useHealthChecks() {
  const { healthTracker } = useServices();
  const tempUnit = useSetting('tempUnit');
  const storedChecks = useStoredChecks();
  const snapshot = useLiveValue((latest) => latest);
  if (!snapshot || !storedChecks) return undefined;
  const liveChecks = healthTracker.evaluateLiveChecks(snapshot, tempUnit);
  return { checks: [...liveChecks, ...storedChecks], summary: summariseHealth(liveChecks, storedChecks) };
}
