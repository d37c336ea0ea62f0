import { LineChart, type ChartMarker, type ChartSeries } from '@/components/charts';
import { useSetting } from '@/contexts/SettingsContext';
import { formatSourceValue, getChartScale, getRangeAnchors, type SourceUnit } from '@/lib/live/chartScale';

interface MetricChartProps {
  /** Values are in `sourceUnit`. */
  series: readonly ChartSeries[];
  sourceUnit: SourceUnit;
  formatTime: (index: number) => string;
  /** A value in `sourceUnit` that the axis must reach. */
  ceiling?: number | null;
  markers?: readonly ChartMarker[];
  height?: number;
}

/** A line chart that converts its values to the displayed unit. */
export function MetricChart({ series, sourceUnit, ceiling, ...chartProps }: MetricChartProps) {
  const tempUnit = useSetting('tempUnit');
  const allValues = series.flatMap(({ values }) => values);
  const { unit, toAxisValue, toSourceValue } = getChartScale(sourceUnit, allValues, tempUnit);
  const anchors = [...getRangeAnchors(sourceUnit, allValues), ...(ceiling ? [ceiling] : [])];
  return (
    <LineChart
      {...chartProps}
      series={series.map((entry) => ({
        ...entry,
        values: entry.values.map((value) => (value === null ? null : toAxisValue(value))),
      }))}
      unit={unit}
      formatValue={(axisValue) => formatSourceValue(toSourceValue(axisValue), sourceUnit, tempUnit)}
      rangeIncludes={anchors.map(toAxisValue)}
    />
  );
}
