import { formatFrequency, formatInteger, formatPercent, NOT_AVAILABLE } from '@/lib/format/quantities';
import { getMeanFreqMHz, getMeanLoadPct } from '@/lib/system/derived';
import type { Cpu, CpuCluster } from '@/lib/system/snapshot';

import {
  appendEstimated,
  formatCount,
  formatText,
  joinAvailable,
  joinQuantities,
  type DetailField,
  type DetailGroup,
} from './fields';

/** "4 × Cortex-A55", or "4 cores" when the core's name is unknown. */
export function getClusterName({ coreIndexes, coreName }: CpuCluster): string {
  return coreName ? `${coreIndexes.length} × ${coreName}` : formatCount(coreIndexes.length, 'core');
}

/** "C7", "C0–3", or "C0, 2" for cores that are not consecutive. */
export function formatCoreIndexes(coreIndexes: readonly number[]): string {
  const [first, last] = [Math.min(...coreIndexes), Math.max(...coreIndexes)];
  const isRange = last > first && last - first === coreIndexes.length - 1;
  return `C${isRange ? `${first}–${last}` : coreIndexes.join(', ')}`;
}

export function getClusterFreqMHz(cpu: Cpu, { coreIndexes }: CpuCluster): number | null {
  return getMeanFreqMHz({ freqMHz: coreIndexes.map((coreIndex) => cpu.freqMHz[coreIndex] ?? null) });
}

/** The cluster's current and maximum frequency: "1.05 of 2.37 GHz". */
export function formatClusterFrequency(cpu: Cpu, cluster: CpuCluster): string {
  const current = formatFrequency(getClusterFreqMHz(cpu, cluster), 2);
  if (cluster.maxFreqMHz === null) return current;
  return joinQuantities(current, 'of', formatFrequency(cluster.maxFreqMHz, 2));
}

function getProcessorGroup(cpu: Cpu): DetailGroup {
  return {
    title: 'Processor',
    fields: [
      { label: 'Chip', value: formatText(cpu.model) },
      { label: 'Manufacturer', value: formatText(cpu.manufacturer) },
      { label: 'Architecture', value: formatText(cpu.abi) },
      { label: 'Cores', value: formatInteger(cpu.cores) },
      { label: 'Cores online', value: formatInteger(cpu.onlineCores) },
      { label: 'Load', value: appendEstimated(formatPercent(getMeanLoadPct(cpu)), cpu.loadEstimated) },
      { label: 'Average frequency', value: formatFrequency(getMeanFreqMHz(cpu), 2) },
    ],
  };
}

function getClusterGroup(cluster: CpuCluster, clusterIndex: number): DetailGroup {
  const range = joinQuantities(
    formatFrequency(cluster.minFreqMHz, 2),
    '–',
    formatFrequency(cluster.maxFreqMHz, 2),
  );
  return {
    title: `Cluster ${clusterIndex + 1}`,
    fields: [
      { label: 'Cores', value: getClusterName(cluster) },
      range === NOT_AVAILABLE && cluster.maxFreqMHz !== null
        ? { label: 'Top frequency', value: formatFrequency(cluster.maxFreqMHz, 2) }
        : { label: 'Frequency range', value: range },
      { label: 'Governor', value: formatText(cluster.governor) },
    ],
  };
}

function getCoreField(cpu: Cpu, coreIndex: number): DetailField {
  const cluster = cpu.clusters.find(({ coreIndexes }) => coreIndexes.includes(coreIndex));
  return {
    label: `Core ${coreIndex}`,
    value: joinAvailable([formatPercent(cpu.loadPct[coreIndex]), formatFrequency(cpu.freqMHz[coreIndex], 2)]),
    caption: cluster?.coreName ?? undefined,
  };
}

export function getCpuGroups(cpu: Cpu): DetailGroup[] {
  const coreGroup = {
    title: cpu.loadEstimated ? 'Cores · estimated load' : 'Cores',
    fields: cpu.loadPct.map((_, coreIndex) => getCoreField(cpu, coreIndex)),
  };
  return [
    getProcessorGroup(cpu),
    ...cpu.clusters.map(getClusterGroup),
    ...(coreGroup.fields.length > 0 ? [coreGroup] : []),
  ];
}
