import { queryOptions } from '@tanstack/react-query';

import { isHeatReason } from '@/lib/benchmark/run';
import { COMPARED_RUN_COUNT } from '@/lib/health/runRules';
import type { RunEvidence } from '@/lib/health/storedChecks';
import type { Services } from '@/services/createServices';

async function loadRunEvidence(runs: Services['runs']): Promise<RunEvidence> {
  const completedStressRun = await runs.getLatestOwnRun('stress');
  const fromMs = completedStressRun ? Date.parse(completedStressRun.startedAt) : 0;
  const laterRuns = await runs.getOwnRunsInRange(fromMs, Number.MAX_SAFE_INTEGER);
  return {
    cpuRuns: await runs.getRecentOwnRuns('cpu', COMPARED_RUN_COUNT),
    storageRuns: await runs.getRecentOwnRuns('storage', COMPARED_RUN_COUNT),
    stressRun:
      laterRuns.find(({ kind, reason }) => kind === 'stress' && isHeatReason(reason)) ?? completedStressRun,
  };
}

export function createHealthQueries({ runs, testResults }: Services) {
  return {
    runs: queryOptions({ queryKey: ['runs', 'health'], queryFn: () => loadRunEvidence(runs) }),
    testResults: queryOptions({
      queryKey: ['testResults', 'health'],
      queryFn: () => testResults.getLatestResults(),
    }),
  };
}
