// Paths are built from indexes because Android can deny a directory listing and allow the files in it.
const CPU_DIRECTORY = '/sys/devices/system/cpu';

export const CPU_PRESENT_PATH = `${CPU_DIRECTORY}/present`;
export const CPU_ONLINE_PATH = `${CPU_DIRECTORY}/online`;
export const CPUINFO_PATH = '/proc/cpuinfo';
export const PROC_STAT_PATH = '/proc/stat';
export const MEMINFO_PATH = '/proc/meminfo';
export const DISKSTATS_PATH = '/proc/diskstats';

export function getCoreOnlinePath(coreId: number): string {
  return `${CPU_DIRECTORY}/cpu${coreId}/online`;
}

export function getCpufreqPath(coreId: number, fileName: string): string {
  return `${CPU_DIRECTORY}/cpu${coreId}/cpufreq/${fileName}`;
}

export function getZonePath(zoneIndex: number, fileName: 'type' | 'temp'): string {
  return `/sys/class/thermal/thermal_zone${zoneIndex}/${fileName}`;
}
