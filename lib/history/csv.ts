import { format } from 'date-fns/format';

import { convertTemperature } from '@/lib/format/quantities';
import { SAMPLE_KINDS, type SampleKind } from '@/lib/sampling/samples';
import type { TempUnit } from '@/lib/settings/settings';

import type { HistoryRange } from './ranges';

/** The samples of one interval. A kind that was unreadable is absent. */
export interface HistoryRow {
  ts: number;
  values: Partial<Record<SampleKind, number>>;
}

const COLUMNS: Record<SampleKind, { name: string; fractionDigits: number; isTemperature?: true }> = {
  cpuLoadPct: { name: 'cpu_load_pct', fractionDigits: 1 },
  cpuLoadEstimatedPct: { name: 'cpu_load_estimated_pct', fractionDigits: 1 },
  cpuFreqMHz: { name: 'cpu_frequency_mhz', fractionDigits: 0 },
  ramUsedMB: { name: 'ram_used_mib', fractionDigits: 0 },
  cpuTempC: { name: 'cpu_temperature', fractionDigits: 1, isTemperature: true },
  gpuTempC: { name: 'gpu_temperature', fractionDigits: 1, isTemperature: true },
  batteryTempC: { name: 'battery_temperature', fractionDigits: 1, isTemperature: true },
  batteryPct: { name: 'battery_level_pct', fractionDigits: 1 },
  batteryPowerW: { name: 'battery_power_w', fractionDigits: 2 },
  rxBps: { name: 'download_bytes_per_s', fractionDigits: 0 },
  txBps: { name: 'upload_bytes_per_s', fractionDigits: 0 },
};

function formatColumnName(kind: SampleKind, tempUnit: TempUnit): string {
  const { name, isTemperature } = COLUMNS[kind];
  return isTemperature ? `${name}_${tempUnit.toLowerCase()}` : name;
}

function formatCell(kind: SampleKind, value: number | undefined, tempUnit: TempUnit): string {
  if (value === undefined) return '';
  const { fractionDigits, isTemperature } = COLUMNS[kind];
  return (isTemperature ? convertTemperature(value, tempUnit) : value).toFixed(fractionDigits);
}

/** RFC 4180 text. Every cell is a fixed name, a timestamp or a number, so none needs quoting. */
export function formatHistoryCsv(rows: readonly HistoryRow[], tempUnit: TempUnit): string {
  const header = ['time_utc', ...SAMPLE_KINDS.map((kind) => formatColumnName(kind, tempUnit))];
  const records = rows.map(({ ts, values }) => [
    new Date(ts).toISOString(),
    ...SAMPLE_KINDS.map((kind) => formatCell(kind, values[kind], tempUnit)),
  ]);
  return [header, ...records].map((cells) => `${cells.join(',')}\r\n`).join('');
}

export function getHistoryFileName({ hourCount }: HistoryRange, nowMs: number): string {
  return `coregauge-history-${hourCount}h-${format(nowMs, 'yyyy-MM-dd-HHmm')}.csv`;
}
