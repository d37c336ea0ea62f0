import type { Snapshot } from '@/lib/system/snapshot';
import { createEmptySnapshot, createSnapshot } from '@/test/createSnapshot';

import { listFindings } from './finding';
import { summariseHealth } from './healthSummary';
import { createHealthTracker } from './healthTracker';

const DRAINING = createSnapshot({ battery: { powerSource: 'usb', status: 'charging', currentMA: -300 } });

function startTracker() {
  let nowMs = 0;
  const sampler = { addListener: jest.fn(), addPauseListener: jest.fn() };
  const tracker = createHealthTracker({
    sampler,
    clock: { getMonotonicMs: () => nowMs, getWallTimeMs: () => 0 },
  });
  tracker.startTracking();
  return {
    pauseSampling: () => sampler.addPauseListener.mock.calls[0][0](),
    emitSnapshot(snapshot: Snapshot, timeMs = 0) {
      nowMs = timeMs;
      sampler.addListener.mock.calls[0][0](snapshot);
      return tracker.evaluateLiveChecks(snapshot, 'C');
    },
  };
}

it('holds a finding while the value moves around its threshold', () => {
  const { emitSnapshot } = startTracker();
  const findingCounts = [44.8, 45.1, 44.8, 45.1, 42.9].map(
    (tempC) => listFindings(emitSnapshot(createSnapshot({ battery: { tempC } }))).length,
  );
  expect(findingCounts).toEqual([0, 1, 1, 1, 0]);
});

it('reports a drain after 30 s on a charger', () => {
  const { emitSnapshot } = startTracker();
  emitSnapshot(DRAINING, 0);
  expect(listFindings(emitSnapshot(DRAINING, 30_000))).toMatchObject([{ id: 'draining-plugged-in' }]);
});

it('does not count time in the background as drain', () => {
  const { emitSnapshot, pauseSampling } = startTracker();
  emitSnapshot(DRAINING, 0);
  pauseSampling();
  expect(listFindings(emitSnapshot(DRAINING, 600_000))).toEqual([]);
});

it('summarises a phone without data as not checked', () => {
  expect(summariseHealth(startTracker().emitSnapshot(createEmptySnapshot()), [])).toEqual({
    status: 'incomplete',
    title: 'Not checked',
    message: '0 passed · 6 not checked',
  });
});

it('leads the summary with the critical finding', () => {
  const checks = startTracker().emitSnapshot(
    createSnapshot({ battery: { tempC: 46 }, thermalStatus: 'severe' }),
  );
  expect(summariseHealth(checks, [])).toEqual({
    status: 'critical',
    title: '2 things to check',
    message: 'Android is slowing the phone to cool it, and 1 more',
  });
});
