import {
  type DeviceTestResult,
  TEST_KINDS,
  type TestKind,
  testResultSchema,
} from '@/lib/hardwareTests/testResult';
import type { Database } from '@/services/database/database';

export interface TestResultRepository {
  /** Ignores a result whose id is already stored. Rejects one that fails `testResultSchema`. */
  saveResult(testResult: DeviceTestResult): Promise<void>;
  /** The last saved result of each test that has one, in the order of `TEST_KINDS`. */
  getLatestResults(): Promise<DeviceTestResult[]>;
  /** Up to `limit` results of `test`, last saved first. */
  getResultHistory(test: TestKind, limit: number): Promise<DeviceTestResult[]>;
}

const COLUMNS = 'id, test, result, note, at';

export function createTestResultRepository(database: Database): TestResultRepository {
  return {
    async saveResult(testResult) {
      const { id, test, result, note, at } = testResultSchema.parse(testResult);
      await database.executeStatement(
        `INSERT INTO test_results (${COLUMNS}) VALUES (?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
        [id, test, result, note, at],
      );
    },

    async getLatestResults() {
      const rows = await database.queryRows<DeviceTestResult>(
        `SELECT ${COLUMNS} FROM test_results
         WHERE sequence IN (SELECT MAX(sequence) FROM test_results GROUP BY test)`,
      );
      return TEST_KINDS.flatMap((test) => rows.filter((row) => row.test === test));
    },

    getResultHistory: (test, limit) =>
      database.queryRows<DeviceTestResult>(
        `SELECT ${COLUMNS} FROM test_results WHERE test = ? ORDER BY sequence DESC LIMIT ?`,
        [test, limit],
      ),
  };
}
