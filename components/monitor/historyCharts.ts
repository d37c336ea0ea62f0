import type { Tone } from '@/constants/design';
import type { SourceUnit } from '@/lib/live/chartScale';
import type { SampleKind } from '@/lib/sampling/samples';

export const HISTORY_CHARTS: Record<SampleKind, { title: string; tone: Tone; sourceUnit: SourceUnit }> = {
  cpuLoadPct: { title: 'CPU load', tone: 'cpu', sourceUnit: 'pct' },
  cpuLoadEstimatedPct: { title: 'CPU load', tone: 'cpu', sourceUnit: 'pct' },
  cpuFreqMHz: { title: 'CPU frequency', tone: 'cpu', sourceUnit: 'MHz' },
  ramUsedMB: { title: 'RAM used', tone: 'ram', sourceUnit: 'MB' },
  cpuTempC: { title: 'CPU temperature', tone: 'temps', sourceUnit: 'C' },
  gpuTempC: { title: 'GPU temperature', tone: 'temps', sourceUnit: 'C' },
  batteryTempC: { title: 'Battery temperature', tone: 'temps', sourceUnit: 'C' },
  batteryPct: { title: 'Battery level', tone: 'battery', sourceUnit: 'pct' },
  batteryPowerW: { title: 'Battery power', tone: 'battery', sourceUnit: 'W' },
  rxBps: { title: 'Download', tone: 'network', sourceUnit: 'Bps' },
  txBps: { title: 'Upload', tone: 'network', sourceUnit: 'Bps' },
};
