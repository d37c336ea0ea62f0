import { useServices } from '@/contexts/ServicesContext';
import { useInvalidateRuns } from '@/hooks/benchmark/runQueries';
import { importReport, type ImportResult } from '@/lib/reports/importReport';

export function useImportReport() {
  const { files, runs } = useServices();
  const invalidateRuns = useInvalidateRuns();

  /** Resolves to null if the user cancels the picker. Never rejects. */
  return async function pickAndImportReport(): Promise<ImportResult | null> {
    const result = await files.pickFile().then(
      (file) => file && importReport(file, runs),
      (): ImportResult => ({ status: 'unreadable' }),
    );
    if (result?.status === 'imported') await invalidateRuns();
    return result;
  };
}
