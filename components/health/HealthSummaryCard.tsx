import { router } from 'expo-router';

import { Icon, ListRow, RowGroup, SkeletonRows } from '@/components/ui';
import { useHealthSummary } from '@/hooks/health/useHealth';

import { HEALTH_STYLES } from './healthStyles';

export function HealthSummaryCard() {
  const summary = useHealthSummary();
  if (!summary) return <SkeletonRows rowCount={1} />;
  return (
    <RowGroup>
      <ListRow
        {...HEALTH_STYLES[summary.status]}
        title={summary.title}
        subtitle={summary.message}
        trailing={<Icon name="chevron-right" />}
        onPress={() => router.navigate('/health')}
      />
    </RowGroup>
  );
}
