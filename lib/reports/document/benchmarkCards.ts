import { createComparisonCharts } from '@/lib/benchmark/comparison';
import { METRICS } from '@/lib/benchmark/comparisonMetrics';
import { CPU_WORKLOADS } from '@/lib/benchmark/engine';
import { type BenchmarkRun, RUN_KINDS, type RunKind } from '@/lib/benchmark/run';
import { getConditionFields, getMeasurementFields } from '@/lib/benchmark/runFields';
import {
  formatRunSettings,
  formatStorageSpeed,
  getRunHeadline,
  getRunVerdict,
  RUN_STATUS_LABELS,
  RUN_TITLES,
  STEP_LABELS,
} from '@/lib/benchmark/runText';
import { type DetailField, joinAvailable } from '@/lib/details/fields';
import { formatDateTime } from '@/lib/format/dateTime';
import { formatInteger } from '@/lib/format/quantities';
import { findMaximum } from '@/lib/math/statistics';
import type { TempUnit } from '@/lib/settings/settings';

import type { DocumentBadge, DocumentBar, DocumentCard } from './model';
import { getStressCurves } from './stressCurves';

function createBars(
  valuesByLabel: [string, number | null][],
  formatValue: (value: number | null) => string,
): DocumentBar[] {
  const highest = findMaximum(valuesByLabel.map(([, value]) => value));
  return valuesByLabel.map(([label, value]) => ({
    label,
    value: formatValue(value),
    fraction: value !== null && highest ? value / highest : null,
  }));
}

function getRunBars({ kind, status, workloadScores, readMBs, writeMBs }: BenchmarkRun): DocumentBar[] {
  if (workloadScores) {
    return createBars(
      CPU_WORKLOADS.map((workload) => [STEP_LABELS[workload], workloadScores[workload]]),
      formatInteger,
    );
  }
  if (kind !== 'storage' || status !== 'completed') return [];
  return createBars(
    [
      [STEP_LABELS.sequentialRead, readMBs],
      [STEP_LABELS.sequentialWrite, writeMBs],
    ],
    formatStorageSpeed,
  );
}

function getRunBadge({ status, imported, throttled }: BenchmarkRun): DocumentBadge | undefined {
  if (status !== 'completed')
    return { label: RUN_STATUS_LABELS[status], tone: status === 'failed' ? 'danger' : 'neutral' };
  if (imported) return { label: 'Imported', tone: 'accent' };
  return throttled ? { label: 'Throttled', tone: 'warning' } : undefined;
}

function getRunCard(run: BenchmarkRun, tempUnit: TempUnit): DocumentCard {
  const bars = getRunBars(run);
  const isShownAsBar = (field: DetailField) => bars.some(({ label }) => label === field.label);
  return {
    title: RUN_TITLES[run.kind],
    caption: joinAvailable([run.imported ? `From ${run.deviceLabel}` : null, formatDateTime(run.startedAt)]),
    badge: getRunBadge(run),
    headline: getRunHeadline(run, tempUnit) ?? undefined,
    paragraphs: [getRunVerdict(run, tempUnit)],
    bars,
    curves: getStressCurves(run, tempUnit),
    fields: [...getMeasurementFields(run, tempUnit), ...getConditionFields(run, tempUnit)].filter(
      (field) => !isShownAsBar(field),
    ),
  };
}

function getComparisonCards(
  kind: RunKind,
  runs: readonly BenchmarkRun[],
  tempUnit: TempUnit,
): DocumentCard[] {
  const completedRuns = runs.filter(({ status }) => status === 'completed');
  return createComparisonCharts(kind, completedRuns)
    .filter(({ bars }) => bars.length > 1)
    .map(({ metric, workloadVersion, bars }) => ({
      title: `${METRICS[metric].title} compared`,
      caption: `Test version ${workloadVersion}`,
      bars: bars.map(({ run, value, fraction }) => ({
        label: run.deviceLabel,
        caption: joinAvailable([
          run.imported ? 'Imported' : null,
          formatDateTime(run.startedAt),
          kind === 'stress' ? formatRunSettings(run) : null,
        ]),
        value: METRICS[metric].formatValue(value, tempUnit),
        fraction,
      })),
    }));
}

/** For each kind: a comparison if there are several runs, then a card per run. */
export function getBenchmarkCards(runs: readonly BenchmarkRun[], tempUnit: TempUnit): DocumentCard[] {
  return RUN_KINDS.flatMap((kind) => {
    const kindRuns = runs.filter((run) => run.kind === kind);
    return [
      ...getComparisonCards(kind, kindRuns, tempUnit),
      ...kindRuns.map((run) => getRunCard(run, tempUnit)),
    ];
  });
}
