import { ListRow, RowGroup, Section } from '@/components/ui';
import { IGNORE_REASON_LABELS } from '@/lib/diagnostics/dataSources';
import type { IgnoredZone } from '@/lib/system/thermalZones';

interface IgnoredZonesProps {
  usedZoneCount: number;
  ignoredZones: readonly IgnoredZone[];
}

export function IgnoredZones({ usedZoneCount, ignoredZones }: IgnoredZonesProps) {
  const hasZones = usedZoneCount + ignoredZones.length > 0;
  return (
    <Section title="Temperature sensors">
      <RowGroup>
        <ListRow
          icon="thermometer"
          tone="temps"
          title={hasZones ? `${usedZoneCount} used, ${ignoredZones.length} ignored` : 'Not available'}
          subtitle={
            hasZones
              ? 'Phones list other values among their sensors. CoreGauge shows only real temperatures.'
              : 'This phone doesn’t let apps read its sensors.'
          }
        />
        {ignoredZones.map(({ id, sensor, reason }) => (
          <ListRow key={id} title={sensor} subtitle={IGNORE_REASON_LABELS[reason]} />
        ))}
      </RowGroup>
    </Section>
  );
}
