import type { RunSummary } from '@/lib/benchmark/run';
import type { DeviceTestResult } from '@/lib/hardwareTests/testResult';
import type { TempUnit } from '@/lib/settings/settings';

import type { CheckResult, HealthCheck } from './finding';
import { checkCpuSpeed, checkStorageSpeed, checkStressTest } from './runRules';
import { checkHardwareTests } from './testRules';

export interface RunEvidence {
  cpuRuns: RunSummary[];
  storageRuns: RunSummary[];
  stressRun: RunSummary | null;
}

const UNREADABLE: CheckResult = { outcome: 'notChecked', detail: 'Saved results are not available' };

/** `runs` or `testResults` is undefined when the database cannot be read. */
export function evaluateStoredChecks(
  runs: RunEvidence | undefined,
  testResults: DeviceTestResult[] | undefined,
  tempUnit: TempUnit,
): HealthCheck[] {
  return [
    { label: 'Processor speed', ...(runs ? checkCpuSpeed(runs.cpuRuns) : UNREADABLE) },
    { label: 'Storage speed', ...(runs ? checkStorageSpeed(runs.storageRuns) : UNREADABLE) },
    { label: 'Speed under load', ...(runs ? checkStressTest(runs.stressRun, tempUnit) : UNREADABLE) },
    { label: 'Hardware tests', ...(testResults ? checkHardwareTests(testResults) : UNREADABLE) },
  ];
}
