import { parseCpuList } from './cpuList';
import type { Cpuinfo } from './cpuinfo';
import type { RawBuild } from './deviceModule';
import { divideRounded, filterRange, normaliseText, parseInteger } from './rawValues';
import type { Cpu, CpuCluster } from './snapshot';

/** Static values of one core. They can be unreadable until the core first comes online. */
export interface CoreDescription {
  id: number;
  name: string | null;
  minFreqMHz: number | null;
  maxFreqMHz: number | null;
  /** Ids of the cores that share this core's clock. */
  relatedIds: number[] | null;
}

export type ClusterDescription = Omit<CpuCluster, 'governor'>;

/** Converts a cpufreq file from kHz. Offline cores report 0, and some drivers report -1 as unsigned. */
export function parseFreqMHz(text: string | null | undefined): number | null {
  return divideRounded(filterRange(parseInteger(text), 1000, 10_000_000), 1000);
}

export function getCoreIds(
  presentText: string | null | undefined,
  cpuinfo: Cpuinfo,
  build: RawBuild | null,
): number[] {
  const presentIds = parseCpuList(presentText);
  if (presentIds) return presentIds;
  // Both remaining sources can omit offline cores, so the longer list is the more complete one.
  const runtimeCount = filterRange(build?.processorCount, 1, 1024) ?? 0;
  if (cpuinfo.coreIds.length >= runtimeCount) return cpuinfo.coreIds;
  return Array.from({ length: runtimeCount }, (_, coreId) => coreId);
}

export function getChipIdentity(
  cpuinfo: Cpuinfo,
  build: RawBuild | null,
): Pick<Cpu, 'model' | 'manufacturer' | 'abi'> {
  const manufacturer = normaliseText(build?.socManufacturer);
  return {
    model: normaliseText(build?.socModel) ?? cpuinfo.chipName ?? normaliseText(build?.hardware),
    manufacturer: manufacturer === 'QTI' ? 'Qualcomm' : manufacturer,
    abi: normaliseText(build?.abi),
  };
}

function findKnownValue<Value>(values: (Value | null)[]): Value | null {
  return values.find((value) => value !== null) ?? null;
}

/** Groups cores by shared clock, then merges the groups that have the same name and maximum frequency. */
export function groupClusters(
  cores: readonly CoreDescription[],
  sharedCoreName: string | null,
): ClusterDescription[] {
  const clusters = new Map<string, ClusterDescription>();
  cores.forEach((core, coreIndex) => {
    // An offline core has no files of its own, but an online core that shares its clock describes it.
    const peers = [core, ...cores.filter(({ relatedIds }) => relatedIds?.includes(core.id))];
    const coreName = findKnownValue(peers.map(({ name }) => name));
    const minFreqMHz = findKnownValue(peers.map((peer) => peer.minFreqMHz));
    const maxFreqMHz = findKnownValue(peers.map((peer) => peer.maxFreqMHz));
    const key = `${coreName} ${maxFreqMHz}`;
    const cluster = clusters.get(key) ?? { coreIndexes: [], coreName, minFreqMHz, maxFreqMHz };
    cluster.coreIndexes.push(coreIndex);
    clusters.set(key, cluster);
  });
  const [firstCluster, ...otherClusters] = clusters.values();
  if (!firstCluster) return [];
  if (otherClusters.length > 0) return [firstCluster, ...otherClusters];
  // With nothing to compare, one cluster would claim that all cores are alike.
  if (firstCluster.maxFreqMHz === null) return firstCluster.coreName === null ? [] : [firstCluster];
  // A shared cpuinfo block names every core only when the cores are known to be alike.
  return [{ ...firstCluster, coreName: firstCluster.coreName ?? sharedCoreName }];
}
