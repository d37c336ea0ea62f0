import { randomUUID } from 'node:crypto';

import type { DeviceTestResult } from '@/lib/hardwareTests/testResult';
import { createDatabase } from '@/services/database/database';
import { createSqlJsDriver } from '@/test/sqlJsDriver';

import { createTestResultRepository } from './testResultRepository';

function createResult(overrides: Partial<DeviceTestResult> = {}): DeviceTestResult {
  return {
    id: randomUUID(),
    test: 'colour',
    result: 'pass',
    note: '',
    at: '2027-01-05T10:00:00.000Z',
    ...overrides,
  };
}

async function createRepository(results: DeviceTestResult[] = []) {
  const repository = createTestResultRepository(createDatabase(await createSqlJsDriver()));
  for (const result of results) await repository.saveResult(result);
  return repository;
}

const getNotes = (results: DeviceTestResult[]) => results.map((result) => result.note);

test('a saved result is read back whole', async () => {
  const result = createResult({ note: `O'Brien"; DROP TABLE test_results; 屏幕 📱\nline two` });
  expect(await (await createRepository([result])).getLatestResults()).toEqual([result]);
});

test('the latest results hold one result a test, in hub order', async () => {
  const repository = await createRepository([
    createResult({ test: 'charging', note: 'charging' }),
    createResult({ note: 'first' }),
    createResult({ note: 'second' }),
  ]);
  expect(getNotes(await repository.getLatestResults())).toEqual(['second', 'charging']);
});

test('the last saved result is the latest after the clock was set back', async () => {
  const repository = await createRepository([
    createResult({ note: 'first', at: '2030-01-01T00:00:00.000Z' }),
    createResult({ note: 'second', at: '2027-01-01T00:00:00.000Z' }),
  ]);
  expect(getNotes(await repository.getLatestResults())).toEqual(['second']);
});

test('history lists the newest results of one test, up to the limit', async () => {
  const repository = await createRepository([
    ...['1', '2', '3'].map((note) => createResult({ note })),
    createResult({ test: 'pixel' }),
  ]);
  expect(getNotes(await repository.getResultHistory('colour', 2))).toEqual(['3', '2']);
});

test('saving a result twice stores it once', async () => {
  const result = createResult();
  expect(await (await createRepository([result, result])).getResultHistory('colour', 9)).toHaveLength(1);
});

test('a note of 500 characters is stored', async () => {
  const repository = await createRepository([createResult({ note: 'a'.repeat(500) })]);
  expect((await repository.getLatestResults())[0]?.note).toHaveLength(500);
});

test('a note of 501 characters is rejected', async () => {
  const repository = await createRepository();
  await expect(repository.saveResult(createResult({ note: 'a'.repeat(501) }))).rejects.toThrow(
    '500 characters',
  );
});
