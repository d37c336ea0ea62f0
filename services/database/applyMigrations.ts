import type { SqlConnection } from './sqlDriver';
import { runInTransaction } from './transaction';

/** Applies each pending migration in its own transaction. Rejects a newer schema without writing to it. */
export async function applyMigrations(connection: SqlConnection, migrations: readonly string[]) {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`user_version ${storedVersion} exceeds the supported version ${migrations.length}`);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(connection, () =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
