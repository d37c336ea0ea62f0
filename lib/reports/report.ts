import { z } from 'zod';

import { benchmarkRunSchema } from '@/lib/benchmark/run';
import { testResultSchema } from '@/lib/hardwareTests/testResult';
import { findingSchema } from '@/lib/health/finding';
import { EMPTY_SECTIONS, SECTION_NAMES } from '@/lib/system/emptySections';
import { snapshotSchema } from '@/lib/system/snapshot';

import { REPORT_VERSION } from './fileFormat';
import { REPORT_SECTIONS } from './sections';

export const MAX_TITLE_LENGTH = 80;
export const MAX_REPORT_NOTE_LENGTH = 1000;
/** Keeps a report whose runs all have full curves under `MAX_REPORT_BYTES`. */
export const MAX_REPORT_RUNS = 200;
export const DEFAULT_TITLE = 'Device report';

/** What the user enters in the builder. */
export const reportDraftSchema = z.object({
  title: z.string().trim().max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer`),
  note: z.string().trim().max(MAX_REPORT_NOTE_LENGTH, 'Use 1,000 characters or fewer'),
  sections: z.array(z.enum(REPORT_SECTIONS)).min(1, 'Turn on at least one section'),
  runIds: z.array(z.string()).max(MAX_REPORT_RUNS, `Choose ${MAX_REPORT_RUNS} runs or fewer`),
});

/** A report as this app writes and stores it. Saved reports are parsed with it: see docs/report-format.md before changing it. */
export const reportSchema = z.object({
  version: z.literal(REPORT_VERSION),
  id: z.guid(),
  title: reportDraftSchema.shape.title,
  note: reportDraftSchema.shape.note,
  createdAt: z.iso.datetime(),
  sections: reportDraftSchema.shape.sections,
  deviceLabel: z.string(),
  snapshot: snapshotSchema.partial().required({ takenAt: true }),
  findings: z.array(findingSchema),
  runs: z.array(benchmarkRunSchema).max(MAX_REPORT_RUNS),
  tests: z.array(testResultSchema),
});

export type ReportDraft = z.infer<typeof reportDraftSchema>;
export type Report = z.infer<typeof reportSchema>;
export type ReportSummary = Pick<Report, 'id' | 'title' | 'createdAt' | 'sections'>;

export interface SavedReport {
  report: Report;
  /** The file's content, exactly as it was generated. */
  json: string;
}

export function serialiseReport(report: Report): string {
  return `${JSON.stringify(report, null, 2)}\n`;
}

/** A snapshot field that was added after `json` was saved is read as unavailable. */
export function parseSavedReport(json: string): Report {
  const stored: { snapshot: Record<string, object | undefined> } = JSON.parse(json);
  for (const key of SECTION_NAMES) {
    const emptySection = EMPTY_SECTIONS[key];
    if (emptySection instanceof Object && stored.snapshot[key]) {
      stored.snapshot[key] = { ...emptySection, ...stored.snapshot[key] };
    }
  }
  return reportSchema.parse(stored);
}
