import { router } from 'expo-router';

import { Banner, Button, Sheet } from '@/components/ui';
import type { StatusTone } from '@/constants/design';
import { RUN_KINDS } from '@/lib/benchmark/run';
import type { ImportedRuns, ImportResult } from '@/lib/reports/importReport';
import { describeImportResult } from '@/lib/reports/importText';

interface ImportResultSheetProps {
  result: ImportResult;
  canOfferCompare: boolean;
  onRetry: () => void;
  onClose: () => void;
}

function findComparableKind({ runs }: ImportedRuns) {
  return RUN_KINDS.find((kind) => runs.some((run) => run.kind === kind && run.status === 'completed'));
}

function getTone(result: ImportResult): StatusTone {
  if (result.status !== 'imported') return 'danger';
  return result.addedCount > 0 ? 'success' : 'accent';
}

export function ImportResultSheet({ result, canOfferCompare, onRetry, onClose }: ImportResultSheetProps) {
  const kind = canOfferCompare && result.status === 'imported' ? findComparableKind(result) : undefined;

  function openCompare() {
    onClose();
    router.navigate(`/benchmark/compare?kind=${kind}`);
  }

  return (
    <Sheet isOpen title="Import report" onClose={onClose}>
      <Banner tone={getTone(result)} {...describeImportResult(result)} />
      {kind && <Button label="Compare" icon="chart-bar" onPress={openCompare} />}
      {result.status === 'imported' ? (
        <Button label="Done" variant="secondary" onPress={onClose} />
      ) : (
        <Button label="Choose a file" variant="secondary" onPress={onRetry} />
      )}
    </Sheet>
  );
}
