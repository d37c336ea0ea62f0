import type { RawBuild, RawDisplay } from './deviceModule';
import { filterRange, normaliseText } from './rawValues';
import { type Display, type SystemInfo, THERMAL_STATUSES, type ThermalStatus } from './snapshot';

/** By Display.HdrCapabilities.HDR_TYPE_* value. */
const HDR_TYPE_NAMES: Record<number, string> = { 1: 'Dolby Vision', 2: 'HDR10', 3: 'HLG', 4: 'HDR10+' };

/** Android reports refresh rates as 32-bit floats, such as 120.00001. */
function roundRefreshHz(refreshHz: number): number {
  return Math.round(refreshHz * 100) / 100;
}

/** Distinct modes, largest and fastest first. */
function convertModes(rawModes: NonNullable<RawDisplay['modes']>): Display['modes'] {
  const modes = rawModes.map(({ widthPx, heightPx, refreshHz }) => ({
    widthPx,
    heightPx,
    refreshHz: roundRefreshHz(refreshHz),
  }));
  const distinct = new Map(modes.map((mode) => [`${mode.widthPx} ${mode.heightPx} ${mode.refreshHz}`, mode]));
  return [...distinct.values()].sort(
    (left, right) => right.widthPx - left.widthPx || right.refreshHz - left.refreshHz,
  );
}

export function convertDisplay(display: RawDisplay | null): Display {
  const refreshHz = filterRange(display?.refreshHz, 1);
  return {
    widthPx: filterRange(display?.widthPx, 1),
    heightPx: filterRange(display?.heightPx, 1),
    densityDpi: filterRange(display?.densityDpi, 1),
    refreshHz: refreshHz === null ? null : roundRefreshHz(refreshHz),
    modes: display?.modes ? convertModes(display.modes) : null,
    hdrTypes: display?.hdrTypes?.flatMap((hdrType) => HDR_TYPE_NAMES[hdrType] ?? []) ?? null,
  };
}

export function convertSystemInfo(build: RawBuild | null, uptimeMs: number | null): SystemInfo {
  return {
    manufacturer: normaliseText(build?.manufacturer),
    model: normaliseText(build?.model),
    osVersion: normaliseText(build?.osVersion),
    apiLevel: filterRange(build?.apiLevel, 1),
    uptimeS: uptimeMs === null ? null : filterRange(Math.floor(uptimeMs / 1000), 0),
    securityPatch: normaliseText(build?.securityPatch),
    kernelVersion: normaliseText(build?.kernelVersion),
    buildId: normaliseText(build?.buildId),
  };
}

export function convertThermalStatus(status: number | null): ThermalStatus | null {
  return status === null ? null : (THERMAL_STATUSES[status] ?? null);
}
