import { useServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/contexts/SettingsContext';
import { formatHistoryCsv, getHistoryFileName } from '@/lib/history/csv';
import { getHistoryWindow, type HistoryRange } from '@/lib/history/ranges';

/** The returned function shares `range` as CSV and resolves to its row count. It shares no empty file. */
export function useExportHistory() {
  const { clock, files, history, sampleRecorder } = useServices();
  const tempUnit = useSetting('tempUnit');

  return async function exportHistory(range: HistoryRange): Promise<number> {
    await sampleRecorder.flushSamples();
    const nowMs = clock.getWallTimeMs();
    const rows = await history.getRows(getHistoryWindow(range, nowMs));
    if (rows.length === 0) return 0;
    await files.shareTextFile({
      fileName: getHistoryFileName(range, nowMs),
      mimeType: 'text/csv',
      content: formatHistoryCsv(rows, tempUnit),
    });
    return rows.length;
  };
}
