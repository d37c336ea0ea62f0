import * as fc from 'fast-check';

import { getHistoryWindow, HISTORY_RANGES } from '@/lib/history/ranges';
import type { MetricSample } from '@/lib/sampling/samples';
import { createDatabase } from '@/services/database/database';
import { createSampleRepository } from '@/services/samples/sampleRepository';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';
import { createSqlJsDriver } from '@/test/sqlJsDriver';

import { createHistoryRepository } from './historyRepository';

const START_MS = 1_800_000_000_000;
const WINDOW = { startMs: START_MS, endMs: START_MS + 60_000, bucketMs: 20_000, bucketCount: 3 };

function createSample(offsetS: number, value: number, kind: MetricSample['kind'] = 'cpuTempC'): MetricSample {
  return { ts: START_MS + offsetS * 1000, kind, value };
}

async function createStore(storedSamples: MetricSample[]) {
  const database = createDatabase(await createSqlJsDriver());
  const samples = createSampleRepository(database);
  await samples.insertSamples(storedSamples);
  return { samples, history: createHistoryRepository(database) };
}

test('a bucket holds the mean of its samples, and one without samples is a gap', async () => {
  const { history } = await createStore([createSample(0, 30), createSample(10, 50), createSample(40, 70)]);

  expect((await history.getSeries('cpuTempC', WINDOW)).values).toEqual([40, null, 70]);
});

test('statistics come from the samples, not from the bucket means', async () => {
  const { history } = await createStore([createSample(0, 10), createSample(10, 90), createSample(40, 20)]);

  expect((await history.getSeries('cpuTempC', WINDOW)).statistics).toEqual({
    min: 10,
    mean: 40,
    max: 90,
    sampleCount: 3,
  });
});

test('samples outside the window or of another kind are excluded', async () => {
  const { history } = await createStore([
    createSample(-10, 1),
    createSample(60, 1),
    createSample(0, 1, 'gpuTempC'),
  ]);

  expect(await history.getSeries('cpuTempC', WINDOW)).toEqual({
    kind: 'cpuTempC',
    values: [null, null, null],
    statistics: null,
  });
});

test('every range has at most 300 points and ends with the current sample', async () => {
  const { history } = await createStore([createSample(0, 42)]);

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...HISTORY_RANGES), fc.nat(9999), async (range, offsetMs) => {
      const { values } = await history.getSeries('cpuTempC', getHistoryWindow(range, START_MS + offsetMs));
      expect(values.length).toBeLessThanOrEqual(300);
      expect(values[values.length - 1]).toBe(42);
    }),
    PROPERTY_OPTIONS,
  );
});

test('rows combine the kinds of each interval, oldest first, without run starts', async () => {
  const { history } = await createStore([
    createSample(10, 41.5),
    createSample(0, 40),
    createSample(0, 80, 'batteryPct'),
  ]);
  await history.saveRunStart(START_MS + 1234);

  expect(await history.getRows(WINDOW)).toEqual([
    { ts: START_MS, values: { batteryPct: 80, cpuTempC: 40 } },
    { ts: START_MS + 10_000, values: { cpuTempC: 41.5 } },
  ]);
});

test('a run start shifts with the samples', async () => {
  const { history, samples } = await createStore([]);
  await history.saveRunStart(START_MS);

  await samples.shiftSamples(-3_600_000);

  expect(await history.getRunStarts()).toEqual(new Map([[START_MS, START_MS - 3_600_000]]));
});
