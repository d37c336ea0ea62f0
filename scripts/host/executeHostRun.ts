import { randomUUID } from 'node:crypto';

import type { BenchmarkEngine } from '@/lib/benchmark/engine';
import type { BenchmarkRun } from '@/lib/benchmark/run';
import { createRunController } from '@/lib/benchmark/runController';
import type { RunRequest } from '@/lib/benchmark/runRequest';
import type { AppLifecycle } from '@/lib/platform/appLifecycle';
import { systemClock as clock } from '@/lib/platform/clock';
import { createSampler } from '@/lib/sampling/sampler';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { createHostDevice } from '@/scripts/replay/hostDevice';
import { createSystemSource } from '@/services/system/systemSource';

const appLifecycle: AppLifecycle = { isForeground: () => true, addListener: () => () => {} };

// The caller prints the run; nothing is stored.
const repository = {
  saveRun: async () => {},
  deleteRun: async () => {},
  failInterruptedRuns: async () => {},
};

/** Runs the app's state machine and sampler on this machine. Warnings are accepted, and SIGINT cancels. */
export async function executeHostRun(engine: BenchmarkEngine, request: RunRequest): Promise<BenchmarkRun> {
  const sampler = createSampler({
    source: createSystemSource(createHostDevice(), clock),
    clock,
    appLifecycle,
  });
  const controller = createRunController({
    engine,
    sampler,
    repository,
    clock,
    appLifecycle,
    createId: randomUUID,
  });
  process.on('SIGINT', controller.cancelRun);
  sampler.start(DEFAULT_SETTINGS.refreshMs);
  try {
    await controller.startRun(request);
    const checkedState = controller.getState();
    if (checkedState.phase === 'confirming') {
      console.error(`Accepting warnings: ${checkedState.warnings.map(({ code }) => code).join(', ')}`);
      await controller.confirmWarnings();
    }
    const state = controller.getState();
    if (state.phase !== 'finished') throw new Error(`The run did not start: ${JSON.stringify(state)}`);
    return state.run;
  } finally {
    sampler.stop();
    process.off('SIGINT', controller.cancelRun);
  }
}
