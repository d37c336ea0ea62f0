import * as fc from 'fast-check';

import { createPickedFile } from '@/dev/fakes/fileExchange';
import { RUN_KINDS } from '@/lib/benchmark/run';
import { createDatabase } from '@/services/database/database';
import type { SqlDriver } from '@/services/database/sqlDriver';
import { createRunRepository } from '@/services/runs/runRepository';
import { createReport } from '@/test/createReport';
import { createRun } from '@/test/createRun';
import versionOneReport from '@/test/fixtures/report-version-1.json';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';
import { createSqlJsDriver } from '@/test/sqlJsDriver';

import { importReport } from './importReport';
import { serialiseReport } from './report';

const VERSION_ONE_JSON = JSON.stringify(versionOneReport);

async function createStore(driver?: SqlDriver) {
  const database = createDatabase(driver ?? (await createSqlJsDriver()));
  const runs = createRunRepository(database);
  return {
    database,
    runs,
    importContent: (content: string | Uint8Array) => importReport(createPickedFile(content), runs),
    countRuns: async () => (await runs.getHistoryPage({ limit: 1000 })).length,
  };
}

function createJsonWithRuns(runCount: number) {
  return JSON.stringify({ ...createReport(), runs: Array.from({ length: runCount }, () => createRun()) });
}

test('a second import of the same file adds nothing', async () => {
  const store = await createStore();
  await store.importContent(VERSION_ONE_JSON);
  expect(await store.importContent(VERSION_ONE_JSON)).toMatchObject({ status: 'imported', addedCount: 0 });
  expect(await store.countRuns()).toBe(3);
});

test('this phone’s own report does not overwrite its runs', async () => {
  const store = await createStore();
  const ownRun = createRun({ score: 9000 });
  await store.runs.saveRun(ownRun);
  await store.importContent(serialiseReport(createReport({ runs: [{ ...ownRun, score: 1 }] })));
  expect(await store.runs.getRun(ownRun.id)).toMatchObject({ score: 9000, imported: false });
});

test('a file that cannot be read is reported as unreadable', async () => {
  const file = { sizeBytes: 100, readBytes: () => Promise.reject(new Error('FileNotFoundException')) };
  expect(await importReport(file, (await createStore()).runs)).toEqual({ status: 'unreadable' });
});

test('a disk that fills during the import leaves no run stored', async () => {
  const store = await createStore();
  // Room for the first batch of 100 runs, but not for all 500.
  await store.database.queryRows('PRAGMA max_page_count = 80');
  expect(await store.importContent(createJsonWithRuns(500))).toEqual({ status: 'notSaved' });
  expect(await store.countRuns()).toBe(0);
});

test('process death during the import leaves no run stored', async () => {
  const driver = await createSqlJsDriver();
  const connection = await driver.openConnection();
  const store = await createStore({ ...driver, openConnection: async () => connection });
  const { runAsync } = connection;
  await new Promise<void>((reportDeath) => {
    // The first batch is written, and then nothing runs again.
    connection.runAsync = async (sql, params) => {
      await runAsync(sql, params);
      reportDeath();
      return new Promise(() => undefined);
    };
    void store.importContent(createJsonWithRuns(250));
  });

  // sql.js has no journal file. This stands in for SQLite's recovery of an uncommitted transaction.
  await connection.execAsync('ROLLBACK');
  const restartedStore = await createStore(await createSqlJsDriver(driver.exportFile()));
  expect(await restartedStore.countRuns()).toBe(0);
});

test('export and then import preserves every run', async () => {
  const rate = fc.option(fc.double({ min: 0.001, max: 1e6, noNaN: true }));
  const curve = fc.array(fc.option(fc.double({ min: 1, max: 120, noNaN: true })), { maxLength: 20 });
  const run = fc
    .record({
      kind: fc.constantFrom(...RUN_KINDS),
      status: fc.constantFrom('completed', 'cancelled', 'failed'),
      startedAt: fc.integer({ min: 0, max: 4e12 }).map((timeMs) => new Date(timeMs).toISOString()),
      deviceLabel: fc.string({ unit: 'binary', maxLength: 30 }).map((text) => `"${text}\\`),
      score: fc.option(fc.nat(1e9)),
      readMBs: rate,
      writeMBs: rate,
      throttled: fc.boolean(),
      imported: fc.boolean(),
      workloadVersion: fc.integer({ min: 1, max: 9 }),
      curves: fc.option(
        fc.record({
          intervalS: fc.integer({ min: 1, max: 10 }),
          tempC: curve,
          batteryTempC: curve,
          freqMHz: curve,
          operationsPerS: curve,
        }),
      ),
    })
    .map((fields) => createRun(fields));
  const store = await createStore();

  await fc.assert(
    fc.asyncProperty(fc.array(run, { maxLength: 5 }), async (runs) => {
      await store.importContent(serialiseReport(createReport({ runs })));
      for (const exportedRun of runs) {
        expect(await store.runs.getRun(exportedRun.id)).toEqual({ ...exportedRun, imported: true });
      }
    }),
    PROPERTY_OPTIONS,
  );
});

describe('a mutated file is refused with nothing stored, or imported whole', () => {
  async function checkMutations(mutatedContent: fc.Arbitrary<string | Uint8Array>) {
    const store = await createStore();
    const statuses = new Set();
    await fc.assert(
      fc.asyncProperty(mutatedContent, async (content) => {
        await store.database.executeStatement('DELETE FROM runs');
        const result = await store.importContent(content);
        statuses.add(result.status);
        expect(await store.countRuns()).toBe(result.status === 'imported' ? result.runs.length : 0);
      }),
      PROPERTY_OPTIONS,
    );
    // An exception in the parser would appear here as `unreadable`.
    expect(statuses).toEqual(new Set(['imported', 'refused']));
  }

  test('when bytes are replaced', async () => {
    const edit = fc.tuple(fc.nat(VERSION_ONE_JSON.length), fc.nat(4), fc.uint8Array({ maxLength: 3 }));
    const bytes = Buffer.from(VERSION_ONE_JSON);
    await checkMutations(
      edit.map(([offset, deletedCount, inserted]) =>
        Buffer.concat([bytes.subarray(0, offset), inserted, bytes.subarray(offset + deletedCount)]),
      ),
    );
  });

  test('when the values of a field are replaced', async () => {
    const fieldName = fc.constantFrom(...Object.keys(versionOneReport), ...Object.keys(createRun()));
    await checkMutations(
      fc
        .tuple(fieldName, fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined }))
        .map(([name, replacement]) =>
          JSON.stringify(versionOneReport, (key, value) => (key === name ? replacement : value)),
        ),
    );
  });
});
