import type { Snapshot } from '@/lib/system/snapshot';
import { createDatabase } from '@/services/database/database';
import { createSampleRepository } from '@/services/samples/sampleRepository';
import { createSnapshot, type SnapshotOverrides } from '@/test/createSnapshot';
import { createSqlJsDriver } from '@/test/sqlJsDriver';

import { createSampleRecorder } from './sampleRecorder';
import type { SampleKind } from './samples';

const START_MS = 1_800_000_000_000;
const HOUR_MS = 3_600_000;

async function startRecorder() {
  const database = createDatabase(await createSqlJsDriver());
  const repository = createSampleRepository(database);
  const insertSamples = jest.spyOn(repository, 'insertSamples');
  const time = { elapsedMs: 0, wallOffsetMs: 0 };
  const clock = {
    getWallTimeMs: () => START_MS + time.elapsedMs + time.wallOffsetMs,
    getMonotonicMs: () => time.elapsedMs,
  };
  const sampler = {
    addListener: jest.fn((_listener: (snapshot: Snapshot) => void) => jest.fn()),
    addPauseListener: jest.fn((_listener: () => void) => jest.fn()),
  };
  await repository.insertSamples([{ ts: START_MS - 25 * HOUR_MS, kind: 'batteryPct', value: 1 }]);
  insertSamples.mockClear();
  const recorder = createSampleRecorder({ sampler, repository, clock });
  recorder.start();
  const waitForWrites = () => new Promise((resolve) => setImmediate(resolve));
  await waitForWrites();
  return {
    recorder,
    time,
    insertSamples,
    pauseSampler: () => sampler.addPauseListener.mock.lastCall?.[0](),
    /** Delivers a snapshot `elapsedS` after the start. */
    async emitSnapshot(elapsedS: number, overrides: SnapshotOverrides = {}) {
      time.elapsedMs = elapsedS * 1000;
      sampler.addListener.mock.lastCall?.[0](createSnapshot({ system: { uptimeS: elapsedS }, ...overrides }));
      await waitForWrites();
    },
    /** Stored [seconds after the start, value] pairs. */
    async querySeries(kind: SampleKind = 'batteryPct') {
      await waitForWrites();
      const rows = await database.queryRows<{ ts: number; value: number }>(
        'SELECT ts, value FROM samples WHERE kind = ? ORDER BY ts',
        [kind],
      );
      return rows.map(({ ts, value }) => [(ts - START_MS) / 1000, value]);
    },
  };
}

test('old samples are pruned at the start', async () => {
  expect(await (await startRecorder()).querySeries()).toEqual([]);
});

test('old samples are pruned while recording', async () => {
  const { emitSnapshot, querySeries } = await startRecorder();
  await emitSnapshot(60);
  await emitSnapshot(25 * 3600);
  expect(await querySeries()).toEqual([[90_000, 80]]);
});

test('one mean is stored per 10 s, without the unreadable values', async () => {
  const { recorder, emitSnapshot, querySeries } = await startRecorder();
  for (const [elapsedS, pct] of [
    [1, 10],
    [5, null],
    [9, 20],
    [10, 70],
  ] as const)
    await emitSnapshot(elapsedS, { battery: { pct } });
  await recorder.flushSamples();
  expect(await querySeries()).toEqual([
    [0, 15],
    [10, 70],
  ]);
});

test('a flush within an interval does not split its mean', async () => {
  const { recorder, emitSnapshot, querySeries } = await startRecorder();
  for (const pct of [10, 30]) {
    await emitSnapshot(pct / 10, { battery: { pct } });
    await recorder.flushSamples();
  }
  expect(await querySeries()).toEqual([[0, 20]]);
});

test('estimated load is stored as its own kind', async () => {
  const { recorder, emitSnapshot, querySeries } = await startRecorder();
  await emitSnapshot(0, { cpu: { loadEstimated: true } });
  await recorder.flushSamples();
  expect([await querySeries('cpuLoadEstimatedPct'), await querySeries('cpuLoadPct')]).toEqual([
    [[0, 37]],
    [],
  ]);
});

test('samples are written once a minute', async () => {
  const { emitSnapshot, insertSamples } = await startRecorder();
  for (let elapsedS = 0; elapsedS <= 120; elapsedS += 5) await emitSnapshot(elapsedS);
  expect(insertSamples).toHaveBeenCalledTimes(2);
});

test('samples are written when the sampler pauses', async () => {
  const { emitSnapshot, pauseSampler, querySeries } = await startRecorder();
  await emitSnapshot(1);
  pauseSampler();
  expect(await querySeries()).toEqual([[0, 80]]);
});

test('discarded samples are never written', async () => {
  const { recorder, emitSnapshot, querySeries } = await startRecorder();
  await emitSnapshot(1);
  recorder.discardPendingSamples();
  await recorder.flushSamples();
  expect(await querySeries()).toEqual([]);
});

test('after an hour of database failures, the last ten minutes are written', async () => {
  const { recorder, emitSnapshot, insertSamples, querySeries } = await startRecorder();
  insertSamples.mockRejectedValue(new Error('database or disk is full'));
  for (let elapsedS = 0; elapsedS < 3600; elapsedS += 10) await emitSnapshot(elapsedS);
  insertSamples.mockRestore();
  await recorder.flushSamples();
  expect(await querySeries()).toEqual(Array.from({ length: 60 }, (_, index) => [3000 + index * 10, 80]));
});

test.each([48, -48])('samples keep their age when the wall clock jumps by %d h', async (jumpH) => {
  const { recorder, time, emitSnapshot, querySeries } = await startRecorder();
  await emitSnapshot(60, { battery: { pct: 3 } });
  await emitSnapshot(70, { battery: { pct: 2 } });
  time.wallOffsetMs = jumpH * HOUR_MS;
  await emitSnapshot(7200, { battery: { pct: 1 } });
  await recorder.flushSamples();
  const jumpS = jumpH * 3600;
  expect(await querySeries()).toEqual([
    [jumpS + 60, 3],
    [jumpS + 70, 2],
    [jumpS + 7200, 1],
  ]);
});

test('deep sleep is not mistaken for a wall clock jump', async () => {
  const { recorder, time, emitSnapshot, querySeries } = await startRecorder();
  await emitSnapshot(0);
  time.wallOffsetMs = HOUR_MS;
  await emitSnapshot(10, { system: { uptimeS: 3610 } });
  await recorder.flushSamples();
  expect(await querySeries()).toEqual([
    [0, 80],
    [3610, 80],
  ]);
});
