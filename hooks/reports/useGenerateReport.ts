import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useLoadFindings } from '@/hooks/health/useLoadFindings';
import { buildReport } from '@/lib/reports/buildReport';
import type { ReportDraft } from '@/lib/reports/report';

import { REPORT_LIST_KEY } from './useReports';

/** The mutation takes a fresh snapshot, saves the report and resolves to its id. */
export function useGenerateReport() {
  const { createId, reports, runs, systemSource, testResults } = useServices();
  const loadFindings = useLoadFindings();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn({ runIds, ...draft }: ReportDraft) {
      const snapshot = await systemSource.readSnapshot();
      const report = buildReport({
        ...draft,
        id: createId(),
        snapshot,
        runs: await runs.getRuns(runIds),
        tests: await testResults.getLatestResults(),
        findings: await loadFindings(snapshot),
      });
      await reports.saveReport(report);
      return report.id;
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: REPORT_LIST_KEY }),
  });
}
