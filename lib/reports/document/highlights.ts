import { RUN_TITLES } from '@/lib/benchmark/runText';
import type { DetailField } from '@/lib/details/fields';
import { formatInteger, formatPercent, formatStorage, NOT_AVAILABLE } from '@/lib/format/quantities';
import type { Report } from '@/lib/reports/report';
import { getBatteryStatusLabel } from '@/lib/system/labels';

/** Up to four leading figures, from the data that `report` holds. */
export function getHighlights({ snapshot: { battery, storage }, runs, tests }: Report): DetailField[] {
  const highlights: DetailField[] = [];
  if (battery) {
    const caption = battery.status === 'unknown' ? undefined : getBatteryStatusLabel(battery.status);
    highlights.push({ label: 'Battery', value: formatPercent(battery.pct), caption });
  }
  if (storage?.[0]) {
    const { freeMB, totalMB } = storage[0];
    highlights.push({
      label: 'Free storage',
      value: formatStorage(freeMB),
      caption: `of ${formatStorage(totalMB)}`,
    });
  }
  const cpuRun = runs.find((run) => run.kind === 'cpu' && run.status === 'completed' && !run.imported);
  if (cpuRun)
    highlights.push({ label: RUN_TITLES.cpu, value: formatInteger(cpuRun.score), caption: 'points' });
  if (tests.length > 0) {
    const countResults = (outcome: string) => tests.filter(({ result }) => result === outcome).length;
    highlights.push({
      label: 'Tests passed',
      value: `${countResults('pass')} of ${tests.length}`,
      caption: `${countResults('fail')} failed, ${countResults('skipped')} skipped`,
    });
  }
  return highlights.filter(({ value }) => value !== NOT_AVAILABLE);
}
