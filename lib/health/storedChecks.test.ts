import type { DeviceTestResult } from '@/lib/hardwareTests/testResult';
import { createRun } from '@/test/createRun';

import { listFindings } from './finding';
import { checkCpuSpeed, checkStorageSpeed, checkStressTest } from './runRules';
import { evaluateStoredChecks } from './storedChecks';
import { checkHardwareTests } from './testRules';

function createTestResult(test: DeviceTestResult['test'], result: DeviceTestResult['result']) {
  return { id: test, test, result, note: '', at: '2027-01-05T10:00:00.000Z' };
}

it.each([
  [[8001, 10_000, 10_000, 10_000], 'good'],
  [[8000, 10_000, 10_000, 10_000], 'problem'],
  [[8000, 50_000, 9000, 8500], 'good'],
  [[1000, 10_000, 10_000], 'notChecked'],
])('CPU scores %j, newest first, are %s', (scores, expected) => {
  expect(checkCpuSpeed(scores.map((score) => createRun({ score }))).outcome).toBe(expected);
});

it.each([
  [701, 351, 'good'],
  [700, 500, 'problem'],
  [1000, 350, 'problem'],
  [null, 500, 'good'],
])(
  '%s MB/s read and %s MB/s write, against medians of 1000 and 500, are %s',
  (readMBs, writeMBs, expected) => {
    const earlierRuns = Array.from({ length: 3 }, () =>
      createRun({ kind: 'storage', readMBs: 1000, writeMBs: 500 }),
    );
    expect(
      checkStorageSpeed([createRun({ kind: 'storage', readMBs, writeMBs }), ...earlierRuns]).outcome,
    ).toBe(expected);
  },
);

it.each([
  [70, 'good'],
  [69.9, 'problem'],
  [null, 'notChecked'],
])('a throttled stress test with %s %% stability is %s', (stabilityPct, expected) => {
  expect(checkStressTest(createRun({ kind: 'stress', throttled: true, stabilityPct }), 'C').outcome).toBe(
    expected,
  );
});

it('low stability is a finding even if the frequencies showed no throttling', () => {
  const run = createRun({ kind: 'stress', throttled: false, stabilityPct: 48 });
  expect(checkStressTest(run, 'C').outcome).toBe('problem');
});

it.each([
  [{ code: 'sensorHot', sensor: 'cpu-1-0', tempC: 96 }, 'warning'],
  [{ code: 'batteryHot', tempC: 50 }, 'critical'],
  [{ code: 'thermalCritical' }, 'critical'],
] as const)('a stress test that stopped with %j is %s', (reason, severity) => {
  const run = createRun({ kind: 'stress', status: 'failed', reason });
  expect(listFindings([checkStressTest(run, 'C')])).toMatchObject([{ severity }]);
});

it('a stop at the sensor limit quotes the limit and the duration, not the reading', () => {
  const run = createRun({
    kind: 'stress',
    status: 'failed',
    reason: { code: 'sensorHot', sensor: 'cpu-1-0', tempC: 96 },
  });
  expect(listFindings([checkStressTest(run, 'C')])[0]?.evidence).toMatch(
    /^It hit the 95 °C safety limit after 10 min, on /,
  );
});

it('gives one finding for each failed hardware test', () => {
  const results = [
    createTestResult('colour', 'fail'),
    createTestResult('pixel', 'pass'),
    createTestResult('vibration', 'fail'),
  ];
  expect(listFindings([checkHardwareTests(results)]).map(({ title }) => title)).toEqual([
    'The Screen Colours test failed',
    'The Vibration test failed',
  ]);
});

it('does not count a skipped hardware test as passed', () => {
  expect(checkHardwareTests([createTestResult('flashlight', 'skipped')]).outcome).toBe('notChecked');
});

it('checks nothing when the database is unreadable', () => {
  const outcomes = evaluateStoredChecks(undefined, undefined, 'C').map(({ outcome }) => outcome);
  expect(outcomes).toEqual(['notChecked', 'notChecked', 'notChecked', 'notChecked']);
});
