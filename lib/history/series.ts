import type { SampleKind } from '@/lib/sampling/samples';

/** The aggregates of the stored samples in one bucket. */
export interface HistoryBucket {
  bucketIndex: number;
  min: number;
  max: number;
  sum: number;
  sampleCount: number;
}

export interface HistorySeries {
  kind: SampleKind;
  /** The mean of each bucket; null where nothing was sampled. */
  values: (number | null)[];
  /** Over the stored samples, not the bucket means, which would flatten peaks. Null without samples. */
  statistics: { min: number; mean: number; max: number; sampleCount: number } | null;
}

export function createHistorySeries(
  kind: SampleKind,
  buckets: readonly HistoryBucket[],
  bucketCount: number,
): HistorySeries {
  const values = new Array<number | null>(bucketCount).fill(null);
  let [min, max, sum, sampleCount] = [Infinity, -Infinity, 0, 0];
  for (const bucket of buckets) {
    values[bucket.bucketIndex] = bucket.sum / bucket.sampleCount;
    min = Math.min(min, bucket.min);
    max = Math.max(max, bucket.max);
    sum += bucket.sum;
    sampleCount += bucket.sampleCount;
  }
  return {
    kind,
    values,
    statistics: sampleCount > 0 ? { min, mean: sum / sampleCount, max, sampleCount } : null,
  };
}

/** False right after the first launch, when the store holds only the interval that is being sampled. */
export function hasEnoughSamples(allSeries: readonly HistorySeries[]): boolean {
  return allSeries.some(({ statistics }) => statistics !== null && statistics.sampleCount > 1);
}

/** Exact and estimated load are never mixed. Omits the unused one, and keeps one if both are empty. */
export function omitUnusedLoadSeries(allSeries: readonly HistorySeries[]): HistorySeries[] {
  const hasEstimate = allSeries.some(({ kind, statistics }) => kind === 'cpuLoadEstimatedPct' && statistics);
  const optionalKind = hasEstimate ? 'cpuLoadPct' : 'cpuLoadEstimatedPct';
  return allSeries.filter(({ kind, statistics }) => kind !== optionalKind || statistics);
}
