import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { RUN_KINDS, type RunSummary } from '@/lib/benchmark/run';

/** This phone's latest run of each kind; the run with `requestedRunId` replaces the one of its kind. */
export function usePreselectedRuns(requestedRunId: string | undefined) {
  const { runs } = useServices();
  return useQuery({
    queryKey: ['runs', 'reportPreselection', requestedRunId],
    // The form reads its defaults once, so it must not start from an earlier visit's stale result.
    gcTime: 0,
    async queryFn(): Promise<RunSummary[]> {
      const requestedRun = requestedRunId ? await runs.getRun(requestedRunId) : null;
      const runsByKind = await Promise.all(
        RUN_KINDS.map((kind) => (requestedRun?.kind === kind ? requestedRun : runs.getLatestOwnRun(kind))),
      );
      return runsByKind.filter((run) => run !== null);
    },
  });
}
