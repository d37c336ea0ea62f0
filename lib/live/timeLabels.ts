import { format } from 'date-fns/format';

import { formatDuration } from '@/lib/format/quantities';

import { getSampleAgeMs, type LiveSample } from './liveSamples';

/** "14:02:31", in the phone's time zone. */
export function formatTimeWithSeconds(instant: string | number): string {
  return format(instant, 'HH:mm:ss');
}

/** "0.5 s", "1 s" */
export function formatRefreshInterval(refreshMs: number): string {
  return `${refreshMs / 1000} s`;
}

/** "59 s ago" or "now". A paused chart shows the time of day instead, because its samples go on ageing. */
export function formatSampleTime(samples: readonly LiveSample[], index: number, pausedAt?: string): string {
  const ageMs = getSampleAgeMs(samples, index);
  if (pausedAt) return formatTimeWithSeconds(Date.parse(pausedAt) - ageMs);
  return ageMs === 0 ? 'now' : `${formatDuration(Math.max(1, ageMs / 1000))} ago`;
}
