import { RUN_KINDS, type RunKind, type RunSummary } from '@/lib/benchmark/run';
import { RUN_TITLES } from '@/lib/benchmark/runText';
import { formatTimeOfDay } from '@/lib/format/dateTime';

import type { HistoryWindow } from './ranges';

export interface RunMarker {
  kind: RunKind;
  startMs: number;
  /** Position on the time axis, from 0 to 1. */
  fraction: number;
}

/** Markers for the runs that started in `timeWindow`. `runStarts` corrects a start for wall clock changes. */
export function createRunMarkers(
  runs: readonly Pick<RunSummary, 'kind' | 'startedAt'>[],
  runStarts: ReadonlyMap<number, number>,
  timeWindow: HistoryWindow,
): RunMarker[] {
  const durationMs = timeWindow.endMs - timeWindow.startMs;
  return runs
    .map(({ kind, startedAt }) => {
      const recordedMs = Date.parse(startedAt);
      const startMs = runStarts.get(recordedMs) ?? recordedMs;
      return { kind, startMs, fraction: (startMs - timeWindow.startMs) / durationMs };
    })
    .filter(({ fraction }) => fraction >= 0 && fraction < 1);
}

/** One entry per kind of run: "CPU Score 14:02", or "CPU Score × 3" for several. */
export function getRunLegend(markers: readonly RunMarker[]): { kind: RunKind; label: string }[] {
  return RUN_KINDS.flatMap((kind) => {
    const [first, ...others] = markers.filter((marker) => marker.kind === kind);
    if (!first) return [];
    const suffix = others.length > 0 ? `× ${others.length + 1}` : formatTimeOfDay(first.startMs);
    return [{ kind, label: `${RUN_TITLES[kind]} ${suffix}` }];
  });
}
