import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';

export const REPORT_LIST_KEY = ['reports', 'list'];

export function useReportSummaries() {
  const { reports } = useServices();
  return useQuery({ queryKey: REPORT_LIST_KEY, queryFn: () => reports.getReportSummaries() });
}

/** `data` is null for an unknown `id`. */
export function useSavedReport(id: string) {
  const { reports } = useServices();
  // Not cached after the viewer closes: a report can be megabytes, and may have been deleted.
  return useQuery({
    queryKey: ['reports', 'saved', id],
    queryFn: () => reports.getSavedReport(id),
    gcTime: 0,
  });
}

export function useDeleteReport() {
  const { reports } = useServices();
  const queryClient = useQueryClient();
  return async function deleteReport(id: string) {
    await reports.deleteReport(id);
    await queryClient.invalidateQueries({ queryKey: REPORT_LIST_KEY });
  };
}
