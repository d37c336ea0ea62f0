import {
  formatByteRate,
  formatCharge,
  formatFrequency,
  formatInteger,
  formatPercent,
  formatStorage,
  formatTemperature,
  NOT_AVAILABLE,
} from '@/lib/format/quantities';
import type { TempUnit } from '@/lib/settings/settings';
import {
  getGroupTemperatures,
  getMeanFreqMHz,
  getMeanLoadPct,
  getPrimaryTemperature,
} from '@/lib/system/derived';
import { getBatteryStatusLabel, getNetworkTypeLabel, getSensorGroupLabel } from '@/lib/system/labels';
import type { Snapshot } from '@/lib/system/snapshot';

import type { WidgetType } from './widgetCatalog';

export type WidgetSections = Pick<Snapshot, 'battery' | 'cpu' | 'net' | 'storage' | 'temps'>;

export interface Metric {
  label: string;
  value: string;
}

/** What a widget says, independent of its size and theme. */
export interface WidgetContent {
  /** The main value. */
  headline: string;
  /** Follows the headline: "estimated", "free". Null when the headline is unavailable or needs none. */
  qualifier: string | null;
  /** Context that only the full form has room for: the clock speed, the total size or the network type. */
  caption?: string;
  /** Further values, without the headline. */
  details: Metric[];
  /** Values of equal rank. The full form shows them side by side, instead of the headline and details. */
  columns?: Metric[];
  /** Null draws an empty gauge; a widget without a gauge omits the field. */
  gaugePct?: number | null;
  coreLoadPct?: (number | null)[];
}

const TEMPERATURE_GROUPS = ['cpu', 'gpu', 'battery'] as const;

/** The value alone, which its unit identifies; an unavailable value needs its label. */
export function formatMetric({ label, value }: Metric): string {
  return value === NOT_AVAILABLE ? `${label}: ${value}` : value;
}

function getBatteryContent({ battery }: WidgetSections, tempUnit: TempUnit): WidgetContent {
  return {
    headline: formatPercent(battery.pct),
    qualifier: null,
    details: [
      { label: 'Charge', value: formatCharge(battery.capacityMAh) },
      { label: 'Status', value: getBatteryStatusLabel(battery.status) },
      { label: 'Temp', value: formatTemperature(battery.tempC, tempUnit) },
    ],
    gaugePct: battery.pct,
  };
}

function getCpuContent({ cpu }: WidgetSections): WidgetContent {
  const loadPct = getMeanLoadPct(cpu);
  const clock = { label: 'Clock', value: formatFrequency(getMeanFreqMHz(cpu)) };
  const loadKind = cpu.loadEstimated ? 'estimated' : 'load';
  return {
    headline: formatPercent(loadPct),
    qualifier: loadPct === null ? null : loadKind,
    caption: formatMetric(clock),
    details: [clock, { label: 'Cores', value: formatInteger(cpu.cores) }],
    gaugePct: loadPct,
    coreLoadPct: cpu.loadPct,
  };
}

function getStorageContent({ storage }: WidgetSections): WidgetContent {
  const volume = storage?.find(({ kind }) => kind === 'internal');
  const usedMB = volume && volume.totalMB - volume.freeMB;
  return {
    headline: formatStorage(volume?.freeMB),
    qualifier: volume ? 'free' : null,
    caption: volume && `of ${formatStorage(volume.totalMB)}`,
    details: [
      { label: 'Used', value: formatStorage(usedMB) },
      { label: 'Total', value: formatStorage(volume?.totalMB) },
    ],
    gaugePct: volume?.totalMB ? 100 - (100 * volume.freeMB) / volume.totalMB : null,
  };
}

function getTrafficContent({ net }: WidgetSections): WidgetContent {
  return {
    headline: net.rxBps === null ? NOT_AVAILABLE : `↓ ${formatByteRate(net.rxBps)}`,
    qualifier: null,
    caption: net.type === null ? undefined : getNetworkTypeLabel(net.type),
    details: [
      { label: 'Upload', value: formatByteRate(net.txBps) },
      { label: 'Via', value: getNetworkTypeLabel(net.type) },
    ],
    columns: [
      { label: 'Download', value: formatByteRate(net.rxBps) },
      { label: 'Upload', value: formatByteRate(net.txBps) },
    ],
  };
}

function getTemperaturesContent(sections: WidgetSections, tempUnit: TempUnit): WidgetContent {
  const primary = getPrimaryTemperature(sections);
  const tempCByGroup = getGroupTemperatures(sections);
  const columns = TEMPERATURE_GROUPS.map((group) => ({
    label: getSensorGroupLabel(group),
    value: formatTemperature(tempCByGroup[group], tempUnit, 0),
  }));
  return {
    headline: formatTemperature(primary?.c, tempUnit, 0),
    qualifier: primary?.label ?? null,
    details: columns.filter(({ label }) => label !== primary?.label),
    columns,
  };
}

const CONTENT_GETTERS = {
  battery: getBatteryContent,
  cpu: getCpuContent,
  storage: getStorageContent,
  traffic: getTrafficContent,
  temps: getTemperaturesContent,
};

export function getWidgetContent(
  type: WidgetType,
  sections: WidgetSections,
  tempUnit: TempUnit,
): WidgetContent {
  return CONTENT_GETTERS[type](sections, tempUnit);
}

/** The content as a screen reader speaks it. */
export function describeContent({ headline, qualifier, details, columns }: WidgetContent): string {
  const metricTexts = (columns ?? details).map(({ label, value }) => `${label} ${value}`);
  const headlineText = qualifier ? `${headline} ${qualifier}` : headline;
  return (columns ? metricTexts : [headlineText, ...metricTexts]).join(', ');
}
