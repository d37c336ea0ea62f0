import { createFakeDevice } from '@/dev/fakes/device';
import { systemClock, waitForDuration } from '@/lib/platform/clock';
import { getMeanLoadPct } from '@/lib/system/derived';
import { EMPTY_SECTIONS } from '@/lib/system/emptySections';
import type { Snapshot } from '@/lib/system/snapshot';
import { createSystemSource } from '@/services/system/systemSource';
import { createFakeAppLifecycle } from '@/test/fakeAppLifecycle';

import { createSampler } from './sampler';

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

function createFixture() {
  const device = createFakeDevice(new Set());
  const appLifecycle = createFakeAppLifecycle();
  const sampler = createSampler({
    source: createSystemSource(device, systemClock),
    clock: systemClock,
    appLifecycle,
  });
  const snapshots: Snapshot[] = [];
  sampler.addListener((snapshot) => snapshots.push(snapshot));
  return { device, state: device.state, appLifecycle, sampler, snapshots };
}

async function startSampler(refreshMs = 1000) {
  const fixture = createFixture();
  fixture.sampler.start(refreshMs);
  await advanceTime(0);
  return fixture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('interval', () => {
  test('the first snapshot arrives without a delay', async () => {
    const { sampler } = await startSampler(5000);
    expect(sampler.getLatestSnapshot()?.battery.pct).toBe(78);
  });

  test('the displayed load changes within 2 s', async () => {
    const { snapshots } = await startSampler();
    await advanceTime(1999);
    expect(new Set(snapshots.map(({ cpu }) => getMeanLoadPct(cpu)?.toFixed())).size).toBe(2);
  });

  test('a new interval applies to the tick that is already scheduled', async () => {
    const { sampler, snapshots } = await startSampler(5000);
    sampler.setRefreshMs(500);
    await advanceTime(1000);
    expect(snapshots).toHaveLength(3);
  });

  test('a limit shortens the interval until it is released', async () => {
    const { sampler, snapshots } = await startSampler(5000);
    const releaseLimit = sampler.limitInterval(1000);
    await advanceTime(3000);
    releaseLimit();
    await advanceTime(4999);
    expect(snapshots).toHaveLength(4);
  });

  test('a second start does not add a second timer', async () => {
    const { sampler, snapshots } = await startSampler();
    sampler.start(1000);
    await advanceTime(3000);
    expect(snapshots).toHaveLength(4);
  });

  test('a wall clock change does not affect the interval', async () => {
    const { snapshots } = await startSampler();
    jest.setSystemTime(Date.now() - 3_600_000);
    await advanceTime(3000);
    expect(snapshots).toHaveLength(4);
  });
});

test('an unchanged section keeps its identity', async () => {
  const { snapshots } = await startSampler();
  await advanceTime(1000);
  expect(snapshots[1]?.display).toBe(snapshots[0]?.display);
});

describe('background', () => {
  test('nothing is read in the background', async () => {
    const { appLifecycle, state } = await startSampler();
    appLifecycle.setForeground(false);
    state.totalReadCount = 0;
    await advanceTime(60_000);
    expect(state.totalReadCount).toBe(0);
  });

  test('a start in the background reads nothing', async () => {
    const { appLifecycle, sampler, state } = createFixture();
    appLifecycle.setForeground(false);
    sampler.start(1000);
    await advanceTime(5000);
    expect(state.totalReadCount).toBe(0);
  });

  test('a stopped sampler does not resume in the foreground', async () => {
    const { appLifecycle, sampler, snapshots } = await startSampler();
    sampler.stop();
    appLifecycle.setForeground(false);
    appLifecycle.setForeground(true);
    await advanceTime(5000);
    expect(snapshots).toHaveLength(1);
  });

  test('no rate is averaged over a pause', async () => {
    const { appLifecycle, sampler } = await startSampler();
    await advanceTime(3000);
    appLifecycle.setForeground(false);
    await advanceTime(600_000);
    appLifecycle.setForeground(true);
    await advanceTime(0);
    expect(sampler.getLatestSnapshot()?.net).toMatchObject({ rxBps: null, type: 'wifi' });
  });

  test('a value from before a pause is not reused, even if the monotonic clock stood still', async () => {
    const { appLifecycle, sampler, state } = await startSampler();
    appLifecycle.setForeground(false);
    state.faults.readBattery = 'hang';
    appLifecycle.setForeground(true);
    await advanceTime(500);
    expect(sampler.getLatestSnapshot()?.battery.tempC).toBeNull();
  });

  test('a pause and resume during the first read still gives a complete snapshot', async () => {
    const { appLifecycle, sampler, snapshots } = createFixture();
    sampler.start(1000);
    appLifecycle.setForeground(false);
    appLifecycle.setForeground(true);
    await advanceTime(0);
    expect(snapshots.map(({ battery }) => battery.pct)).toEqual([78]);
  });
});

describe('faults', () => {
  test('a hanging source keeps its last value while the others update', async () => {
    const { sampler, state } = await startSampler();
    state.faults.readBattery = 'hang';
    state.thermalStatus = 2;
    await advanceTime(1200);
    expect(sampler.getLatestSnapshot()).toMatchObject({ battery: { pct: 78 }, thermalStatus: 'moderate' });
  });

  test('a value older than 10 s becomes null', async () => {
    const { snapshots, state } = await startSampler();
    state.faults.readBattery = 'hang';
    await advanceTime(11_000);
    expect(snapshots.slice(-2).map(({ battery }) => battery.tempC)).toEqual([30.4, null]);
  });

  test('a source is not read again while its read is in flight', async () => {
    const { state } = await startSampler();
    state.faults.readBattery = 'hang';
    await advanceTime(30_000);
    expect(state.readCounts.readBattery).toBe(2);
  });

  test('the result of a slow source appears in the next tick', async () => {
    const { device, snapshots } = await startSampler();
    device.readThermalStatus = () => waitForDuration(600).then(() => 3);
    await advanceTime(2200);
    expect(snapshots.map(({ thermalStatus }) => thermalStatus)).toEqual(['none', 'none', 'severe']);
  });

  test('a source that throws is null in the same tick', async () => {
    const { sampler, state } = await startSampler();
    state.faults.readBattery = 'throw';
    await advanceTime(1000);
    expect(sampler.getLatestSnapshot()?.battery.pct).toBeNull();
  });

  test.each(['throw', 'hang'])(
    'ticks continue with empty sections when every source has the fault "%s"',
    async (fault) => {
      const { device, sampler, snapshots, state } = createFixture();
      state.faults = Object.fromEntries(Object.keys(device).map((method) => [method, fault]));
      sampler.start(1000);
      await advanceTime(3000);
      expect(snapshots).toEqual(Array(4).fill({ takenAt: expect.any(String), ...EMPTY_SECTIONS }));
    },
  );
});
