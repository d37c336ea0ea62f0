import type { Tone } from '@/constants/design';
import type { SourceUnit } from '@/lib/live/chartScale';
import type { ValueSelector } from '@/lib/live/liveSamples';
import { getSensorTempC, type Sensor } from '@/lib/live/sensors';
import { getMeanFreqMHz, getMeanLoadPct, getPrimaryTemperature } from '@/lib/system/derived';
import { getSensorLabel } from '@/lib/system/labels';
import type { Snapshot } from '@/lib/system/snapshot';

export interface LiveSeries {
  label: string;
  tone: Tone;
  selectValue: ValueSelector;
}

export interface LiveChart {
  title: string;
  caption?: string;
  sourceUnit: SourceUnit;
  series: readonly LiveSeries[];
  /** A value that the axis must reach, such as the total RAM. */
  selectCeiling?: ValueSelector;
  /** Shown in place of the chart when the source is unreadable. */
  unavailableMessage: string;
  isEstimated?: (snapshot: Snapshot) => boolean;
}

export const CPU_LOAD_CHART: LiveChart = {
  title: 'CPU load',
  sourceUnit: 'pct',
  series: [{ label: 'CPU load', tone: 'cpu', selectValue: ({ cpu }) => getMeanLoadPct(cpu) }],
  isEstimated: ({ cpu }) => cpu.loadEstimated,
  unavailableMessage: 'This phone doesn’t let apps read its processor load.',
};

export const CPU_FREQUENCY_CHART: LiveChart = {
  title: 'CPU frequency',
  caption: 'Average of the online cores',
  sourceUnit: 'MHz',
  series: [{ label: 'CPU frequency', tone: 'cpu', selectValue: ({ cpu }) => getMeanFreqMHz(cpu) }],
  selectCeiling: ({ cpu }) => Math.max(0, ...cpu.clusters.map(({ maxFreqMHz }) => maxFreqMHz ?? 0)),
  unavailableMessage: 'This phone doesn’t let apps read its clock speeds.',
};

export const RAM_CHART: LiveChart = {
  title: 'RAM used',
  sourceUnit: 'MB',
  series: [{ label: 'RAM used', tone: 'ram', selectValue: ({ ram }) => ram.usedMB }],
  selectCeiling: ({ ram }) => ram.totalMB,
  unavailableMessage: 'This phone doesn’t report its memory use.',
};

export const NETWORK_CHART: LiveChart = {
  title: 'Network',
  sourceUnit: 'Bps',
  series: [
    { label: 'Download', tone: 'network', selectValue: ({ net }) => net.rxBps },
    { label: 'Upload', tone: 'display', selectValue: ({ net }) => net.txBps },
  ],
  unavailableMessage: 'This phone doesn’t report its network traffic.',
};

export const STORAGE_CHART: LiveChart = {
  title: 'Storage activity',
  sourceUnit: 'Bps',
  series: [
    { label: 'Read', tone: 'storage', selectValue: ({ storageActivity }) => storageActivity.readBps },
    { label: 'Write', tone: 'ram', selectValue: ({ storageActivity }) => storageActivity.writeBps },
  ],
  unavailableMessage: 'Android hides storage activity from apps on most phones.',
};

export const BATTERY_POWER_CHART: LiveChart = {
  title: 'Battery power',
  caption: 'Negative when draining',
  sourceUnit: 'W',
  series: [{ label: 'Battery power', tone: 'battery', selectValue: ({ battery }) => battery.powerW }],
  unavailableMessage: 'This phone doesn’t report its battery current.',
};

function createTemperatureChart(title: string, caption: string, selectValue: ValueSelector): LiveChart {
  return {
    title,
    caption,
    sourceUnit: 'C',
    series: [{ label: title, tone: 'temps', selectValue }],
    unavailableMessage: 'This phone isn’t reporting this temperature.',
  };
}

export const PRIMARY_TEMPERATURE_CHART = createTemperatureChart(
  'Temperature',
  'The hottest CPU sensor, or else the battery',
  (snapshot) => getPrimaryTemperature(snapshot)?.c ?? null,
);

export const BATTERY_TEMPERATURE_CHART = createTemperatureChart(
  'Battery',
  'Reported by Android',
  ({ battery }) => battery.tempC,
);

export function createSensorChart({ id, sensor }: Sensor): LiveChart {
  return createTemperatureChart(getSensorLabel(sensor), sensor, (snapshot) => getSensorTempC(snapshot, id));
}
