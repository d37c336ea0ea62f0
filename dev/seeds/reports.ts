import { buildReport } from '@/lib/reports/buildReport';
import type { ReportDraft } from '@/lib/reports/report';
import { REPORT_SECTIONS } from '@/lib/reports/sections';
import type { Services } from '@/services/createServices';
import { createRunId } from '@/test/createRun';
import { createSnapshot } from '@/test/createSnapshot';

const HOUR_MS = 3_600_000;

const SAMPLE_DRAFTS: (ReportDraft & { ageHours: number })[] = [
  {
    ageHours: 0.1,
    title: 'Ticket 5107: slow in games',
    note: 'Gets warm near the camera after ten minutes. The screen was replaced last week.',
    sections: [...REPORT_SECTIONS],
    runIds: [1, 2, 3, 4].map(createRunId),
  },
  { ageHours: 26, title: 'Battery check', note: '', sections: ['battery', 'temperatures'], runIds: [] },
  {
    ageHours: 120,
    title: 'Before the repair',
    note: '',
    sections: ['system', 'hardware', 'storage'],
    runIds: [],
  },
];

export function createSampleReportId(index: number): string {
  return `5a3b1e00-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export async function seedReports(
  { clock, reports, runs, testResults }: Services,
  scenarios: ReadonlySet<string>,
) {
  if (!scenarios.has('populated')) return;
  for (const [index, { ageHours, runIds, ...draft }] of SAMPLE_DRAFTS.entries()) {
    // A fixed snapshot: reading one takes 2 s, which would delay every launch.
    const snapshot = createSnapshot({
      takenAt: new Date(clock.getWallTimeMs() - ageHours * HOUR_MS).toISOString(),
      system: { manufacturer: 'Demo', model: 'Demo phone' },
    });
    await reports.saveReport(
      buildReport({
        ...draft,
        id: createSampleReportId(index),
        snapshot,
        runs: await runs.getRuns(runIds),
        tests: await testResults.getLatestResults(),
        findings: [],
      }),
    );
  }
}
