import { StyleSheet, View } from 'react-native';

import { LiveChartCard } from '@/components/monitor/LiveChartCard';
import {
  BATTERY_POWER_CHART,
  CPU_LOAD_CHART,
  NETWORK_CHART,
  PRIMARY_TEMPERATURE_CHART,
  RAM_CHART,
  STORAGE_CHART,
  type LiveChart,
} from '@/components/monitor/liveCharts';
import { useIsWideLayout } from '@/components/ui';
import { SPACING } from '@/constants/design';
import type { Category } from '@/lib/live/categories';

import { ClusterLoads } from './ClusterLoads';
import { HeroCard } from './HeroCard';

const CATEGORY_CHARTS: Partial<Record<Category, LiveChart>> = {
  cpu: CPU_LOAD_CHART,
  ram: RAM_CHART,
  battery: BATTERY_POWER_CHART,
  storage: STORAGE_CHART,
  temps: PRIMARY_TEMPERATURE_CHART,
  network: NETWORK_CHART,
};

const WIDE_CHART_HEIGHT = 200;

export function hasChart(category: Category): boolean {
  return category in CATEGORY_CHARTS;
}

/** The graphic part of a Detail screen, which precedes its fields. */
export function CategoryHighlights({ category }: { category: Category }) {
  const isWide = useIsWideLayout();
  // In one column the CPU's clusters take the chart's space, so that its fields start on the first screen.
  const chart = category === 'cpu' && !isWide ? undefined : CATEGORY_CHARTS[category];
  return (
    <View style={styles.stack}>
      <HeroCard category={category} />
      {category === 'cpu' && <ClusterLoads />}
      {chart && <LiveChartCard chart={chart} height={isWide ? WIDE_CHART_HEIGHT : undefined} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
});
