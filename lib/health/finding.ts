import { z } from 'zod';

import type { RunKind } from '@/lib/benchmark/run';
import type { TestKind } from '@/lib/hardwareTests/testResult';

/** A finding as a report stores it. */
export const findingSchema = z.object({
  id: z.string(),
  severity: z.enum(['warning', 'critical']),
  /** The report section whose data the finding reveals. */
  section: z.enum(['hardware', 'battery', 'temperatures', 'storage', 'benchmarks', 'tests']),
  title: z.string(),
  evidence: z.string(),
  advice: z.string(),
});

export type Finding = z.infer<typeof findingSchema>;
export type Severity = Finding['severity'];

export const SEVERITY_LABELS: Record<Severity, string> = { warning: 'Warning', critical: 'Critical' };

export type FindingAction = { label: string } & (
  | { type: 'shortcut'; shortcutId: 'battery-usage' | 'battery-saver' | 'storage' | 'all-apps' }
  | { type: 'test'; test: TestKind }
  | { type: 'benchmark'; kind: RunKind }
  | { type: 'run'; runId: string }
);

export type ActionableFinding = Finding & { action: FindingAction };

/** Missing data gives `notChecked`, never `good`. `detail` is the measured value, or why there is none. */
export type CheckResult =
  { outcome: 'good' | 'notChecked'; detail: string } | { outcome: 'problem'; findings: ActionableFinding[] };

export type HealthCheck = CheckResult & { label: string };

export function createProblem(...findings: ActionableFinding[]): CheckResult {
  return { outcome: 'problem', findings };
}

/** The findings of `checks`, critical ones first. */
export function listFindings(checks: readonly CheckResult[]): ActionableFinding[] {
  const findings = checks.flatMap((check) => (check.outcome === 'problem' ? check.findings : []));
  return [
    ...findings.filter(({ severity }) => severity === 'critical'),
    ...findings.filter(({ severity }) => severity === 'warning'),
  ];
}
