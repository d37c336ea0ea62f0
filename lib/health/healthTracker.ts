import type { Clock } from '@/lib/platform/clock';
import type { Sampler } from '@/lib/sampling/sampler';
import type { TempUnit } from '@/lib/settings/settings';
import type { Snapshot } from '@/lib/system/snapshot';

import {
  checkBatteryHealth,
  checkBatteryTemperature,
  checkCharging,
  isDrainingWhilePluggedIn,
} from './batteryRules';
import { listFindings, type HealthCheck, type Severity } from './finding';
import { checkMemory, checkStorageSpace, checkThrottling } from './systemRules';

/** `isEssential`: the summary says "All looks good" only if this check had its data. */
const LIVE_CHECKS = [
  { label: 'Battery temperature', rule: checkBatteryTemperature, isEssential: true },
  { label: 'Slowdown from heat', rule: checkThrottling, isEssential: false },
  { label: 'Battery health', rule: checkBatteryHealth, isEssential: true },
  { label: 'Charging', rule: checkCharging, isEssential: false },
  { label: 'Free storage', rule: checkStorageSpace, isEssential: true },
  { label: 'Memory', rule: checkMemory, isEssential: true },
];

export type LiveCheck = HealthCheck & { isEssential: boolean };

interface HealthTrackerDependencies {
  sampler: Pick<Sampler, 'addListener' | 'addPauseListener'>;
  clock: Clock;
}

/** Holds the state that the pure rules need from earlier samples. */
export function createHealthTracker({ sampler, clock }: HealthTrackerDependencies) {
  let previousSeverities: (Severity | null)[] = [];
  let drainStartMs: number | null = null;
  let drainDurationMs = 0;

  function evaluateLiveChecks(snapshot: Snapshot, tempUnit: TempUnit): LiveCheck[] {
    return LIVE_CHECKS.map(({ rule, ...check }, index) => ({
      ...check,
      ...rule({ snapshot, tempUnit, previousSeverity: previousSeverities[index] ?? null, drainDurationMs }),
    }));
  }

  function recordSnapshot(snapshot: Snapshot) {
    const nowMs = clock.getMonotonicMs();
    drainStartMs = isDrainingWhilePluggedIn(snapshot.battery, drainStartMs !== null)
      ? (drainStartMs ?? nowMs)
      : null;
    drainDurationMs = nowMs - (drainStartMs ?? nowMs);
    // The unit changes only the texts, which are discarded here.
    previousSeverities = evaluateLiveChecks(snapshot, 'C').map(
      (check) => listFindings([check])[0]?.severity ?? null,
    );
  }

  function resetState() {
    previousSeverities = [];
    drainStartMs = null;
    drainDurationMs = 0;
  }

  return {
    evaluateLiveChecks,
    /** Follows the sampler until the returned function is called. */
    startTracking() {
      const removeListeners = [sampler.addListener(recordSnapshot), sampler.addPauseListener(resetState)];
      return () => removeListeners.forEach((removeListener) => removeListener());
    },
  };
}
