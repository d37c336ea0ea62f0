import { Badge, Columns, ListRow, Page, RowGroup, Section, SkeletonRows } from '@/components/ui';
import { useDataSources } from '@/hooks/diagnostics/useDataSources';
import type { LoadMethod } from '@/lib/diagnostics/dataSources';

import { IgnoredZones } from './IgnoredZones';
import { ShareReadingsCard } from './ShareReadingsCard';

const LOAD_METHOD_TEXTS: Record<LoadMethod, { title: string; subtitle: string }> = {
  measured: { title: 'Measured', subtitle: 'Load is the share of time that each core was busy.' },
  estimated: {
    title: 'Estimated from clock speed',
    subtitle: 'Android hides exact load, so CoreGauge shows each core’s speed as a share of its maximum.',
  },
  unavailable: { title: 'Not available', subtitle: 'This phone hides both load and clock speed from apps.' },
};

export function DataSourcesScreen() {
  const probe = useDataSources();
  return (
    <Page
      title="Data sources"
      subtitle={probe ? 'Where each number comes from' : 'Checking this phone…'}
      isPushed
    >
      {probe ? (
        <Columns>
          <>
            <Section title="CPU load">
              <RowGroup>
                <ListRow icon="chip" tone="cpu" {...LOAD_METHOD_TEXTS[probe.loadMethod]} />
              </RowGroup>
            </Section>
            <Section title="Sources">
              <RowGroup>
                {probe.sources.map(({ title, origin, isAvailable }) => (
                  <ListRow
                    key={title}
                    title={title}
                    subtitle={origin}
                    trailing={
                      isAvailable ? (
                        <Badge label="Available" tone="success" hasDot />
                      ) : (
                        <Badge label="Not available" />
                      )
                    }
                  />
                ))}
              </RowGroup>
            </Section>
          </>
          <>
            <IgnoredZones usedZoneCount={probe.usedZoneCount} ignoredZones={probe.ignoredZones} />
            <ShareReadingsCard />
          </>
        </Columns>
      ) : (
        <SkeletonRows rowCount={8} />
      )}
    </Page>
  );
}
