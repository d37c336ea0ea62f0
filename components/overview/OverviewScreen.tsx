import { HealthSummaryCard } from '@/components/health/HealthSummaryCard';
import { Badge, Card, Columns, Page, RowGroup, useIsWideLayout } from '@/components/ui';
import { useLiveValue } from '@/hooks/live/useLiveValue';
import { CATEGORIES } from '@/lib/live/categories';
import { getDeviceLabel } from '@/lib/system/derived';

import { CategoryRow } from './CategoryRow';

const CATEGORY_PAIRS = [0, 2, 4, 6].map((index) => CATEGORIES.slice(index, index + 2));

function CategoryList() {
  if (!useIsWideLayout()) {
    return (
      <RowGroup>
        {CATEGORIES.map((category) => (
          <CategoryRow key={category} category={category} />
        ))}
      </RowGroup>
    );
  }
  return CATEGORY_PAIRS.map((pair) => (
    <Columns key={pair[0]}>
      {pair.map((category) => (
        <Card key={category} isFlush>
          <CategoryRow category={category} isExpanded />
        </Card>
      ))}
    </Columns>
  ));
}

export function OverviewScreen() {
  const deviceLabel = useLiveValue(({ system }) => getDeviceLabel(system));
  const isLive = deviceLabel !== undefined;
  return (
    <Page
      title="Overview"
      subtitle={deviceLabel ?? 'Reading sensors…'}
      headerRight={isLive && <Badge label="Live" tone="success" hasDot />}
    >
      <HealthSummaryCard />
      <CategoryList />
    </Page>
  );
}
