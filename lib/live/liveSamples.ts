import { NOT_AVAILABLE } from '@/lib/format/quantities';
import type { Snapshot } from '@/lib/system/snapshot';

export const LIVE_SAMPLE_COUNT = 60;
export const MEASURING = 'Measuring…';
/** A rate has no value until its counter has been read over a window of 2 s. */
const WARM_UP_MS = 2500;

export interface LiveSample {
  /** Null for an interval in which sampling was paused. */
  snapshot: Snapshot | null;
  /** Time since the previous sample. It varies, because the refresh interval can change. */
  intervalMs: number;
}

/** Appends to the ring buffer, which is ordered oldest first. */
export function appendSamples(samples: readonly LiveSample[], added: readonly LiveSample[]): LiveSample[] {
  return [...samples, ...added].slice(-LIVE_SAMPLE_COUNT);
}

/** The first sample after a pause of `pauseMs`, preceded by one gap per missed interval (at least one). */
export function createResumeSamples(snapshot: Snapshot, pauseMs: number, refreshMs: number): LiveSample[] {
  const intervalCount = Math.max(2, Math.round(pauseMs / refreshMs));
  const intervalMs = pauseMs / intervalCount;
  const gapCount = Math.min(intervalCount, LIVE_SAMPLE_COUNT) - 1;
  return [...new Array<LiveSample>(gapCount).fill({ snapshot: null, intervalMs }), { snapshot, intervalMs }];
}

export type ValueSelector = (snapshot: Snapshot) => number | null;

/** One value per sample, oldest first; null is a gap. */
export function getSeries(samples: readonly LiveSample[], selectValue: ValueSelector): (number | null)[] {
  return samples.map(({ snapshot }) => snapshot && selectValue(snapshot));
}

/** Prepends gaps up to LIVE_SAMPLE_COUNT, so that a chart's time scale is constant while the buffer fills. */
export function padSamples(samples: readonly LiveSample[], refreshMs: number): LiveSample[] {
  const gap: LiveSample = { snapshot: null, intervalMs: refreshMs };
  return [...new Array<LiveSample>(LIVE_SAMPLE_COUNT - samples.length).fill(gap), ...samples];
}

/** Time from the sample at `index` to the newest sample. */
export function getSampleAgeMs(samples: readonly LiveSample[], index: number): number {
  return samples.slice(index + 1).reduce((ageMs, { intervalMs }) => ageMs + intervalMs, 0);
}

/** True while too little has been sampled, since launch or the last gap, to call a source unreadable. */
export function isWarmingUp(samples: readonly LiveSample[]): boolean {
  const lastGapIndex = samples.map(({ snapshot }) => snapshot).lastIndexOf(null);
  return getSampleAgeMs(samples, lastGapIndex + 1) < WARM_UP_MS;
}

/** During the warm-up, a formatted value that is missing is shown as pending. */
export function getDisplayedValue(value: string, isPending: boolean): string {
  return isPending && value === NOT_AVAILABLE ? MEASURING : value;
}

/** False for NOT_AVAILABLE and MEASURING. */
export function isReading(value: string): boolean {
  return value !== NOT_AVAILABLE && value !== MEASURING;
}
