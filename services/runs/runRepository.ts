import type { BenchmarkRun, RunKind, RunStatus, RunSummary, StopReason } from '@/lib/benchmark/run';
import { WORKLOAD_VERSION } from '@/lib/benchmark/workloadReference';
import type { Database } from '@/services/database/database';
import type { SqlValue } from '@/services/database/sqlDriver';

export interface HistoryQuery {
  kind?: RunKind;
  status?: RunStatus;
  /** The last run of the preceding page. */
  after?: Pick<RunSummary, 'id' | 'startedAt'>;
  limit: number;
}

/** Lists are newest first. "Own" means not imported. */
export interface RunRepository {
  /** Inserts the run, or replaces the one with its id. */
  saveRun(run: BenchmarkRun): Promise<void>;
  getRun(id: string): Promise<BenchmarkRun | null>;
  /** Omits unknown ids. */
  getRuns(ids: readonly string[]): Promise<BenchmarkRun[]>;
  getHistoryPage(query: HistoryQuery): Promise<RunSummary[]>;
  /** Own completed runs of the current workload version. */
  getRecentOwnRuns(kind: RunKind, limit: number): Promise<RunSummary[]>;
  /** The first of `getRecentOwnRuns`. */
  getLatestOwnRun(kind: RunKind): Promise<RunSummary | null>;
  /** The own completed run of the same kind and workload version that precedes `run`. */
  getPreviousOwnRun(run: RunSummary): Promise<RunSummary | null>;
  /** Own runs of any status that started in [`fromMs`, `toMs`], in milliseconds since the Unix epoch. */
  getOwnRunsInRange(fromMs: number, toMs: number): Promise<RunSummary[]>;
  deleteRun(id: string): Promise<void>;
  /** Sets every `running` run except `activeRunId` to `failed`. */
  failInterruptedRuns(activeRunId: string | null): Promise<void>;
  /** Stores `runs` as imported in one transaction and skips known ids. Resolves to the added count. */
  insertImportedRuns(runs: readonly BenchmarkRun[]): Promise<number>;
}

interface RunRow {
  summary_json: string;
  curves_json: string | null;
}

const COLUMNS = '(id, kind, status, imported, workload_version, started_at_ms, summary_json, curves_json)';
const ROW_PLACEHOLDERS = '(?, ?, ?, ?, ?, ?, ?, ?)';
const INSERT_BATCH_SIZE = 100;
const NEWEST_FIRST = 'ORDER BY started_at_ms DESC, id DESC';
const OLDER_THAN = '(started_at_ms, id) < (?, ?)';
const OWN_COMPLETED = "imported = 0 AND status = 'completed' AND kind = ? AND workload_version = ?";
const NO_LIMIT = -1;

function getRowValues({ curves, ...summary }: BenchmarkRun): SqlValue[] {
  return [
    summary.id,
    summary.kind,
    summary.status,
    Number(summary.imported),
    summary.workloadVersion,
    Date.parse(summary.startedAt),
    JSON.stringify(summary),
    curves && JSON.stringify(curves),
  ];
}

function parseRunRow(row: RunRow): BenchmarkRun {
  return { ...JSON.parse(row.summary_json), curves: row.curves_json && JSON.parse(row.curves_json) };
}

export function createRunRepository(database: Database): RunRepository {
  async function querySummaries(conditions: string[], params: SqlValue[], limit: number) {
    const whereClause = conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '';
    const rows = await database.queryRows<Pick<RunRow, 'summary_json'>>(
      `SELECT summary_json FROM runs ${whereClause} ${NEWEST_FIRST} LIMIT ?`,
      [...params, limit],
    );
    return rows.map((row): RunSummary => JSON.parse(row.summary_json));
  }

  async function getRuns(ids: readonly string[]) {
    const rows = await database.queryRows<RunRow>(
      `SELECT summary_json, curves_json FROM runs
       WHERE id IN (SELECT value FROM json_each(?)) ${NEWEST_FIRST}`,
      [JSON.stringify(ids)],
    );
    return rows.map(parseRunRow);
  }

  function getRecentOwnRuns(kind: RunKind, limit: number) {
    return querySummaries([OWN_COMPLETED], [kind, WORKLOAD_VERSION], limit);
  }

  return {
    getRuns,
    getRecentOwnRuns,
    getRun: async (id) => (await getRuns([id]))[0] ?? null,
    getLatestOwnRun: async (kind) => (await getRecentOwnRuns(kind, 1))[0] ?? null,
    getOwnRunsInRange: (fromMs, toMs) =>
      querySummaries(['imported = 0', 'started_at_ms BETWEEN ? AND ?'], [fromMs, toMs], NO_LIMIT),

    async saveRun(run) {
      await database.executeStatement(
        `INSERT OR REPLACE INTO runs ${COLUMNS} VALUES ${ROW_PLACEHOLDERS}`,
        getRowValues(run),
      );
    },

    getHistoryPage({ kind, status, after, limit }) {
      const filters: { sql: string; params: SqlValue[] }[] = [];
      if (kind) filters.push({ sql: 'kind = ?', params: [kind] });
      if (status) filters.push({ sql: 'status = ?', params: [status] });
      if (after) filters.push({ sql: OLDER_THAN, params: [Date.parse(after.startedAt), after.id] });
      return querySummaries(
        filters.map((filter) => filter.sql),
        filters.flatMap((filter) => filter.params),
        limit,
      );
    },

    async getPreviousOwnRun(run) {
      const params = [run.kind, run.workloadVersion, Date.parse(run.startedAt), run.id];
      return (await querySummaries([OWN_COMPLETED, OLDER_THAN], params, 1))[0] ?? null;
    },

    async deleteRun(id) {
      await database.executeStatement('DELETE FROM runs WHERE id = ?', [id]);
    },

    async failInterruptedRuns(activeRunId) {
      const reason: StopReason = { code: 'interrupted' };
      await database.executeStatement(
        `UPDATE runs
         SET status = 'failed',
             summary_json = json_set(summary_json, '$.status', 'failed', '$.reason', json(?))
         WHERE imported = 0 AND status = 'running' AND id IS NOT ?`,
        [JSON.stringify(reason), activeRunId],
      );
    },

    insertImportedRuns: (runs) =>
      database.runTransaction(async (transaction) => {
        let addedCount = 0;
        for (let offset = 0; offset < runs.length; offset += INSERT_BATCH_SIZE) {
          const batch = runs.slice(offset, offset + INSERT_BATCH_SIZE);
          addedCount += await transaction.executeStatement(
            `INSERT INTO runs ${COLUMNS} VALUES ${batch.map(() => ROW_PLACEHOLDERS).join(', ')}
             ON CONFLICT (id) DO NOTHING`,
            batch.flatMap((run) => getRowValues({ ...run, imported: true })),
          );
        }
        return addedCount;
      }),
  };
}
