import { format } from 'date-fns/format';

import { getBatteryGroups } from '@/lib/details/battery';
import { getCpuGroups } from '@/lib/details/cpu';
import { getDisplayGroups } from '@/lib/details/display';
import { getNetworkGroups } from '@/lib/details/network';
import { getRamGroups } from '@/lib/details/ram';
import { getStorageGroups } from '@/lib/details/storage';
import { getSystemGroups } from '@/lib/details/system';
import { getTemperatureGroups } from '@/lib/details/temperatures';
import { formatDateTime } from '@/lib/format/dateTime';
import {
  type DeviceTestResult,
  RESULT_LABELS,
  RESULT_TONES,
  TEST_TITLES,
} from '@/lib/hardwareTests/testResult';
import { type Finding, SEVERITY_LABELS } from '@/lib/health/finding';
import type { Report } from '@/lib/reports/report';
import { type ReportSection, SECTION_TITLES } from '@/lib/reports/sections';
import type { TempUnit } from '@/lib/settings/settings';
import { EMPTY_SECTIONS } from '@/lib/system/emptySections';

import { getBenchmarkCards } from './benchmarkCards';
import { getHighlights } from './highlights';
import type { DocumentCard, DocumentSection, ReportDocument } from './model';

const SEVERITY_TONES = { critical: 'danger', warning: 'warning' } as const;

function getFindingCard({ title, severity, evidence, advice }: Finding): DocumentCard {
  return {
    title,
    badge: { label: SEVERITY_LABELS[severity], tone: SEVERITY_TONES[severity] },
    paragraphs: [evidence, advice],
  };
}

function getTestCard({ test, result, note, at }: DeviceTestResult): DocumentCard {
  return {
    title: TEST_TITLES[test],
    caption: formatDateTime(at),
    badge: { label: RESULT_LABELS[result], tone: RESULT_TONES[result] },
    paragraphs: note ? [note] : [],
  };
}

function getSectionCards(section: ReportSection, report: Report, tempUnit: TempUnit): DocumentCard[] {
  const snapshot = { ...EMPTY_SECTIONS, ...report.snapshot };
  switch (section) {
    case 'system':
      return getSystemGroups(snapshot.system);
    case 'hardware':
      return [
        ...getCpuGroups(snapshot.cpu),
        ...getRamGroups(snapshot.ram),
        ...getDisplayGroups(snapshot.display),
      ];
    case 'battery':
      return getBatteryGroups(snapshot.battery, tempUnit);
    case 'temperatures':
      // With Battery off, its temperature row is omitted: "Not available" would be untrue.
      return getTemperatureGroups({ ...snapshot, battery: report.snapshot.battery }, tempUnit);
    case 'storage':
      return getStorageGroups(snapshot);
    case 'network':
      return getNetworkGroups(snapshot.net);
    case 'benchmarks':
      return report.runs.length > 0
        ? getBenchmarkCards(report.runs, tempUnit)
        : [{ title: 'No runs', caption: 'No benchmark run was included.' }];
    case 'tests':
      return report.tests.length > 0
        ? report.tests.map(getTestCard)
        : [{ title: 'No results', caption: 'No hardware test had been run.' }];
  }
}

export function createDocument(report: Report, tempUnit: TempUnit): ReportDocument {
  const findingsSection: DocumentSection = {
    key: 'findings',
    title: 'Health findings',
    cards: report.findings.map(getFindingCard),
  };
  const chosenSections = report.sections.map((section) => ({
    key: section,
    title: SECTION_TITLES[section],
    cards: getSectionCards(section, report, tempUnit),
  }));
  return {
    title: report.title,
    note: report.note,
    deviceLabel: report.deviceLabel,
    createdText: `${formatDateTime(report.createdAt)} (UTC${format(report.createdAt, 'xxx')})`,
    highlights: getHighlights(report),
    sections: [findingsSection, ...chosenSections].filter(({ cards }) => cards.length > 0),
  };
}
