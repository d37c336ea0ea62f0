import type { Clock } from '@/lib/platform/clock';
import type { Snapshot } from '@/lib/system/snapshot';

import type { Sampler } from './sampler';
import {
  getSampleValues,
  type MetricSample,
  SAMPLE_INTERVAL_MS,
  SAMPLE_KINDS,
  SAMPLE_RETENTION_MS,
  type SampleKind,
  type SampleRepository,
} from './samples';

export interface SampleRecorder {
  /** Prunes the store and records the sampler's snapshots. */
  start(): void;
  stop(): void;
  /** Writes the unwritten samples, including the unfinished interval. Never rejects. */
  flushSamples(): Promise<void>;
  /** Drops the unwritten samples. Call it before deleting the database. */
  discardPendingSamples(): void;
}

interface RecorderDependencies {
  sampler: Pick<Sampler, 'addListener' | 'addPauseListener'>;
  repository: SampleRepository;
  clock: Clock;
}

interface Accumulator {
  sum: number;
  count: number;
}

const FLUSH_INTERVAL_MS = 60_000;
const PRUNE_INTERVAL_MS = 60 * 60 * 1000;
/** Ten minutes: the most that is kept in memory while the database fails. */
const MAX_PENDING_INTERVAL_COUNT = 60;
/** Above the age that an uptime value can have in a snapshot. */
const MIN_CLOCK_JUMP_MS = 30_000;

export function createSampleRecorder({ sampler, repository, clock }: RecorderDependencies): SampleRecorder {
  /** Unwritten intervals by `ts`, oldest first. */
  let intervals = new Map<number, Map<SampleKind, Accumulator>>();
  let bootWallTimeMs: number | null = null;
  /** Wall clock change that is not yet applied to the stored samples. */
  let pendingShiftMs = 0;
  let lastFlushMs = 0;
  let lastPruneWallTimeMs = 0;
  let isPruneDue = false;
  let writeQueue = Promise.resolve();
  let isWriteQueued = false;
  let unsubscribeFunctions: (() => void)[] = [];

  const getIntervalTs = () => Math.floor(clock.getWallTimeMs() / SAMPLE_INTERVAL_MS) * SAMPLE_INTERVAL_MS;

  // Uptime includes deep sleep, unlike the monotonic clock, so this also detects a change made in the background.
  function detectClockJump(uptimeS: number | null) {
    if (uptimeS === null) return;
    const previousBootWallTimeMs = bootWallTimeMs;
    bootWallTimeMs = clock.getWallTimeMs() - uptimeS * 1000;
    const jumpMs = bootWallTimeMs - (previousBootWallTimeMs ?? bootWallTimeMs);
    if (Math.abs(jumpMs) < MIN_CLOCK_JUMP_MS) return;
    const shiftMs = Math.round(jumpMs / SAMPLE_INTERVAL_MS) * SAMPLE_INTERVAL_MS;
    intervals = new Map(Array.from(intervals, ([ts, accumulators]) => [ts + shiftMs, accumulators]));
    pendingShiftMs += shiftMs;
    lastPruneWallTimeMs += shiftMs;
  }

  function accumulateSnapshot(snapshot: Snapshot) {
    const ts = getIntervalTs();
    const accumulators = intervals.get(ts) ?? new Map<SampleKind, Accumulator>();
    intervals.set(ts, accumulators);
    if (intervals.size > MAX_PENDING_INTERVAL_COUNT) intervals.delete(Math.min(...intervals.keys()));
    const values = getSampleValues(snapshot);
    for (const kind of SAMPLE_KINDS) {
      const value = values[kind];
      if (value === null) continue;
      const { sum, count } = accumulators.get(kind) ?? { sum: 0, count: 0 };
      accumulators.set(kind, { sum: sum + value, count: count + 1 });
    }
  }

  async function writeIntervals() {
    const writtenIntervals = intervals;
    // The current interval stays: a later write replaces its rows with the mean of the whole interval.
    const currentTs = getIntervalTs();
    const finishedTimestamps = [...intervals.keys()].filter((ts) => ts !== currentTs);
    const samples: MetricSample[] = [];
    // A shift that is still pending will also move these rows.
    intervals.forEach((accumulators, ts) =>
      accumulators.forEach(({ sum, count }, kind) =>
        samples.push({ ts: ts - pendingShiftMs, kind, value: sum / count }),
      ),
    );
    if (samples.length > 0) await repository.insertSamples(samples);
    finishedTimestamps.forEach((ts) => writtenIntervals.delete(ts));
  }

  async function writePendingChanges() {
    isWriteQueued = false;
    while (pendingShiftMs !== 0) {
      const shiftMs = pendingShiftMs;
      await repository.shiftSamples(shiftMs);
      pendingShiftMs -= shiftMs;
    }
    if (isPruneDue) {
      await repository.pruneSamples(clock.getWallTimeMs());
      isPruneDue = false;
    }
    await writeIntervals();
  }

  function flushSamples() {
    lastFlushMs = clock.getMonotonicMs();
    if (!isWriteQueued) {
      isWriteQueued = true;
      // Live values must not depend on the database. What failed stays pending for the next flush.
      writeQueue = writeQueue.then(writePendingChanges).catch(() => undefined);
    }
    return writeQueue;
  }

  function requestPrune() {
    isPruneDue = true;
    lastPruneWallTimeMs = clock.getWallTimeMs();
    // An interval from before a long pause would otherwise be written again after the prune.
    intervals = new Map([...intervals].filter(([ts]) => ts >= lastPruneWallTimeMs - SAMPLE_RETENTION_MS));
    void flushSamples();
  }

  function recordSnapshot(snapshot: Snapshot) {
    detectClockJump(snapshot.system.uptimeS);
    accumulateSnapshot(snapshot);
    if (Math.abs(clock.getWallTimeMs() - lastPruneWallTimeMs) >= PRUNE_INTERVAL_MS) requestPrune();
    else if (clock.getMonotonicMs() - lastFlushMs >= FLUSH_INTERVAL_MS) void flushSamples();
  }

  return {
    start() {
      if (unsubscribeFunctions.length > 0) return;
      unsubscribeFunctions = [
        sampler.addListener(recordSnapshot),
        sampler.addPauseListener(() => void flushSamples()),
      ];
      requestPrune();
    },
    stop() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      unsubscribeFunctions = [];
    },
    flushSamples,
    discardPendingSamples() {
      intervals = new Map();
    },
  };
}
