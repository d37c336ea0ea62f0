import { applyMigrations } from './applyMigrations';
import { MIGRATIONS } from './migrations';
import type { SqlConnection, SqlDriver, SqlValue } from './sqlDriver';
import { runInTransaction } from './transaction';

export interface SqlExecutor {
  queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Resolves to the number of changed rows. */
  executeStatement(sql: string, params?: SqlValue[]): Promise<number>;
}

/** Opens and migrates on first use. Every method rejects while the database cannot be opened. */
export interface Database extends SqlExecutor {
  /** Inside `operation` use only `transaction`: a call on the database itself would deadlock. */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Deletes the database file, even a corrupt or newer one. The next call creates an empty one. */
  deleteAllData(): Promise<void>;
}

function createExecutor(connection: SqlConnection): SqlExecutor {
  return {
    queryRows: (sql, params = []) => connection.getAllAsync(sql, params),
    executeStatement: async (sql, params = []) => (await connection.runAsync(sql, params)).changes,
  };
}

export function createDatabase(driver: SqlDriver): Database {
  let openConnection: SqlConnection | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  // All calls share one connection, so they are serialised: otherwise an unrelated write would join
  // an open transaction and be rolled back with it.
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function getConnection(): Promise<SqlConnection> {
    if (openConnection) return openConnection;
    const connection = await driver.openConnection();
    try {
      await applyMigrations(connection, MIGRATIONS);
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
    openConnection = connection;
    return connection;
  }

  return {
    queryRows: (sql, params) =>
      enqueueTask(async () => createExecutor(await getConnection()).queryRows(sql, params)),
    executeStatement: (sql, params) =>
      enqueueTask(async () => createExecutor(await getConnection()).executeStatement(sql, params)),
    runTransaction: (operation) =>
      enqueueTask(async () => {
        const connection = await getConnection();
        return runInTransaction(connection, () => operation(createExecutor(connection)));
      }),
    deleteAllData: () =>
      enqueueTask(async () => {
        await openConnection?.closeAsync();
        openConnection = null;
        await driver.deleteDatabase();
      }),
  };
}
