import { isHeatReason, type RunSummary } from '@/lib/benchmark/run';
import { describeStopReason, formatStorageSpeed, getRunResultText } from '@/lib/benchmark/runText';
import { SENSOR_LIMIT_C } from '@/lib/benchmark/safetyLimits';
import { formatDateTime } from '@/lib/format/dateTime';
import { formatDuration, formatInteger, formatPercent, formatTemperature } from '@/lib/format/quantities';
import { calculateMedian } from '@/lib/math/statistics';
import type { TempUnit } from '@/lib/settings/settings';

import { createProblem, type CheckResult } from './finding';

/** The latest run and up to nine earlier ones for its median. */
export const COMPARED_RUN_COUNT = 10;
const MIN_EARLIER_RUN_COUNT = 3;
const CPU_DROP_PCT = 20;
/** Storage speed varies more between runs than the CPU score does. */
const STORAGE_DROP_PCT = 30;
const LOW_STABILITY_PCT = 70;

const TOO_FEW_RUNS: CheckResult = {
  outcome: 'notChecked',
  detail: `Needs ${MIN_EARLIER_RUN_COUNT + 1} completed runs on this phone`,
};

/** Compares the first of `values` with the median of the others; null if there are too few. */
function compareWithMedian([latest = null, ...earlier]: readonly (number | null)[]) {
  const median = calculateMedian(earlier);
  if (latest === null || !median || earlier.filter((value) => value !== null).length < MIN_EARLIER_RUN_COUNT)
    return null;
  return { latest, median, dropPct: (100 * (median - latest)) / median };
}

/** `runs` are this phone's completed CPU runs, newest first. */
export function checkCpuSpeed(runs: readonly RunSummary[]): CheckResult {
  const comparison = compareWithMedian(runs.map(({ score }) => score));
  if (!comparison) return TOO_FEW_RUNS;
  const { latest, median, dropPct } = comparison;
  if (dropPct < CPU_DROP_PCT) {
    return { outcome: 'good', detail: `${formatInteger(latest)} points, usually ${formatInteger(median)}` };
  }
  return createProblem({
    id: 'cpu-slower',
    severity: 'warning',
    section: 'benchmarks',
    title: 'The processor scored lower than usual',
    evidence: `The latest score, ${formatInteger(latest)}, is ${formatPercent(dropPct)} under this phone’s usual ${formatInteger(median)}.`,
    advice: 'Let the phone cool, turn off Battery Saver and run the benchmark again.',
    action: { type: 'benchmark', kind: 'cpu', label: 'Run CPU Score' },
  });
}

/** `runs` are this phone's completed storage runs, newest first. The larger drop decides. */
export function checkStorageSpeed(runs: readonly RunSummary[]): CheckResult {
  const [worst] = (['read', 'write'] as const)
    .flatMap((direction) => {
      const comparison = compareWithMedian(runs.map((run) => run[`${direction}MBs`]));
      return comparison ? [{ direction, ...comparison }] : [];
    })
    .sort((left, right) => right.dropPct - left.dropPct);
  if (!worst) return TOO_FEW_RUNS;
  const { direction, dropPct } = worst;
  const latest = formatStorageSpeed(worst.latest);
  const median = formatStorageSpeed(worst.median);
  if (dropPct < STORAGE_DROP_PCT)
    return { outcome: 'good', detail: `${latest} ${direction}, usually ${median}` };
  return createProblem({
    id: 'storage-slower',
    severity: 'warning',
    section: 'benchmarks',
    title: 'Storage was slower than usual',
    evidence: `The latest ${direction} speed, ${latest}, is ${formatPercent(dropPct)} under this phone’s usual ${median}.`,
    advice: 'Free some space, wait for downloads and updates to finish, and run the benchmark again.',
    action: { type: 'benchmark', kind: 'storage', label: 'Run Storage Speed' },
  });
}

/** `run` is this phone's latest stress test that completed or stopped for heat. */
export function checkStressTest(run: RunSummary | null, tempUnit: TempUnit): CheckResult {
  if (!run) return { outcome: 'notChecked', detail: 'No completed Stress Test yet' };
  const finding = {
    id: 'stress-test',
    section: 'benchmarks',
    action: { type: 'run', runId: run.id, label: 'See the run' },
  } as const;
  const startedAt = formatDateTime(run.startedAt);
  // Many healthy processors reach the sensor limit, so it is a warning. It quotes no reading, because
  // `buildReport` hides only the critical finding when the Temperatures section is off.
  if (run.reason?.code === 'sensorHot') {
    const limit = formatTemperature(SENSOR_LIMIT_C, tempUnit, 0);
    return createProblem({
      ...finding,
      severity: 'warning',
      title: 'The Stress Test stopped for heat',
      evidence: `It hit the ${limit} safety limit after ${formatDuration(run.durationS)}, on ${startedAt}.`,
      advice: 'Some phones get this hot at full load; have it checked if it is also hot in everyday use.',
    });
  }
  if (run.reason && isHeatReason(run.reason)) {
    return createProblem({
      ...finding,
      severity: 'critical',
      title: 'The phone overheated in the Stress Test',
      evidence: `${describeStopReason(run.reason, tempUnit)} The test ran on ${startedAt}.`,
      advice: 'If it happens again in a cool room with the case off, have the phone checked.',
    });
  }
  if (run.stabilityPct !== null && run.stabilityPct < LOW_STABILITY_PCT) {
    return createProblem({
      ...finding,
      severity: 'warning',
      title: 'The phone slows sharply under load',
      evidence: `It kept only ${formatPercent(run.stabilityPct)} of its best speed in the Stress Test on ${startedAt}.`,
      advice: 'Expect long games to slow down; taking the case off helps.',
    });
  }
  if (run.throttled && run.stabilityPct === null)
    return { outcome: 'notChecked', detail: 'The last Stress Test has no stability figure' };
  return { outcome: 'good', detail: getRunResultText(run, tempUnit) };
}
