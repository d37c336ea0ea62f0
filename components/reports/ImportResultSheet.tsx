import { router } from 'expo-router';

import { Banner, Button, Sheet } from '@/components/ui';
import type { StatusTone } from '@/constants/design';
import { type BenchmarkRun, RUN_KINDS } from '@/lib/benchmark/run';
import type { ImportedRuns, ImportResult } from '@/lib/reports/importReport';
import { describeImportResult } from '@/lib/reports/importText';

interface ImportResultSheetProps {
  result: ImportResult;
  canOfferCompare: boolean;
  onRetry: () => void;
  onClose: () => void;
}

/** The file's first completed run, preferring kinds in the order of `RUN_KINDS`. */
function findComparableRun({ runs }: ImportedRuns) {
  const completedRuns = runs.filter((run) => run.status === 'completed');
  return RUN_KINDS.flatMap((kind) => completedRuns.filter((run) => run.kind === kind))[0];
}

function getTone(result: ImportResult): StatusTone {
  if (result.status !== 'imported') return 'danger';
  return result.addedCount > 0 ? 'success' : 'accent';
}

export function ImportResultSheet({ result, canOfferCompare, onRetry, onClose }: ImportResultSheetProps) {
  const comparableRun =
    canOfferCompare && result.status === 'imported' ? findComparableRun(result) : undefined;

  function openCompare({ kind, id }: BenchmarkRun) {
    onClose();
    router.navigate(`/benchmark/compare?kind=${kind}&runId=${id}`);
  }

  return (
    <Sheet isOpen title="Import report" onClose={onClose}>
      <Banner tone={getTone(result)} {...describeImportResult(result)} />
      {comparableRun && (
        <Button label="Compare" icon="chart-bar" onPress={() => openCompare(comparableRun)} />
      )}
      {result.status === 'imported' ? (
        <Button label="Done" variant="secondary" onPress={onClose} />
      ) : (
        <Button label="Choose a file" variant="secondary" onPress={onRetry} />
      )}
    </Sheet>
  );
}
