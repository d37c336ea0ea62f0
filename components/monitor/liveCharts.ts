import type { Tone } from '@/constants/design';
import { formatCoreIndexes, getClusterFreqMHz } from '@/lib/details/cpu';
import type { SourceUnit } from '@/lib/live/chartScale';
import type { ValueSelector } from '@/lib/live/liveSamples';
import { getSensorTempC, type Sensor } from '@/lib/live/sensors';
import { getMeanFreqMHz, getMeanLoadPct, getPrimaryTemperature } from '@/lib/system/derived';
import { getSensorLabel } from '@/lib/system/labels';
import type { CpuCluster, Snapshot } from '@/lib/system/snapshot';

interface LiveSeries {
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
  /** Replaces a chart that has no values. Without it, the empty chart stays. */
  unavailableMessage?: string;
  isEstimated?: (snapshot: Snapshot) => boolean;
}

export const CPU_LOAD_CHART: LiveChart = {
  title: 'CPU load',
  sourceUnit: 'pct',
  series: [{ label: 'CPU load', tone: 'cpu', selectValue: ({ cpu }) => getMeanLoadPct(cpu) }],
  isEstimated: ({ cpu }) => cpu.loadEstimated,
  unavailableMessage: 'This phone doesn’t let apps read its processor load.',
};

export function createCoreLoadChart(coreIndex: number): LiveChart {
  const title = `Core ${coreIndex}`;
  return {
    title,
    sourceUnit: 'pct',
    series: [{ label: title, tone: 'cpu', selectValue: ({ cpu }) => cpu.loadPct[coreIndex] ?? null }],
    isEstimated: CPU_LOAD_CHART.isEstimated,
  };
}

const CLUSTER_TONES: readonly Tone[] = ['battery', 'cpu', 'display', 'storage'];

const MEAN_FREQUENCY_CHART: LiveChart = {
  title: 'CPU frequency',
  caption: 'Average of the online cores',
  sourceUnit: 'MHz',
  series: [{ label: 'CPU frequency', tone: 'cpu', selectValue: ({ cpu }) => getMeanFreqMHz(cpu) }],
  unavailableMessage: 'This phone doesn’t let apps read its clock speeds.',
};

/** One line per cluster, or their mean when there is one cluster or there are too many to tell apart. */
export function createFrequencyChart(clusters: readonly CpuCluster[]): LiveChart {
  if (clusters.length < 2 || clusters.length > CLUSTER_TONES.length) return MEAN_FREQUENCY_CHART;
  const series = clusters.map((cluster, index): LiveSeries => ({
    label: formatCoreIndexes(cluster.coreIndexes),
    tone: CLUSTER_TONES[index] ?? 'cpu',
    selectValue: ({ cpu }) => getClusterFreqMHz(cpu, cluster),
  }));
  return { ...MEAN_FREQUENCY_CHART, caption: undefined, series };
}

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
  unavailableMessage: 'No battery current is reported. Some phones need a few seconds unplugged first.',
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
