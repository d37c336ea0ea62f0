import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Columns, SectionHeading, SkeletonRows } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useHasSnapshot } from '@/hooks/live/useHasSnapshot';
import { useLiveState } from '@/hooks/live/useLiveState';
import { useLiveValue } from '@/hooks/live/useLiveValue';
import { NOT_AVAILABLE } from '@/lib/format/quantities';

import { CardList } from './CardList';
import { CpuLoadCard } from './CpuLoadCard';
import { LiveChartCard } from './LiveChartCard';
import {
  BATTERY_TEMPERATURE_CHART,
  createFrequencyChart,
  createSensorChart,
  NETWORK_CHART,
  RAM_CHART,
  STORAGE_CHART,
} from './liveCharts';
import { NoDataCard } from './NoDataCard';

const SENSOR_CHART_HEIGHT = 56;

function CpuFrequencyCard() {
  const clusters = useLiveValue(({ cpu }) => cpu.clusters);
  return <LiveChartCard chart={createFrequencyChart(clusters ?? [])} />;
}

function SystemCharts() {
  return (
    <View style={styles.systemCharts}>
      <Columns>
        <>
          <CpuLoadCard />
          <CpuFrequencyCard />
        </>
        <>
          <LiveChartCard chart={RAM_CHART} />
          <LiveChartCard chart={NETWORK_CHART} />
          <LiveChartCard chart={STORAGE_CHART} />
        </>
      </Columns>
      <SectionHeading title="Temperatures" />
    </View>
  );
}

export function LiveView() {
  const hasSnapshot = useHasSnapshot();
  const sensors = useLiveState((state) => state.sensors);
  const temperatureCharts = useMemo(
    () => [
      { id: 'battery', chart: BATTERY_TEMPERATURE_CHART },
      ...sensors.map((sensor) => ({ id: sensor.id, chart: createSensorChart(sensor) })),
    ],
    [sensors],
  );
  if (!hasSnapshot) return <SkeletonRows rowCount={4} />;
  return (
    <CardList
      items={temperatureCharts}
      getKey={({ id }) => id}
      renderCard={({ chart }) => <LiveChartCard chart={chart} height={SENSOR_CHART_HEIGHT} />}
      header={<SystemCharts />}
      footer={
        sensors.length > 0 ? null : (
          <NoDataCard
            title="Other sensors"
            status={NOT_AVAILABLE}
            message="This phone doesn’t let apps read its chip and board sensors."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  systemCharts: { gap: SPACING.md },
});
