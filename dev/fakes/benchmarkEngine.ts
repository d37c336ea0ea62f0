import {
  type BenchmarkEngine,
  type CpuWorkload,
  type EngineError,
  type EngineState,
  type EngineStatus,
  STORAGE_PHASES,
  type StoragePhase,
} from '@/lib/benchmark/engine';
import { REFERENCE_OPERATIONS } from '@/lib/benchmark/workloadReference';
import { systemClock } from '@/lib/platform/clock';

import { createDemoLoad, getWorkDoneMs } from './benchmarkLoad';
import type { FakeDevice } from './device';

export interface FakeBenchmarkEngine extends BenchmarkEngine {
  state: { startedJobCount: number; activeWorkerCount: number; hasTemporaryFile: boolean };
  /** Ends the running job as the native side does on its own. */
  stopJob(endState: 'backgrounded' | 'watchdog'): void;
}

interface Job {
  startMs: number;
  durationMs: number;
  failure: { error: EngineError; atMs: number } | null;
  getCounters(elapsedMs: number): Partial<EngineStatus>;
}

const IDLE_STATUS: EngineStatus = {
  state: 'idle',
  error: null,
  elapsedMs: 0,
  operationCount: 0,
  storagePhase: null,
  storagePhaseProgress: 0,
  storageResults: {},
};

/** With eight threads the demo phone scores about 9,400. */
const POINTS_PER_THREAD: Record<CpuWorkload, number> = { sieve: 405, matrix: 440, hash: 332 };
const SEQUENTIAL_BLOCK_BYTES = 4 * 2 ** 20;
const RANDOM_BLOCK_BYTES = 4096;

function createStoragePhases(fileBytes: number, randomPhaseDurationMs: number, isReadCached: boolean) {
  const createSequential = (speedMBs: number, isCached: boolean) => ({
    byteCount: fileBytes,
    operationCount: fileBytes / SEQUENTIAL_BLOCK_BYTES,
    elapsedMs: fileBytes / speedMBs / 1000,
    isCached,
  });
  const createRandom = (iops: number, isCached: boolean) => {
    const operationCount = (iops * randomPhaseDurationMs) / 1000;
    return {
      byteCount: operationCount * RANDOM_BLOCK_BYTES,
      operationCount,
      elapsedMs: randomPhaseDurationMs,
      isCached,
    };
  };
  return {
    sequentialWrite: createSequential(700, false),
    sequentialRead: createSequential(isReadCached ? 9600 : 1600, isReadCached),
    randomRead: createRandom(isReadCached ? 600_000 : 14_000, isReadCached),
    randomWrite: createRandom(9500, false),
  } satisfies Record<StoragePhase, unknown>;
}

/** Counts by the clock and does no work. Scenarios: disk-full, cached-read, wrong-answer, heats-up. */
export function createFakeBenchmarkEngine(
  scenarios: ReadonlySet<string>,
  device: FakeDevice,
): FakeBenchmarkEngine {
  const state = { startedJobCount: 0, activeWorkerCount: 0, hasTemporaryFile: false };
  const load = createDemoLoad(device.state, scenarios.has('heats-up') ? 80_000 : 36_000);
  let job: Job | null = null;
  let status = IDLE_STATUS;

  function endJob(endState: EngineState, error: EngineError | null = null) {
    if (!job) return;
    job = null;
    status = { ...status, state: endState, error };
    state.activeWorkerCount = 0;
    state.hasTemporaryFile = false;
    load.removeLoad();
  }

  function pollStatus(): EngineStatus {
    if (!job) return status;
    const { startMs, durationMs, failure } = job;
    const endMs = failure?.atMs ?? durationMs;
    const elapsedMs = Math.min(systemClock.getMonotonicMs() - startMs, endMs);
    status = { ...IDLE_STATUS, state: 'running', elapsedMs, ...job.getCounters(elapsedMs) };
    if (elapsedMs >= endMs) endJob(failure ? 'failed' : 'completed', failure?.error);
    return status;
  }

  function stopJob(endState: EngineState) {
    pollStatus();
    endJob(endState);
  }

  function startJob(workerCount: number, nextJob: Omit<Job, 'startMs'>) {
    if (job) throw new Error('A job is already running');
    job = { ...nextJob, startMs: systemClock.getMonotonicMs() };
    state.startedJobCount += 1;
    state.activeWorkerCount = workerCount;
  }

  return {
    state,
    pollStatus,
    stopJob,
    cancelJob: () => stopJob('cancelled'),
    getAvailableBytes: async () => device.state.volumes[0].availableBytes ?? null,

    async deleteLeftoverFile() {
      state.hasTemporaryFile = false;
    },

    startCpuJob(workload, threadCount, durationMs) {
      const operationsPerMs =
        (REFERENCE_OPERATIONS[workload] / 10_000) * (POINTS_PER_THREAD[workload] / 1000) * threadCount;
      startJob(threadCount, {
        durationMs,
        failure: scenarios.has('wrong-answer') ? { error: 'wrongAnswer', atMs: 2000 } : null,
        getCounters(elapsedMs) {
          load.applyLoad(elapsedMs);
          return { operationCount: Math.floor(operationsPerMs * getWorkDoneMs(elapsedMs)) };
        },
      });
    },

    startStorageJob(fileBytes, randomPhaseDurationMs) {
      const phases = createStoragePhases(fileBytes, randomPhaseDurationMs, scenarios.has('cached-read'));
      startJob(1, {
        durationMs: Math.ceil(Object.values(phases).reduce((sum, phase) => sum + phase.elapsedMs, 0)),
        failure: scenarios.has('disk-full') ? { error: 'diskFull', atMs: 300 } : null,
        getCounters(elapsedMs) {
          const storageResults: EngineStatus['storageResults'] = {};
          let remainingMs = elapsedMs;
          for (const storagePhase of STORAGE_PHASES) {
            const result = phases[storagePhase];
            if (remainingMs < result.elapsedMs) {
              return { storageResults, storagePhase, storagePhaseProgress: remainingMs / result.elapsedMs };
            }
            storageResults[storagePhase] = result;
            remainingMs -= result.elapsedMs;
          }
          return { storageResults, storagePhase: 'randomWrite', storagePhaseProgress: 1 };
        },
      });
      state.hasTemporaryFile = true;
    },
  };
}
