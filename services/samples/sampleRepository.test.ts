import { createDatabase } from '@/services/database/database';
import { createSqlJsDriver } from '@/test/sqlJsDriver';

import { createSampleRepository } from './sampleRepository';

async function createRepository(timestamps: number[]) {
  const database = createDatabase(await createSqlJsDriver());
  const repository = createSampleRepository(database);
  await repository.insertSamples(timestamps.map((ts) => ({ ts, kind: 'batteryPct', value: 50.5 })));
  const queryRows = () => database.queryRows<{ ts: number }>('SELECT * FROM samples ORDER BY ts');
  return { repository, queryRows, queryTimestamps: async () => (await queryRows()).map(({ ts }) => ts) };
}

test('a sample replaces the one of the same kind and time', async () => {
  const { repository, queryRows } = await createRepository([1_800_000_000_000]);
  await repository.insertSamples([{ ts: 1_800_000_000_000, kind: 'batteryPct', value: 49.25 }]);
  expect(await queryRows()).toEqual([{ kind: 'batteryPct', ts: 1_800_000_000_000, value: 49.25 }]);
});

test('pruning keeps exactly the last 24 hours', async () => {
  const { repository, queryTimestamps } = await createRepository([0, 10_000, 86_410_000, 86_420_000]);
  await repository.pruneSamples(86_410_000);
  expect(await queryTimestamps()).toEqual([10_000, 86_410_000]);
});

test.each([
  [10_000, [60_000, 70_000, 80_000]],
  [-10_000, [40_000, 50_000, 60_000]],
])('a shift by %d ms onto occupied timestamps loses no sample', async (offsetMs, expected) => {
  const { repository, queryTimestamps } = await createRepository([50_000, 60_000, 70_000]);
  await repository.shiftSamples(offsetMs);
  expect(await queryTimestamps()).toEqual(expected);
});
