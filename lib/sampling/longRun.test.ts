import { getHeapStatistics, setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { createFakeDevice } from '@/dev/fakes/device';
import { createSystemSource } from '@/services/system/systemSource';
import { createFakeAppLifecycle } from '@/test/fakeAppLifecycle';

import { createSampler } from './sampler';
import { createSampleRecorder } from './sampleRecorder';

const HOUR_MS = 3_600_000;

function measureRetainedBytes(): number {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  return getHeapStatistics().used_heap_size;
}

afterEach(() => jest.useRealTimers());

test('ten hours of sampling with a hanging source and a failing database keep the heap flat', async () => {
  jest.useFakeTimers();
  // Jest records each call of its mocked `performance.now`, which would itself grow the heap.
  const clock = { getWallTimeMs: () => jest.now(), getMonotonicMs: () => jest.now() };
  const device = createFakeDevice(new Set(['exact-load']), clock);
  device.state.faults.readDisplay = 'hang';
  const sampler = createSampler({
    source: createSystemSource(device, clock),
    clock,
    appLifecycle: createFakeAppLifecycle(),
  });
  const failWrite = () => Promise.reject(new Error('database or disk is full'));
  const repository = { insertSamples: failWrite, pruneSamples: failWrite, shiftSamples: failWrite };
  createSampleRecorder({ sampler, repository, clock }).start();
  sampler.start(5000);

  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
  const initialBytes = measureRetainedBytes();
  await jest.advanceTimersByTimeAsync(8 * HOUR_MS);
  const growthBytes = measureRetainedBytes() - initialBytes;
  sampler.stop();

  expect(device.state.readCounts.readBattery).toBe(7201);
  // Retaining only the unwritten means of these eight hours would exceed this limit.
  expect(growthBytes).toBeLessThan(1_000_000);
});
