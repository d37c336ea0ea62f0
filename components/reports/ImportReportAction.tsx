import { useState } from 'react';

import { Button, showToast } from '@/components/ui';
import { useImportReport } from '@/hooks/reports/useImportReport';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { BenchmarkRun } from '@/lib/benchmark/run';
import type { ImportResult } from '@/lib/reports/importReport';
import { describeImportResult } from '@/lib/reports/importText';

import { ImportResultSheet } from './ImportResultSheet';

interface ImportReportActionProps {
  variant?: 'secondary' | 'text';
  /**
   * For the Compare screen. Receives the file's runs. Added runs are then confirmed by a toast, which
   * outlives this button, and Compare is not offered.
   */
  onImported?: (runs: BenchmarkRun[]) => void;
}

/** A button that picks a report file, imports its runs and shows the result. */
export function ImportReportAction({ variant = 'secondary', onImported }: ImportReportActionProps) {
  const pickAndImportReport = useImportReport();
  const [result, setResult] = useState<ImportResult | null>(null);

  const [handleImport, isImporting] = useSingleFlight(async () => {
    setResult(null);
    const nextResult = await pickAndImportReport();
    if (onImported && nextResult?.status === 'imported') {
      onImported(nextResult.runs);
      if (nextResult.addedCount > 0) return showToast(describeImportResult(nextResult).title);
    }
    setResult(nextResult);
  });

  return (
    <>
      <Button
        label={variant === 'text' ? 'Import' : 'Import report'}
        accessibilityLabel="Import report"
        variant={variant}
        isBusy={isImporting}
        onPress={handleImport}
      />
      {result && (
        <ImportResultSheet
          result={result}
          canOfferCompare={!onImported}
          onRetry={handleImport}
          onClose={() => setResult(null)}
        />
      )}
    </>
  );
}
