import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/design';
import type { DocumentSectionKey } from '@/lib/reports/document/model';

export const SECTION_STYLES: Record<DocumentSectionKey, { icon: IconName; tone: Tone }> = {
  findings: { icon: 'heart-pulse', tone: 'danger' },
  system: { icon: 'cellphone', tone: 'system' },
  hardware: { icon: 'chip', tone: 'cpu' },
  battery: { icon: 'battery-outline', tone: 'battery' },
  temperatures: { icon: 'thermometer', tone: 'temps' },
  storage: { icon: 'harddisk', tone: 'storage' },
  network: { icon: 'swap-vertical', tone: 'network' },
  benchmarks: { icon: 'speedometer', tone: 'accent' },
  tests: { icon: 'cellphone-check', tone: 'display' },
};
