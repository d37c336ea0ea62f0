import type { BenchmarkRun } from '@/lib/benchmark/run';
import type { DeviceTestResult } from '@/lib/hardwareTests/testResult';
import type { Finding } from '@/lib/health/finding';
import { getDeviceLabel } from '@/lib/system/derived';
import { SECTION_NAMES } from '@/lib/system/emptySections';
import type { Snapshot } from '@/lib/system/snapshot';

import { REPORT_VERSION } from './fileFormat';
import { DEFAULT_TITLE, type Report, type ReportDraft, reportSchema } from './report';
import { normaliseSections, type ReportSection, SNAPSHOT_KEY_OWNERS } from './sections';

export interface ReportSources extends Omit<ReportDraft, 'runIds'> {
  id: string;
  snapshot: Snapshot;
  runs: readonly BenchmarkRun[];
  tests: readonly DeviceTestResult[];
  findings: readonly Finding[];
}

/** The critical finding of a stress test quotes the temperature or thermal status that stopped it. */
function getRevealedSections({ id, severity, section }: Finding): ReportSection[] {
  return id === 'stress-test' && severity === 'critical' ? [section, 'battery', 'temperatures'] : [section];
}

/** Keeps only the data of `sections`. Throws rather than return a report that could not be opened again. */
export function buildReport({
  id,
  title,
  note,
  sections,
  snapshot,
  runs,
  tests,
  findings,
}: ReportSources): Report {
  const snapshotEntries = SECTION_NAMES.filter((key) => sections.includes(SNAPSHOT_KEY_OWNERS[key])).map(
    (key) => [key, snapshot[key]],
  );
  return reportSchema.parse({
    version: REPORT_VERSION,
    id,
    title: title.trim() || DEFAULT_TITLE,
    note,
    createdAt: snapshot.takenAt,
    sections: normaliseSections(sections),
    deviceLabel: getDeviceLabel(snapshot.system),
    snapshot: { takenAt: snapshot.takenAt, ...Object.fromEntries(snapshotEntries) },
    findings: findings.filter((finding) =>
      getRevealedSections(finding).every((section) => sections.includes(section)),
    ),
    runs: sections.includes('benchmarks') ? runs.filter((run) => run.status !== 'running') : [],
    tests: sections.includes('tests') ? tests : [],
  });
}
