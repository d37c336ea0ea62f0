import { formatDensity, formatResolution } from '@/lib/details/display';
import { formatCount, joinAvailable, joinQuantities } from '@/lib/details/fields';
import {
  formatByteRate,
  formatCharge,
  formatDuration,
  formatFrequency,
  formatPercent,
  formatRam,
  formatRefreshRate,
  formatStorage,
  formatTemperature,
  NOT_AVAILABLE,
} from '@/lib/format/quantities';
import type { TempUnit } from '@/lib/settings/settings';
import { getDeviceLabel, getMeanFreqMHz, getMeanLoadPct, getPrimaryTemperature } from '@/lib/system/derived';
import { getBatteryStatusLabel, getNetworkTypeLabel, getThermalStatusLabel } from '@/lib/system/labels';
import type { Cpu, Snapshot } from '@/lib/system/snapshot';

import type { Category } from './categories';

/** The key values of a category. Every field is a primitive, so that a shallow comparison detects a change. */
export interface CategorySummary {
  /** One line, for an Overview row. */
  value: string;
  /** The lead of the Detail screen. */
  headline: string;
  /** Secondary values; null when none is readable. */
  caption: string | null;
  /** The load, level or used share; null when unreadable or not applicable. */
  pct: number | null;
  isEstimated: boolean;
}

type SummaryParts = Pick<CategorySummary, 'value' | 'headline' | 'caption'> & Partial<CategorySummary>;

/** Substitutes `value` for "{}" in `template`, unless it is unavailable. */
function fillTemplate(template: string, value: string | null): string {
  return value === null || value === NOT_AVAILABLE ? NOT_AVAILABLE : template.replace('{}', () => value);
}

function calculateSharePct(part: number | null, total: number | null): number | null {
  return part === null || !total ? null : Math.round((100 * part) / total);
}

export function hasEstimatedLoad(cpu: Cpu): boolean {
  return cpu.loadEstimated && getMeanLoadPct(cpu) !== null;
}

const SUMMARISERS: Record<Category, (snapshot: Snapshot, tempUnit: TempUnit) => SummaryParts> = {
  system({ system }) {
    const headline = fillTemplate('Android {}', system.osVersion);
    return {
      value: joinAvailable([headline, fillTemplate('up {}', formatDuration(system.uptimeS))]),
      headline,
      caption: joinAvailable([getDeviceLabel(system), system.apiLevel ? `API ${system.apiLevel}` : null]),
    };
  },
  cpu({ cpu }) {
    const loadPct = getMeanLoadPct(cpu);
    return {
      value: joinAvailable([formatPercent(loadPct), formatFrequency(getMeanFreqMHz(cpu))]),
      headline: cpu.model ?? 'Processor',
      caption: joinAvailable([cpu.cores === null ? null : formatCount(cpu.cores, 'core'), cpu.abi]),
      pct: loadPct === null ? null : Math.round(loadPct),
      isEstimated: hasEstimatedLoad(cpu),
    };
  },
  ram({ ram }) {
    const value = joinQuantities(formatRam(ram.usedMB), 'of', formatRam(ram.totalMB));
    return {
      value,
      headline: fillTemplate('{} used', value),
      caption: fillTemplate('{} available', formatRam(ram.availableMB)),
      pct: calculateSharePct(ram.usedMB, ram.totalMB),
    };
  },
  battery({ battery }, tempUnit) {
    const status = getBatteryStatusLabel(battery.status);
    return {
      value: joinAvailable([formatPercent(battery.pct), status]),
      headline: status,
      caption: joinAvailable([formatCharge(battery.capacityMAh), formatTemperature(battery.tempC, tempUnit)]),
      pct: battery.pct,
    };
  },
  display({ display }) {
    const [resolution, refreshRate] = [formatResolution(display), formatRefreshRate(display.refreshHz)];
    return {
      value: joinAvailable([resolution, refreshRate]),
      headline: resolution,
      caption: joinAvailable([refreshRate, formatDensity(display.densityDpi)]),
    };
  },
  storage({ storage }) {
    const volume = storage?.[0];
    if (!volume) return { value: NOT_AVAILABLE, headline: NOT_AVAILABLE, caption: null };
    const usedMB = volume.totalMB - volume.freeMB;
    const value = `${formatStorage(volume.freeMB)} free`;
    return {
      value,
      headline: value,
      caption: `${joinQuantities(formatStorage(usedMB), 'of', formatStorage(volume.totalMB))} used`,
      pct: calculateSharePct(usedMB, volume.totalMB),
    };
  },
  temps(snapshot, tempUnit) {
    const primary = getPrimaryTemperature(snapshot);
    const headline = formatTemperature(primary?.c, tempUnit);
    return {
      value: joinAvailable([headline, primary?.label ?? null]),
      headline,
      caption: joinAvailable([
        primary && (primary.sensor === 'battery' ? primary.label : `${primary.label} · ${primary.sensor}`),
        snapshot.thermalStatus === 'none' ? null : getThermalStatusLabel(snapshot.thermalStatus),
      ]),
    };
  },
  network({ net }) {
    const connection = getNetworkTypeLabel(net.type);
    const value = net.type === 'none' || net.rxBps === null ? connection : `↓ ${formatByteRate(net.rxBps)}`;
    return {
      value,
      headline: value,
      caption:
        value === connection
          ? null
          : joinAvailable([fillTemplate('↑ {}', formatByteRate(net.txBps)), connection]),
    };
  },
};

export function getCategorySummary(
  category: Category,
  snapshot: Snapshot,
  tempUnit: TempUnit,
): CategorySummary {
  const { caption, ...parts } = SUMMARISERS[category](snapshot, tempUnit);
  return { pct: null, isEstimated: false, caption: caption === NOT_AVAILABLE ? null : caption, ...parts };
}
