import assert from 'node:assert/strict';
import { test } from 'node:test';

import { executeHostRun } from '@/scripts/host/executeHostRun';
import { runWithHostEngine } from '@/scripts/host/hostEngine';

test('the state machine completes a stress test on the real engine', async () => {
  const { status, durationS } = await runWithHostEngine((engine) =>
    executeHostRun(engine, { kind: 'stress', durationS: 2, threadCount: 1 }),
  );
  assert.deepEqual({ status, durationS }, { status: 'completed', durationS: 2 });
});

test('the state machine completes a storage run on the real engine', async () => {
  const run = await runWithHostEngine((engine) => executeHostRun(engine, { kind: 'storage' }));
  assert.equal(run.status, 'completed');
  assert.ok(run.readMBs && run.writeMBs && run.randomReadIops && run.randomWriteIops, JSON.stringify(run));
});

test('the host engine throws if a job is running', () =>
  runWithHostEngine(async (engine) => {
    engine.startCpuJob('hash', 1, 60_000);
    assert.throws(() => engine.startCpuJob('hash', 1, 60_000), { message: 'A job is already running' });
  }));
