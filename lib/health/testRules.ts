import { formatDateTime } from '@/lib/format/dateTime';
import { TEST_TITLES, type DeviceTestResult } from '@/lib/hardwareTests/testResult';

import { createProblem, type ActionableFinding, type CheckResult } from './finding';

function createTestFinding({ test, note, at }: DeviceTestResult): ActionableFinding {
  return {
    id: `failed-test-${test}`,
    severity: 'warning',
    section: 'tests',
    title: `The ${TEST_TITLES[test]} test failed`,
    evidence: `It was marked as failed on ${formatDateTime(at)}${note ? `: “${note}”` : '.'}`,
    advice: 'Restart the phone and test again; if it still fails, show a report to a repairer.',
    action: { type: 'test', test, label: 'Test again' },
  };
}

/** `latestResults` holds the last result of each test. */
export function checkHardwareTests(latestResults: readonly DeviceTestResult[]): CheckResult {
  const failures = latestResults.filter(({ result }) => result === 'fail');
  if (failures.length > 0) return createProblem(...failures.map(createTestFinding));
  const passCount = latestResults.filter(({ result }) => result === 'pass').length;
  return passCount > 0
    ? { outcome: 'good', detail: `${passCount} passed, none failed` }
    : { outcome: 'notChecked', detail: 'No test has been completed yet' };
}
