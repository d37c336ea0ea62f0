import type { ReactNode } from 'react';

import { ChartCard } from '@/components/charts';
import { useSetting } from '@/contexts/SettingsContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useLiveState } from '@/hooks/live/useLiveState';
import { NOT_AVAILABLE } from '@/lib/format/quantities';
import { formatSourceValue } from '@/lib/live/chartScale';
import { getDisplayedValue, getSeries, isWarmingUp, MEASURING, padSamples } from '@/lib/live/liveSamples';
import { formatSampleTime } from '@/lib/live/timeLabels';

import { EstimatedBadge } from './EstimatedBadge';
import type { LiveChart } from './liveCharts';
import { MetricChart } from './MetricChart';
import { NoDataCard } from './NoDataCard';
import { StatRow } from './StatRow';

interface LiveChartCardProps {
  chart: LiveChart;
  height?: number;
  /** Shown under the chart. */
  children?: ReactNode;
}

export function LiveChartCard({ chart, height, children }: LiveChartCardProps) {
  const { tones } = useTheme();
  const tempUnit = useSetting('tempUnit');
  const refreshMs = useSetting('refreshMs');
  const { snapshot, samples, pausedAt } = useLiveState((state) => state);
  if (!snapshot) return null;

  const { title, caption, sourceUnit } = chart;
  const paddedSamples = padSamples(samples, refreshMs);
  const series = chart.series.map(({ label, tone, selectValue }) => ({
    label,
    color: tones[tone],
    values: getSeries(paddedSamples, selectValue),
  }));
  const hasValues = series.some(({ values }) => values.some((value) => value !== null));
  if (!hasValues && chart.unavailableMessage) {
    // Gaps are omitted, so that a source already known to be unreadable stays so after a pause.
    return isWarmingUp(samples.filter((sample) => sample.snapshot)) ? (
      <NoDataCard title={title} status={MEASURING} message="Waiting for the first reading." />
    ) : (
      <NoDataCard title={title} status={NOT_AVAILABLE} message={chart.unavailableMessage} />
    );
  }

  const stats = chart.series.map(({ label, selectValue }) => ({
    label,
    value: getDisplayedValue(
      formatSourceValue(selectValue(snapshot), sourceUnit, tempUnit),
      isWarmingUp(samples),
    ),
  }));
  return (
    <ChartCard
      title={title}
      caption={caption}
      badge={chart.isEstimated?.(snapshot) && <EstimatedBadge />}
      value={stats.length === 1 ? stats[0]?.value : undefined}
    >
      {stats.length > 1 && <StatRow stats={stats} />}
      <MetricChart
        series={series}
        sourceUnit={sourceUnit}
        ceiling={chart.selectCeiling?.(snapshot)}
        formatTime={(index) => formatSampleTime(paddedSamples, index, pausedAt)}
        height={height}
      />
      {children}
    </ChartCard>
  );
}
