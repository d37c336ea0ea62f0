import { Icon, ListRow, RowGroup, Section } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { HealthCheck } from '@/lib/health/finding';

const OUTCOME_STYLES = {
  good: { title: 'Passed', icon: 'check-circle-outline', tone: 'success' },
  notChecked: { title: 'Not checked', icon: 'minus-circle-outline', tone: 'neutral' },
} as const;

interface CheckListProps {
  checks: readonly HealthCheck[];
  outcome: keyof typeof OUTCOME_STYLES;
}

/** The checks that have `outcome`. */
export function CheckList({ checks, outcome }: CheckListProps) {
  const { tones } = useTheme();
  const { title, icon, tone } = OUTCOME_STYLES[outcome];
  const rows = checks
    .filter((check) => check.outcome !== 'problem')
    .filter((check) => check.outcome === outcome);
  if (rows.length === 0) return null;
  return (
    <Section title={`${title} · ${rows.length}`}>
      <RowGroup>
        {rows.map(({ label, detail }) => (
          <ListRow
            key={label}
            leading={<Icon name={icon} size={22} color={tones[tone]} />}
            title={label}
            subtitle={detail}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
