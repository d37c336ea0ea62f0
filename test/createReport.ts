import { buildReport, type ReportSources } from '@/lib/reports/buildReport';
import type { Report } from '@/lib/reports/report';
import { REPORT_SECTIONS } from '@/lib/reports/sections';

import { createSnapshot } from './createSnapshot';

/** A report of the test phone with every section on and no runs, tests or findings. */
export function createReport(overrides: Partial<ReportSources> = {}): Report {
  return buildReport({
    id: '11111111-1111-4111-8111-111111111111',
    title: 'Ticket 12',
    note: '',
    sections: [...REPORT_SECTIONS],
    snapshot: createSnapshot(),
    runs: [],
    tests: [],
    findings: [],
    ...overrides,
  });
}
