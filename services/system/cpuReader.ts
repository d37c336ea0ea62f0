import { parseCpuList } from '@/lib/system/cpuList';
import { computeLoadPct, type CpuTimes, estimateLoadPct, parseProcStat } from '@/lib/system/cpuLoad';
import {
  type CoreDescription,
  getChipIdentity,
  getCoreIds,
  groupClusters,
  parseFreqMHz,
} from '@/lib/system/cpuTopology';
import { type Cpuinfo, parseCpuinfo } from '@/lib/system/cpuinfo';
import type { DeviceModule, RawBuild } from '@/lib/system/deviceModule';
import {
  CPU_ONLINE_PATH,
  CPU_PRESENT_PATH,
  CPUINFO_PATH,
  getCoreOnlinePath,
  getCpufreqPath,
  PROC_STAT_PATH,
} from '@/lib/system/paths';
import { normaliseText, parseInteger } from '@/lib/system/rawValues';
import type { Cpu } from '@/lib/system/snapshot';

import { cacheResult } from './cacheResult';

type ReadFiles = DeviceModule['readFiles'];

const STATIC_FILE_NAMES = ['cpuinfo_min_freq', 'cpuinfo_max_freq', 'related_cpus'];
/** A core can go offline again before its static files are read, or never publish them. */
const MAX_DESCRIBE_ATTEMPTS = 3;
/** The order of each core's entries in `livePaths`. */
const LIVE_FILES = { freq: 0, governor: 1, online: 2, count: 3 };

/** Fills the missing static values of `cores`. A value once read is kept when its core goes offline. */
async function describeCores(readFiles: ReadFiles, cores: readonly CoreDescription[], cpuinfo: Cpuinfo) {
  const paths = cores.flatMap(({ id }) => STATIC_FILE_NAMES.map((fileName) => getCpufreqPath(id, fileName)));
  const contents = await readFiles(paths, false);
  cores.forEach((core, index) => {
    const [minText, maxText, relatedText] = contents.slice(index * STATIC_FILE_NAMES.length);
    core.name ??= cpuinfo.coreNames.get(core.id) ?? null;
    core.minFreqMHz ??= parseFreqMHz(minText);
    core.maxFreqMHz ??= parseFreqMHz(maxText);
    core.relatedIds ??= parseCpuList(relatedText);
  });
}

async function loadTopology(readFiles: ReadFiles, readBuild: () => Promise<RawBuild | null>) {
  const [[presentText, cpuinfoText], build] = await Promise.all([
    readFiles([CPU_PRESENT_PATH, CPUINFO_PATH], false),
    readBuild(),
  ]);
  const cpuinfo = parseCpuinfo(cpuinfoText);
  const coreIds = getCoreIds(presentText, cpuinfo, build);
  const cores = coreIds.map((id): CoreDescription => ({
    id,
    name: null,
    minFreqMHz: null,
    maxFreqMHz: null,
    relatedIds: null,
  }));
  await describeCores(readFiles, cores, cpuinfo);
  const corePaths = coreIds.flatMap((id) => [
    getCpufreqPath(id, 'scaling_cur_freq'),
    getCpufreqPath(id, 'scaling_governor'),
    getCoreOnlinePath(id),
  ]);
  const undescribedCores = cores.filter(
    ({ id, maxFreqMHz }) => maxFreqMHz === null || !cpuinfo.coreIds.includes(id),
  );
  return {
    cores,
    identity: getChipIdentity(cpuinfo, build),
    clusters: groupClusters(cores, cpuinfo.sharedCoreName),
    /** Attempts left for each core that may have been offline when its static values were read. */
    describeAttempts: new Map(undescribedCores.map((core) => [core, MAX_DESCRIBE_ATTEMPTS])),
    livePaths: [PROC_STAT_PATH, CPU_ONLINE_PATH, ...corePaths],
  };
}

type Topology = Awaited<ReturnType<typeof loadTopology>>;

async function describeOnlineCores(
  readFiles: ReadFiles,
  topology: Topology,
  onlineCores: readonly CoreDescription[],
) {
  const [cpuinfoText] = await readFiles([CPUINFO_PATH], false);
  const cpuinfo = parseCpuinfo(cpuinfoText);
  await describeCores(readFiles, onlineCores, cpuinfo);
  for (const core of onlineCores) {
    const attemptsLeft = (topology.describeAttempts.get(core) ?? 1) - 1;
    if (core.maxFreqMHz !== null || attemptsLeft === 0) topology.describeAttempts.delete(core);
    else topology.describeAttempts.set(core, attemptsLeft);
  }
  topology.clusters = groupClusters(topology.cores, cpuinfo.sharedCoreName);
}

/** Returns a factory of CPU readers. They share the topology, and each has its own /proc/stat baseline. */
export function createCpuReaderFactory(readFiles: ReadFiles, readBuild: () => Promise<RawBuild | null>) {
  const getTopology = cacheResult(() => loadTopology(readFiles, readBuild));

  return function createCpuReader() {
    let previousTimes: Map<number, CpuTimes> | null = null;

    return async function readCpu(): Promise<Cpu> {
      const topology = await getTopology();
      const { cores, describeAttempts } = topology;
      const [statText, onlineText, ...coreContents] = await readFiles(topology.livePaths, true);
      const getCoreFile = (coreIndex: number, offset: number) =>
        coreContents[coreIndex * LIVE_FILES.count + offset];
      const onlineIds = parseCpuList(onlineText);
      // An offline core's frequency file can hold a stale value. Its own `online` file is read next to it,
      // so that decides; the list of online cores can be out of date by then.
      const freqMHz = cores.map((_, index) =>
        parseInteger(getCoreFile(index, LIVE_FILES.online)) === 0
          ? null
          : parseFreqMHz(getCoreFile(index, LIVE_FILES.freq)),
      );
      const isRunning = (core: CoreDescription, index: number) =>
        freqMHz[index] !== null && (onlineIds?.includes(core.id) ?? true);

      const newOnlineCores = cores.filter(
        (core, index) => describeAttempts.has(core) && isRunning(core, index),
      );
      if (newOnlineCores.length > 0) await describeOnlineCores(readFiles, topology, newOnlineCores);

      const times = parseProcStat(statText);
      const loadPct = cores.map((core, index) => {
        if (times) return computeLoadPct(previousTimes?.get(core.id), times.get(core.id));
        return isRunning(core, index) ? estimateLoadPct(freqMHz[index] ?? null, core.maxFreqMHz) : null;
      });
      previousTimes = times;

      return {
        ...topology.identity,
        cores: cores.length > 0 ? cores.length : null,
        loadPct,
        freqMHz,
        loadEstimated: times === null && loadPct.some((pct) => pct !== null),
        onlineCores: onlineIds?.length ?? null,
        clusters: topology.clusters.map((cluster) => ({
          ...cluster,
          governor: normaliseText(
            cluster.coreIndexes.map((index) => getCoreFile(index, LIVE_FILES.governor)).find(Boolean),
          ),
        })),
      };
    };
  };
}
