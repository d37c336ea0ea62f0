import type { BenchmarkRun } from '@/lib/benchmark/run';
import { createDatabase } from '@/services/database/database';
import { createRun, createRunId } from '@/test/createRun';
import { createSqlJsDriver } from '@/test/sqlJsDriver';

import { createRunRepository } from './runRepository';

const CURVES = { intervalS: 2, tempC: [40, null], batteryTempC: [], freqMHz: [], operationsPerS: [] };

async function createRepository(runs: BenchmarkRun[] = []) {
  const repository = createRunRepository(createDatabase(await createSqlJsDriver()));
  for (const run of runs) await repository.saveRun(run);
  return repository;
}

const createRunOnDay = (day: number, overrides: Partial<BenchmarkRun> = {}) =>
  createRun({ startedAt: `2027-01-0${day}T10:00:00.000Z`, score: day, ...overrides });
const getScores = (runs: { score: number | null }[]) => runs.map((run) => run.score);

test('a saved run is read back whole', async () => {
  const run = createRun({ curves: CURVES, deviceLabel: `O'Brien"; DROP TABLE runs; 手机` });
  expect(await (await createRepository([run])).getRun(run.id)).toEqual(run);
});

test('saving again replaces the run', async () => {
  const run = createRun({ score: 1 });
  const repository = await createRepository([run, { ...run, score: 2 }]);
  expect(getScores(await repository.getHistoryPage({ limit: 9 }))).toEqual([2]);
});

test('getRuns omits unknown ids', async () => {
  const run = createRun();
  expect(await (await createRepository([run])).getRuns([createRunId(7), run.id])).toEqual([run]);
});

test('history holds no curves', async () => {
  const [summary] = await (
    await createRepository([createRun({ curves: CURVES })])
  ).getHistoryPage({ limit: 1 });
  expect(summary).not.toHaveProperty('curves');
});

test('history is ordered by instant, not by ISO text', async () => {
  const repository = await createRepository([
    createRun({ score: 1, startedAt: '2027-01-05T14:00:00+09:00' }),
    createRun({ score: 2, startedAt: '2027-01-05T08:00:00Z' }),
  ]);
  expect(getScores(await repository.getHistoryPage({ limit: 9 }))).toEqual([2, 1]);
});

test('paging neither skips nor repeats runs with the same start', async () => {
  const repository = await createRepository([1, 2, 3].map((score) => createRun({ score })));
  const firstPage = await repository.getHistoryPage({ limit: 2 });
  const secondPage = await repository.getHistoryPage({ limit: 2, after: firstPage[1] });
  expect(getScores([...firstPage, ...secondPage])).toEqual([3, 2, 1]);
});

test('history filters by kind and status', async () => {
  const repository = await createRepository([
    createRunOnDay(1),
    createRunOnDay(2, { kind: 'storage' }),
    createRunOnDay(3, { status: 'failed' }),
  ]);
  expect(getScores(await repository.getHistoryPage({ kind: 'cpu', status: 'completed', limit: 9 }))).toEqual([
    1,
  ]);
});

describe.each<[string, Partial<BenchmarkRun>]>([
  ['an imported run', { imported: true }],
  ['a cancelled run', { status: 'cancelled' }],
  ['another workload version', { workloadVersion: 99 }],
  ['another kind', { kind: 'storage' }],
])('%s', (_, overrides) => {
  test('is never the latest run', async () => {
    const repository = await createRepository([createRunOnDay(1), createRunOnDay(2, overrides)]);
    expect((await repository.getLatestOwnRun('cpu'))?.score).toBe(1);
  });

  test('is never the previous run', async () => {
    const run = createRunOnDay(3);
    const repository = await createRepository([
      createRunOnDay(1),
      createRunOnDay(2, overrides),
      run,
      createRunOnDay(4),
    ]);
    expect((await repository.getPreviousOwnRun(run))?.score).toBe(1);
  });
});

test('a time range holds the own runs that started in it', async () => {
  const repository = await createRepository(
    [1, 2, 4].map((day) => createRunOnDay(day)).concat(createRunOnDay(3, { imported: true })),
  );
  const runs = await repository.getOwnRunsInRange(
    Date.parse('2027-01-02T00:00Z'),
    Date.parse('2027-01-04T00:00Z'),
  );
  expect(getScores(runs)).toEqual([2]);
});

test('a deleted run is gone', async () => {
  const run = createRun();
  const repository = await createRepository([run]);
  await repository.deleteRun(run.id);
  expect(await repository.getRun(run.id)).toBeNull();
});

test('an interrupted run fails with its reason', async () => {
  const run = createRun({ status: 'running' });
  const repository = await createRepository([run]);
  await repository.failInterruptedRuns(null);
  expect(await repository.getRun(run.id)).toEqual({
    ...run,
    status: 'failed',
    reason: { code: 'interrupted' },
  });
});

test('the active run is not interrupted', async () => {
  const run = createRun({ status: 'running' });
  const repository = await createRepository([run]);
  await repository.failInterruptedRuns(run.id);
  expect((await repository.getRun(run.id))?.status).toBe('running');
});

test('an import counts the new runs across batches and marks them', async () => {
  const repository = await createRepository();
  const runs = Array.from({ length: 250 }, () => createRun());
  expect(await repository.insertImportedRuns([...runs, ...runs.slice(0, 5)])).toBe(250);
  expect((await repository.getHistoryPage({ limit: 999 })).filter((run) => run.imported)).toHaveLength(250);
});

test('an import leaves a stored run with the same id untouched', async () => {
  const run = createRun();
  const repository = await createRepository([run]);
  expect(await repository.insertImportedRuns([{ ...run, score: 1 }])).toBe(0);
  expect(await repository.getRun(run.id)).toEqual(run);
});

test('an import that fails in a later batch stores nothing', async () => {
  const repository = await createRepository();
  const runs = [...Array.from({ length: 150 }, () => createRun()), createRun({ startedAt: 'invalid' })];
  await expect(repository.insertImportedRuns(runs)).rejects.toThrow('NOT NULL');
  expect(await repository.getHistoryPage({ limit: 1 })).toEqual([]);
});
