import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection, SqlDriver, SqlValue } from '@/services/database/sqlDriver';

function createConnection(database: SqlJsDatabase): SqlConnection {
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, params) => ({ changes: database.run(source, params).getRowsModified() }),
    async getAllAsync<Row>(source: string, params: SqlValue[]) {
      const statement = database.prepare(source, params);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    // As in SQLite, closing a connection rolls back its open transaction and keeps the committed data.
    async closeAsync() {
      try {
        database.exec('ROLLBACK');
      } catch {
        // No transaction was open.
      }
    },
  };
}

/** An in-memory SQLite database for Node. `fileContent` is the initial database file. */
export async function createSqlJsDriver(fileContent?: Uint8Array) {
  const { Database } = await initSqlJs();
  let database = new Database(fileContent);
  const driver: SqlDriver = {
    openConnection: async () => createConnection(database),
    async deleteDatabase() {
      database.close();
      database = new Database();
    },
  };
  return { ...driver, exportFile: () => database.export() };
}
