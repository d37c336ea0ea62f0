import type { SqlConnection } from './sqlDriver';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await operation();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may have rolled back already; ROLLBACK then fails and would mask `error`.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
