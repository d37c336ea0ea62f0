import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

type Instant = string | number;

/** "14:02", in the phone's time zone. */
export function formatTimeOfDay(instant: Instant): string {
  return format(instant, 'HH:mm');
}

/** "8 Jan 2027, 09:31". */
export function formatDateTime(instant: Instant): string {
  return format(instant, 'd MMM yyyy, HH:mm');
}

/** "Today, 14:02", "Yesterday, 09:31" or "8 Jan, 09:31"; the year appears when it differs from that of `nowMs`. */
export function formatRecentDateTime(instant: Instant, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, instant);
  if (dayCount === 0) return `Today, ${formatTimeOfDay(instant)}`;
  if (dayCount === 1) return `Yesterday, ${formatTimeOfDay(instant)}`;
  return isSameYear(instant, nowMs) ? format(instant, 'd MMM, HH:mm') : formatDateTime(instant);
}
