import { IconButton, showToast } from '@/components/ui';
import { useExportHistory } from '@/hooks/history/useExportHistory';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { HistoryRange } from '@/lib/history/ranges';

export function ExportButton({ range }: { range: HistoryRange }) {
  const exportHistory = useExportHistory();
  const [handlePress, isExporting] = useSingleFlight(async () => {
    try {
      const rowCount = await exportHistory(range);
      if (rowCount === 0) showToast('Nothing has been recorded to export yet', 'danger');
    } catch {
      showToast('The history couldn’t be exported. Try again.', 'danger');
    }
  });
  return (
    <IconButton
      icon="tray-arrow-up"
      label="Export CSV"
      isOutlined
      isDisabled={isExporting}
      onPress={handlePress}
    />
  );
}
