import { DISKSTATS_PATH, MEMINFO_PATH, PROC_STAT_PATH } from '@/lib/system/paths';
import type { Cpu, Snapshot } from '@/lib/system/snapshot';
import type { IgnoreReason } from '@/lib/system/thermalZones';

export interface DataSource {
  title: string;
  origin: string;
  isAvailable: boolean;
}

export type LoadMethod = 'measured' | 'estimated' | 'unavailable';

export const IGNORE_REASON_LABELS: Record<IgnoreReason, string> = {
  not_temperature: 'Reports charge, voltage or current, not a temperature',
  constant: 'Reports a fixed limit, not a measurement',
  unreadable: 'Can’t be read',
  placeholder: 'Reports a placeholder, so no sensor is connected or awake',
  unknown_unit: 'Its unit can’t be determined',
  implausible: 'Reports an impossible temperature',
};

export function getLoadMethod({ loadEstimated, loadPct }: Cpu): LoadMethod {
  if (loadEstimated) return 'estimated';
  return loadPct.some((pct) => pct !== null) ? 'measured' : 'unavailable';
}

/** A source is available when it gave a usable value in `snapshot`. */
export function listDataSources(snapshot: Snapshot): DataSource[] {
  const { cpu, ram, battery, net } = snapshot;
  const createSource = (title: string, origin: string, ...values: unknown[]) => ({
    title,
    origin,
    isAvailable: values.some((value) => value !== null),
  });
  return [
    { title: 'Exact CPU load', origin: PROC_STAT_PATH, isAvailable: getLoadMethod(cpu) === 'measured' },
    createSource('CPU frequency', '/sys/devices/system/cpu', ...cpu.freqMHz),
    createSource('Core names', '/proc/cpuinfo', ...cpu.clusters.map(({ coreName }) => coreName)),
    createSource('Memory', 'Android memory service', ram.totalMB),
    createSource('Swap', MEMINFO_PATH, ram.swapTotalMB),
    createSource('Battery level', 'Android battery status', battery.pct),
    createSource('Battery temperature', 'Android battery status', battery.tempC),
    createSource('Battery charge', 'Battery fuel gauge', battery.capacityMAh),
    createSource('Battery current', 'Battery fuel gauge', battery.currentMA),
    createSource('Charge cycles', 'Android battery status', battery.cycleCount),
    createSource('Temperature sensors', '/sys/class/thermal', snapshot.temps),
    createSource('Thermal status', 'Android power service', snapshot.thermalStatus),
    createSource('Storage space', 'Android file system', snapshot.storage),
    createSource('Storage activity', DISKSTATS_PATH, snapshot.storageActivity.readBps),
    createSource('Network traffic', 'Android traffic counters', net.rxTotalBytes),
    createSource('Connection type', 'Android connectivity service', net.type),
    createSource('Display', 'Android display service', snapshot.display.widthPx),
    createSource('System and build', 'Android build information', snapshot.system.osVersion),
  ];
}
