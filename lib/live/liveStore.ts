import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/lib/platform/clock';
import type { Sampler } from '@/lib/sampling/sampler';
import type { Snapshot } from '@/lib/system/snapshot';

import { appendSamples, createResumeSamples, type LiveSample } from './liveSamples';
import { mergeSensors, type Sensor } from './sensors';

export interface LiveState {
  /** The newest snapshot; null before the first tick. */
  snapshot: Snapshot | null;
  samples: readonly LiveSample[];
  /** Every temperature sensor that has had a value since launch. */
  sensors: readonly Sensor[];
  /** Set only in a paused copy of the store: the `takenAt` of its last snapshot. */
  pausedAt?: string;
}

export type LiveStore = StoreApi<LiveState>;

export function createLiveStore(): LiveStore {
  return createStore<LiveState>(() => ({ snapshot: null, samples: [], sensors: [] }));
}

/** A copy of `store` that never changes. `store` itself goes on receiving samples. */
export function createPausedStore(store: LiveStore): LiveStore {
  const state = store.getState();
  return createStore<LiveState>(() => ({ ...state, pausedAt: state.snapshot?.takenAt }));
}

interface ConnectionDependencies {
  sampler: Pick<Sampler, 'addListener' | 'addPauseListener'>;
  clock: Clock;
  getRefreshMs: () => number;
}

function getUptimeDeltaMs(previous: Snapshot, current: Snapshot): number {
  const [previousS, currentS] = [previous.system.uptimeS, current.system.uptimeS];
  return previousS === null || currentS === null ? 0 : (currentS - previousS) * 1000;
}

/** Writes each of the sampler's snapshots to `store` until the returned function is called. */
export function connectLiveStore(store: LiveStore, { sampler, clock, getRefreshMs }: ConnectionDependencies) {
  let previousTickMs = 0;
  let wasPaused = false;

  function createSamples(previous: Snapshot | null, snapshot: Snapshot, elapsedMs: number): LiveSample[] {
    if (!previous) return [{ snapshot, intervalMs: getRefreshMs() }];
    if (!wasPaused) return [{ snapshot, intervalMs: elapsedMs }];
    // The monotonic clock stops in deep sleep; uptime does not.
    const pauseMs = Math.max(elapsedMs, getUptimeDeltaMs(previous, snapshot));
    return createResumeSamples(snapshot, pauseMs, getRefreshMs());
  }

  const removeListener = sampler.addListener((snapshot) => {
    const tickMs = clock.getMonotonicMs();
    const state = store.getState();
    const added = createSamples(state.snapshot, snapshot, tickMs - previousTickMs);
    previousTickMs = tickMs;
    wasPaused = false;
    store.setState({
      snapshot,
      samples: appendSamples(state.samples, added),
      sensors: mergeSensors(state.sensors, snapshot.temps),
    });
  });
  const removePauseListener = sampler.addPauseListener(() => {
    wasPaused = true;
  });

  return () => {
    removeListener();
    removePauseListener();
  };
}
