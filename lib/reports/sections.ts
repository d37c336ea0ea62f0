import type { SectionName } from '@/lib/system/emptySections';

/** In document order. The values are stored and exported: never rename one. */
export const REPORT_SECTIONS = [
  'system',
  'hardware',
  'battery',
  'temperatures',
  'storage',
  'network',
  'benchmarks',
  'tests',
] as const;

export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const SECTION_TITLES: Record<ReportSection, string> = {
  system: 'System',
  hardware: 'Hardware',
  battery: 'Battery',
  temperatures: 'Temperatures',
  storage: 'Storage',
  network: 'Network',
  benchmarks: 'Benchmarks',
  tests: 'Tests',
};

/** The report section that owns each key of a snapshot. A new key does not compile until it has an owner. */
export const SNAPSHOT_KEY_OWNERS: Record<SectionName, ReportSection> = {
  system: 'system',
  cpu: 'hardware',
  ram: 'hardware',
  display: 'hardware',
  battery: 'battery',
  temps: 'temperatures',
  thermalStatus: 'temperatures',
  storage: 'storage',
  storageActivity: 'storage',
  net: 'network',
};

/** The known sections among `names`, once each and in document order. */
export function normaliseSections(names: readonly string[]): ReportSection[] {
  return REPORT_SECTIONS.filter((section) => names.includes(section));
}

/** "All sections", "Battery, Benchmarks" */
export function formatSectionList(sections: readonly ReportSection[]): string {
  if (sections.length === REPORT_SECTIONS.length) return 'All sections';
  return sections.map((section) => SECTION_TITLES[section]).join(', ');
}
