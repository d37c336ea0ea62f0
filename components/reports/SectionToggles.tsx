import { AppText, Button, RowGroup, Section, SwitchRow } from '@/components/ui';
import { REPORT_SECTIONS, type ReportSection, SECTION_TITLES } from '@/lib/reports/sections';
import { toggleItem } from '@/lib/reports/toggleItem';

import { SECTION_STYLES } from './sectionStyles';

const SECTION_DESCRIPTIONS: Record<ReportSection, string> = {
  system: 'Android version and build',
  hardware: 'CPU, RAM and display',
  battery: 'Charge, power and health',
  temperatures: 'Every readable sensor',
  storage: 'Space and activity',
  network: 'Connection type and traffic',
  benchmarks: 'The runs that you choose',
  tests: 'Last result of each test',
};

interface SectionTogglesProps {
  sections: ReportSection[];
  onChange: (sections: ReportSection[]) => void;
}

export function SectionToggles({ sections, onChange }: SectionTogglesProps) {
  const areAllOn = sections.length === REPORT_SECTIONS.length;
  return (
    <Section
      title="Sections"
      action={
        <Button
          variant="text"
          label={areAllOn ? 'Turn all off' : 'Turn all on'}
          onPress={() => onChange(areAllOn ? [] : [...REPORT_SECTIONS])}
        />
      }
    >
      <RowGroup>
        {REPORT_SECTIONS.map((section) => (
          <SwitchRow
            key={section}
            {...SECTION_STYLES[section]}
            aria-label={SECTION_TITLES[section]}
            title={SECTION_TITLES[section]}
            subtitle={SECTION_DESCRIPTIONS[section]}
            isChecked={sections.includes(section)}
            onChange={() => onChange(toggleItem(sections, section))}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" isMuted>
        A report always names the phone’s model. It never holds a serial number, an address or a network name.
      </AppText>
    </Section>
  );
}
