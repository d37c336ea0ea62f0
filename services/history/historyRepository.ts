import type { HistoryRow } from '@/lib/history/csv';
import type { HistoryWindow } from '@/lib/history/ranges';
import { createHistorySeries, type HistoryBucket, type HistorySeries } from '@/lib/history/series';
import type { SampleKind } from '@/lib/sampling/samples';
import type { Database } from '@/services/database/database';

// A run's start is stored as a sample whose `value` is its original `ts`. A wall clock change shifts `ts` with
// the other samples, and `value` still identifies the run.
const RUN_START_KIND = 'runStartMs';

export interface HistoryRepository {
  getSeries(kind: SampleKind, timeWindow: HistoryWindow): Promise<HistorySeries>;
  /** Every stored interval of the window, oldest first. */
  getRows(timeWindow: HistoryWindow): Promise<HistoryRow[]>;
  saveRunStart(startMs: number): Promise<void>;
  /** Maps each saved `startMs` to its position in the current wall time. */
  getRunStarts(): Promise<Map<number, number>>;
}

export function createHistoryRepository(database: Database): HistoryRepository {
  return {
    async getSeries(kind, { startMs, endMs, bucketMs, bucketCount }) {
      // A driver can bind a number as REAL, so the cast is what makes this an integer division.
      const buckets = await database.queryRows<HistoryBucket>(
        `SELECT CAST((ts - ?) / ? AS INTEGER) AS bucketIndex,
                MIN(value) AS min, MAX(value) AS max, SUM(value) AS sum, COUNT(*) AS sampleCount
         FROM samples WHERE kind = ? AND ts >= ? AND ts < ? GROUP BY bucketIndex`,
        [startMs, bucketMs, kind, startMs, endMs],
      );
      return createHistorySeries(kind, buckets, bucketCount);
    },
    async getRows({ startMs, endMs }) {
      const rows = await database.queryRows<{ ts: number; valuesJson: string }>(
        `SELECT ts, json_group_object(kind, value) AS valuesJson
         FROM samples WHERE kind != ? AND ts >= ? AND ts < ? GROUP BY ts ORDER BY ts`,
        [RUN_START_KIND, startMs, endMs],
      );
      return rows.map(({ ts, valuesJson }) => ({ ts, values: JSON.parse(valuesJson) }));
    },
    async saveRunStart(startMs) {
      await database.executeStatement('INSERT OR REPLACE INTO samples (kind, ts, value) VALUES (?, ?, ?)', [
        RUN_START_KIND,
        startMs,
        startMs,
      ]);
    },
    async getRunStarts() {
      const rows = await database.queryRows<{ ts: number; value: number }>(
        'SELECT ts, value FROM samples WHERE kind = ?',
        [RUN_START_KIND],
      );
      return new Map(rows.map(({ ts, value }) => [value, ts]));
    },
  };
}
