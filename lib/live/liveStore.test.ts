import type { Snapshot } from '@/lib/system/snapshot';
import { createSnapshot, type SnapshotOverrides } from '@/test/createSnapshot';

import { getSeries, isWarmingUp, padSamples } from './liveSamples';
import { connectLiveStore, createLiveStore } from './liveStore';
import { formatSampleTime } from './timeLabels';

function createConnectedStore() {
  const store = createLiveStore();
  const listeners = { snapshot: (_snapshot: Snapshot) => {}, pause: () => {} };
  let monotonicMs = 0;
  connectLiveStore(store, {
    sampler: {
      addListener(listener) {
        listeners.snapshot = listener;
        return () => undefined;
      },
      addPauseListener(listener) {
        listeners.pause = listener;
        return () => undefined;
      },
    },
    clock: { getWallTimeMs: () => 0, getMonotonicMs: () => monotonicMs },
    getRefreshMs: () => 1000,
  });
  return {
    store,
    pauseSampler: () => listeners.pause(),
    emitSnapshot(elapsedMs: number, overrides: SnapshotOverrides = {}) {
      monotonicMs += elapsedMs;
      listeners.snapshot(createSnapshot(overrides));
    },
    getBatterySeries: () => getSeries(store.getState().samples, ({ battery }) => battery.pct),
  };
}

test('the buffer keeps the last 60 samples, oldest first', () => {
  const { emitSnapshot, getBatterySeries } = createConnectedStore();

  for (let pct = 1; pct <= 70; pct += 1) emitSnapshot(1000, { battery: { pct } });

  expect(getBatterySeries()).toEqual(Array.from({ length: 60 }, (_, index) => index + 11));
});

test.each([
  [4000, [80, null, null, null, 80]],
  [300, [80, null, 80]],
])('a pause of %i ms is a gap', (pauseMs, expected) => {
  const { emitSnapshot, pauseSampler, getBatterySeries } = createConnectedStore();
  emitSnapshot(0);

  pauseSampler();
  emitSnapshot(pauseMs);

  expect(getBatterySeries()).toEqual(expected);
});

test('a pause includes deep sleep, which the monotonic clock omits', () => {
  const { emitSnapshot, pauseSampler, getBatterySeries } = createConnectedStore();
  emitSnapshot(0, { system: { uptimeS: 100 } });

  pauseSampler();
  emitSnapshot(2000, { system: { uptimeS: 30_000 } });

  expect(getBatterySeries()).toEqual([...new Array(59).fill(null), 80]);
});

test('time labels use the real intervals after the refresh interval changes', () => {
  const { store, emitSnapshot } = createConnectedStore();

  for (const elapsedMs of [0, 1000, 5000, 5000]) emitSnapshot(elapsedMs);

  const labels = [0, 1, 2, 3].map((index) => formatSampleTime(store.getState().samples, index));
  expect(labels).toEqual(['11 s ago', '10 s ago', '5 s ago', 'now']);
});

test('a buffer that is not full is labelled as a full one at the current interval', () => {
  const { store, emitSnapshot } = createConnectedStore();
  emitSnapshot(0);

  expect(formatSampleTime(padSamples(store.getState().samples, 1000), 0)).toBe('59 s ago');
});

test.each([
  [61_000, '61 s ago'],
  [118_000, '1 min 58 s ago'],
])('an age of %i ms is labelled "%s"', (ageMs, expected) => {
  const { store, emitSnapshot } = createConnectedStore();
  emitSnapshot(0);
  emitSnapshot(ageMs);

  expect(formatSampleTime(store.getState().samples, 0)).toBe(expected);
});

test('a paused chart is labelled with the time of day', () => {
  const { store, emitSnapshot } = createConnectedStore();
  emitSnapshot(0);
  emitSnapshot(5000);
  const pausedAt = new Date(2027, 0, 11, 14, 2, 31).toISOString();

  expect(formatSampleTime(store.getState().samples, 0, pausedAt)).toBe('14:02:26');
});

test.each([4000, 600_000])('the warm-up starts again after a pause of %i ms', (pauseMs) => {
  const { store, emitSnapshot, pauseSampler } = createConnectedStore();
  emitSnapshot(0);
  emitSnapshot(3000);
  expect(isWarmingUp(store.getState().samples)).toBe(false);

  pauseSampler();
  emitSnapshot(pauseMs);

  expect(isWarmingUp(store.getState().samples)).toBe(true);
});

test('a sensor that becomes unreadable stays in the list', () => {
  const { store, emitSnapshot } = createConnectedStore();
  emitSnapshot(0);
  const { sensors } = store.getState();

  emitSnapshot(1000, { temps: null });

  expect(store.getState().sensors).toBe(sensors);
});

test('a sensor that appears later joins its group', () => {
  const { store, emitSnapshot } = createConnectedStore();
  emitSnapshot(0);

  emitSnapshot(1000, { temps: [{ sensor: 'cpu-1-0', id: 'cpu-1-0#3', group: 'cpu', c: 40 }] });

  expect(store.getState().sensors.map(({ sensor }) => sensor)).toEqual([
    'cpu-0-0',
    'cpu-1-0',
    'gpuss-0',
    'skin-therm',
  ]);
});
