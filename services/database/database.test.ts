import { createSqlJsDriver } from '@/test/sqlJsDriver';

import { applyMigrations } from './applyMigrations';
import { createDatabase } from './database';
import { MIGRATIONS } from './migrations';

const LIST_TABLES = "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name";

async function createNotesDatabase() {
  const database = createDatabase(await createSqlJsDriver());
  await database.executeStatement('CREATE TABLE notes (text TEXT)');
  return database;
}

describe('migrations', () => {
  const FIRST = 'CREATE TABLE first (id INTEGER)';
  const SECOND = 'CREATE TABLE second (id INTEGER)';

  it('bring a new database to the current version', async () => {
    const database = createDatabase(await createSqlJsDriver());
    expect(await database.queryRows('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
  });

  it('keep the rows of an earlier version', async () => {
    const connection = await (await createSqlJsDriver()).openConnection();
    await applyMigrations(connection, [FIRST]);
    await connection.runAsync('INSERT INTO first VALUES (7)', []);
    await applyMigrations(connection, [FIRST, SECOND]);
    expect(await connection.getAllAsync('SELECT id FROM first', [])).toEqual([{ id: 7 }]);
  });

  it('resume after process death between a migration and its commit', async () => {
    const connection = await (await createSqlJsDriver()).openConnection();
    await applyMigrations(connection, [FIRST]);
    await new Promise<void>((resolve) => {
      const execAsync = (source: string) =>
        source === 'COMMIT' ? new Promise<void>(() => resolve()) : connection.execAsync(source);
      void applyMigrations({ ...connection, execAsync }, [FIRST, SECOND]);
    });
    await connection.closeAsync();
    expect(await connection.getAllAsync(LIST_TABLES, [])).toEqual([{ name: 'first' }]);

    await applyMigrations(connection, [FIRST, SECOND]);
    expect(await connection.getAllAsync(LIST_TABLES, [])).toEqual([{ name: 'first' }, { name: 'second' }]);
  });

  it('leave nothing of a migration that fails', async () => {
    const connection = await (await createSqlJsDriver()).openConnection();
    await expect(applyMigrations(connection, [`${FIRST}; INVALID`])).rejects.toThrow('syntax error');
    expect(await connection.getAllAsync(LIST_TABLES, [])).toEqual([]);
  });
});

describe('an unreadable database', () => {
  const CORRUPT_CONTENT = new Uint8Array(4096).fill(0x5a);

  it('is left untouched when it is from a newer version', async () => {
    const driver = await createSqlJsDriver();
    await (await driver.openConnection()).execAsync('CREATE TABLE future (id); PRAGMA user_version = 99');
    const originalContent = driver.exportFile();
    await expect(createDatabase(driver).queryRows('SELECT 1')).rejects.toThrow('user_version 99');
    expect(driver.exportFile()).toEqual(originalContent);
  });

  it('is kept when it is corrupt', async () => {
    const driver = await createSqlJsDriver(CORRUPT_CONTENT.slice());
    const deleteDatabase = jest.spyOn(driver, 'deleteDatabase');
    await expect(createDatabase(driver).queryRows('SELECT 1')).rejects.toThrow('not a database');
    expect(deleteDatabase).not.toHaveBeenCalled();
  });

  it('is replaced by an empty one after deleteAllData', async () => {
    const database = createDatabase(await createSqlJsDriver(CORRUPT_CONTENT.slice()));
    await database.deleteAllData();
    expect(await database.queryRows('SELECT id FROM runs')).toEqual([]);
  });
});

describe('transactions', () => {
  it('roll back their own writes and not a concurrent one', async () => {
    const database = await createNotesDatabase();
    const transaction = database.runTransaction(async ({ executeStatement }) => {
      await executeStatement("INSERT INTO notes VALUES ('inside')");
      throw new Error('Injected failure');
    });
    const concurrentWrite = database.executeStatement("INSERT INTO notes VALUES ('outside')");
    await Promise.allSettled([transaction, concurrentWrite]);
    expect(await database.queryRows('SELECT text FROM notes')).toEqual([{ text: 'outside' }]);
  });

  it('report a full disk and keep the earlier rows', async () => {
    const database = await createNotesDatabase();
    await database.executeStatement("INSERT INTO notes VALUES ('earlier')");
    await database.queryRows('PRAGMA max_page_count = 1');
    const transaction = database.runTransaction(({ executeStatement }) =>
      executeStatement('INSERT INTO notes VALUES (?)', ['x'.repeat(100_000)]),
    );
    await expect(transaction).rejects.toThrow('disk is full');
    expect(await database.queryRows('SELECT text FROM notes')).toEqual([{ text: 'earlier' }]);
  });
});
