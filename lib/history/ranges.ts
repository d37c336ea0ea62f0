import { format } from 'date-fns/format';

import { formatTimeOfDay } from '@/lib/format/dateTime';
import { SAMPLE_INTERVAL_MS } from '@/lib/sampling/samples';

const HOUR_MS = 3_600_000;

export interface HistoryRange {
  hourCount: number;
  /** A multiple of SAMPLE_INTERVAL_MS, so that each bucket spans the same number of samples. */
  bucketMs: number;
}

export const HISTORY_RANGES = [
  { hourCount: 1, bucketMs: 20_000 },
  { hourCount: 6, bucketMs: 120_000 },
  { hourCount: 24, bucketMs: 300_000 },
] as const satisfies readonly HistoryRange[];

/** Wall time from `startMs` inclusive to `endMs` exclusive, divided into equal buckets. */
export interface HistoryWindow {
  startMs: number;
  endMs: number;
  bucketMs: number;
  bucketCount: number;
}

/** The window that ends with the sample interval holding `nowMs`. */
export function getHistoryWindow({ hourCount, bucketMs }: HistoryRange, nowMs: number): HistoryWindow {
  const durationMs = hourCount * HOUR_MS;
  const endMs = (Math.floor(nowMs / SAMPLE_INTERVAL_MS) + 1) * SAMPLE_INTERVAL_MS;
  return { startMs: endMs - durationMs, endMs, bucketMs, bucketCount: durationMs / bucketMs };
}

/** "14:02", or "now" for the last bucket. A 24-hour window also names the day: "Sun 14:02". */
export function formatBucketTime(
  { startMs, endMs, bucketMs, bucketCount }: HistoryWindow,
  index: number,
): string {
  if (index === bucketCount - 1) return 'now';
  const timeMs = startMs + index * bucketMs;
  return endMs - startMs < 24 * HOUR_MS ? formatTimeOfDay(timeMs) : format(timeMs, 'EEE HH:mm');
}
