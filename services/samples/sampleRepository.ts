import { SAMPLE_RETENTION_MS, type SampleRepository } from '@/lib/sampling/samples';
import type { Database } from '@/services/database/database';

export function createSampleRepository(database: Database): SampleRepository {
  return {
    async insertSamples(samples) {
      // One JSON parameter makes a batch of any size a single atomic statement.
      await database.executeStatement(
        `INSERT OR REPLACE INTO samples (kind, ts, value)
         SELECT value ->> 'kind', value ->> 'ts', value ->> 'value' FROM json_each(?)`,
        [JSON.stringify(samples)],
      );
    },
    async pruneSamples(nowMs) {
      await database.executeStatement('DELETE FROM samples WHERE ts NOT BETWEEN ? AND ?', [
        nowMs - SAMPLE_RETENTION_MS,
        nowMs,
      ]);
    },
    shiftSamples: (offsetMs) =>
      database.runTransaction(async (transaction) => {
        // SQLite checks the primary key row by row, so the rows move through negative values that cannot collide.
        await transaction.executeStatement('UPDATE samples SET ts = -ts');
        await transaction.executeStatement('UPDATE OR REPLACE samples SET ts = ? - ts', [offsetMs]);
      }),
  };
}
