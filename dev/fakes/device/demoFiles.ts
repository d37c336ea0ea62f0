import {
  CPU_ONLINE_PATH,
  CPU_PRESENT_PATH,
  CPUINFO_PATH,
  DISKSTATS_PATH,
  getCpufreqPath,
  getZonePath,
  MEMINFO_PATH,
  PROC_STAT_PATH,
} from '@/lib/system/paths';

import type { FakeDeviceState } from './demoState';
import { getCounter, getWave } from './signals';

type FileGenerator = (timeS: number) => string | number | null;

const CLUSTERS = [
  { coreIds: [0, 1, 2, 3], part: '0xd80', minKHz: 364_800, maxKHz: 2_016_000, meanUtilisation: 0.36 },
  { coreIds: [4, 5, 6], part: '0xd81', minKHz: 499_200, maxKHz: 2_803_200, meanUtilisation: 0.24 },
  { coreIds: [7], part: '0xd82', minKHz: 672_000, maxKHz: 3_187_200, meanUtilisation: 0.13 },
];
const CORES = CLUSTERS.flatMap((cluster, seed) => cluster.coreIds.map((id) => ({ ...cluster, id, seed })));
const MAX_ZONE_COUNT = 128;
const JIFFIES_PER_SECOND = 1000;

type Core = (typeof CORES)[number];

function getFreqKHz({ minKHz, maxKHz, meanUtilisation, seed }: Core, timeS: number, state: FakeDeviceState) {
  const variation = 0.65 * getWave(timeS, seed) + 0.35 * getWave(timeS * 3.7, seed + 4);
  return Math.round(minKHz + (maxKHz - minKHz) * (state.cpuUtilisation ?? meanUtilisation * (1 + variation)));
}

function formatProcStat(timeS: number, state: FakeDeviceState) {
  const lines = CORES.map(({ id, meanUtilisation }) => {
    const total = Math.floor((timeS + 20) * JIFFIES_PER_SECOND);
    const busy =
      state.cpuUtilisation === null
        ? getCounter(timeS, meanUtilisation * JIFFIES_PER_SECOND, id * 0.4)
        : Math.floor(total * state.cpuUtilisation);
    return `cpu${id} ${busy} 0 0 ${total - busy} 0 0 0 0 0 0`;
  });
  return lines.join('\n');
}

function formatDiskstats(timeS: number) {
  const counters = `0 0 ${getCounter(timeS, 9000, 5)} 0 0 0 ${getCounter(timeS, 2600, 6)} 0 0 0 0`;
  return ['8 0 sda', '8 1 sda1', '254 0 dm-0'].map((device) => `${device} ${counters}`).join('\n');
}

function getZoneValue(zoneIndex: number, timeS: number, state: FakeDeviceState) {
  const [zoneType = '', value = null] = Object.entries(state.zones)[zoneIndex] ?? [];
  if (value === null || value < 10_000 || !state.hasNoise) return value;
  const amplitude = /^(cpu|gpu)/.test(zoneType) ? 1400 : 300;
  return value + 100 * Math.round((amplitude / 100) * getWave(timeS / 2, zoneIndex * 0.3));
}

/** Generators of the demo phone's /proc and /sys files, by path. */
export function createDemoFiles(
  scenarios: ReadonlySet<string>,
  state: FakeDeviceState,
): Map<string, FileGenerator> {
  const files = new Map<string, FileGenerator>();
  if (scenarios.has('restricted')) return files;
  files.set(CPU_PRESENT_PATH, () => '0-7');
  files.set(CPU_ONLINE_PATH, () => '0-7');
  files.set(CPUINFO_PATH, () =>
    CORES.map(({ id, part }) => `processor\t: ${id}\nCPU implementer\t: 0x41\nCPU part\t: ${part}\n`).join(
      '\n',
    ),
  );
  files.set(MEMINFO_PATH, () => 'SwapTotal:       4194304 kB\nSwapFree:        3040870 kB');
  for (const core of CORES) {
    files.set(getCpufreqPath(core.id, 'cpuinfo_min_freq'), () => core.minKHz);
    files.set(getCpufreqPath(core.id, 'cpuinfo_max_freq'), () => core.maxKHz);
    files.set(getCpufreqPath(core.id, 'related_cpus'), () => core.coreIds.join(' '));
    files.set(getCpufreqPath(core.id, 'scaling_governor'), () => 'schedutil');
    files.set(getCpufreqPath(core.id, 'scaling_cur_freq'), (timeS) => getFreqKHz(core, timeS, state));
  }
  for (let zoneIndex = 0; zoneIndex < MAX_ZONE_COUNT; zoneIndex += 1) {
    files.set(getZonePath(zoneIndex, 'type'), () => Object.keys(state.zones)[zoneIndex] ?? null);
    files.set(getZonePath(zoneIndex, 'temp'), (timeS) => getZoneValue(zoneIndex, timeS, state));
  }
  if (scenarios.has('exact-load')) {
    files.set(PROC_STAT_PATH, (timeS) => formatProcStat(timeS, state));
    files.set(DISKSTATS_PATH, formatDiskstats);
  }
  return files;
}
