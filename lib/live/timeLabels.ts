import { format } from 'date-fns/format';

import { formatDuration } from '@/lib/format/quantities';

import { getSampleAgeMs, type LiveSample } from './liveSamples';

/** Timer jitter would otherwise switch the axis between "59 s", "1 min" and "1 min 1 s". */
const MAX_AGE_IN_SECONDS = 99;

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
  if (ageMs === 0) return 'now';
  const ageS = Math.max(1, Math.round(ageMs / 1000));
  return `${ageS <= MAX_AGE_IN_SECONDS ? `${ageS} s` : formatDuration(ageS)} ago`;
}
