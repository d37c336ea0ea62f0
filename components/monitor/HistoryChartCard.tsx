import { ChartCard, type ChartMarker } from '@/components/charts';
import { useSetting } from '@/contexts/SettingsContext';
import { useTheme } from '@/contexts/ThemeContext';
import { NOT_AVAILABLE } from '@/lib/format/quantities';
import { formatBucketTime, type HistoryWindow } from '@/lib/history/ranges';
import type { HistorySeries } from '@/lib/history/series';
import { formatSourceValue } from '@/lib/live/chartScale';

import { EstimatedBadge } from './EstimatedBadge';
import { HISTORY_CHARTS } from './historyCharts';
import { MetricChart } from './MetricChart';
import { NoDataCard } from './NoDataCard';
import { StatRow } from './StatRow';

interface HistoryChartCardProps {
  series: HistorySeries;
  timeWindow: HistoryWindow;
  markers: readonly ChartMarker[];
}

export function HistoryChartCard({ series, timeWindow, markers }: HistoryChartCardProps) {
  const { tones } = useTheme();
  const tempUnit = useSetting('tempUnit');
  const { kind, values, statistics } = series;
  const { title, tone, sourceUnit } = HISTORY_CHARTS[kind];
  if (!statistics) {
    return <NoDataCard title={title} status={NOT_AVAILABLE} message="No readings in this period." />;
  }
  const formatValue = (value: number) => formatSourceValue(value, sourceUnit, tempUnit);
  return (
    <ChartCard title={title} badge={kind === 'cpuLoadEstimatedPct' && <EstimatedBadge />}>
      <MetricChart
        series={[{ label: title, color: tones[tone], values }]}
        sourceUnit={sourceUnit}
        formatTime={(index) => formatBucketTime(timeWindow, index)}
        markers={markers}
      />
      <StatRow
        stats={[
          { label: 'Minimum', value: formatValue(statistics.min) },
          { label: 'Mean', value: formatValue(statistics.mean) },
          { label: 'Maximum', value: formatValue(statistics.max) },
        ]}
      />
    </ChartCard>
  );
}
