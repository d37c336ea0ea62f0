import type { TempUnit } from '@/lib/settings/settings';
import type { Snapshot } from '@/lib/system/snapshot';

import type { CheckResult, Severity } from './finding';

export interface LiveRuleInput {
  snapshot: Snapshot;
  tempUnit: TempUnit;
  /** The rule's severity for the preceding sample. It gives each threshold its hysteresis. */
  previousSeverity: Severity | null;
  /** How long the battery has been draining while plugged in. */
  drainDurationMs: number;
}

export type LiveRule = (input: LiveRuleInput) => CheckResult;

export const NOT_REPORTED: CheckResult = { outcome: 'notChecked', detail: 'This phone doesn’t report it' };

interface Thresholds {
  warning: number;
  critical: number;
  /** How far `value` must fall below a threshold before its severity ends. */
  hysteresis: number;
}

/** Grades a value for which higher is worse. */
export function getSeverity(
  value: number,
  { warning, critical, hysteresis }: Thresholds,
  previousSeverity: Severity | null,
): Severity | null {
  if (value >= critical - (previousSeverity === 'critical' ? hysteresis : 0)) return 'critical';
  return value >= warning - (previousSeverity ? hysteresis : 0) ? 'warning' : null;
}
