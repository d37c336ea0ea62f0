import type { BenchmarkEngine, EngineState, EngineStatus } from '@/lib/benchmark/engine';
import { waitForDuration } from '@/lib/platform/clock';

/** Polls until the job ends. Throws unless it ends in `expectedState`. */
export async function waitForJob(
  engine: BenchmarkEngine,
  {
    expectedState = 'completed',
    pollIntervalMs = 250,
  }: { expectedState?: EngineState; pollIntervalMs?: number } = {},
): Promise<EngineStatus> {
  let status = engine.pollStatus();
  while (status.state === 'running') {
    await waitForDuration(pollIntervalMs);
    status = engine.pollStatus();
  }
  if (status.state !== expectedState) {
    throw new Error(`Expected state ${expectedState}, got ${status.state} with error ${status.error}`);
  }
  return status;
}
