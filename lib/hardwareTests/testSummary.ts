import type { HardwarePresence } from '@/lib/system/systemSource';

import { type DeviceTestResult, TEST_KINDS, type TestKind, type TestOutcome } from './testResult';

export type ResultCounts = Record<TestOutcome | 'untested' | 'total', number>;

export function getAvailableTests({ hasTorch, hasVibrator }: HardwarePresence): TestKind[] {
  return TEST_KINDS.filter(
    (test) => (test !== 'flashlight' || hasTorch) && (test !== 'vibration' || hasVibrator),
  );
}

export function findResult(results: readonly DeviceTestResult[], test: TestKind) {
  return results.find((result) => result.test === test);
}

/** `results` holds at most one result a test. Results of tests outside `tests` are not counted. */
export function countResults(tests: readonly TestKind[], results: readonly DeviceTestResult[]): ResultCounts {
  const counts = { pass: 0, fail: 0, skipped: 0, untested: 0, total: tests.length };
  for (const test of tests) counts[findResult(results, test)?.result ?? 'untested'] += 1;
  return counts;
}

function joinNonZeroCounts(entries: [count: number, label: string][]): string {
  return entries
    .filter(([count]) => count > 0)
    .map(([count, label]) => `${count} ${label}`)
    .join(', ');
}

export function describeCounts({ pass, fail, skipped, untested, total }: ResultCounts) {
  if (untested === total) return { headline: 'No results yet', detail: `${total} tests to run` };
  if (pass === total) return { headline: `All ${total} passed`, detail: 'No faults found' };
  return {
    headline:
      joinNonZeroCounts([
        [pass, 'passed'],
        [fail, 'failed'],
      ]) || 'Nothing checked',
    detail:
      joinNonZeroCounts([
        [skipped, 'skipped'],
        [untested, 'not tested yet'],
      ]) || `All ${total} tested`,
  };
}
