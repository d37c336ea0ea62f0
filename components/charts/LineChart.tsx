import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Line } from 'react-native-svg';

import { AppText } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';
import { getAxisRange, getExtent, getPlotY } from './geometry';

import { GridLines, ValueAxis } from './axes';
import type { ChartMarker, ChartSeries } from './chartTypes';
import { Legend } from './Legend';
import { PlotCanvas } from './PlotCanvas';
import { SeriesShape } from './SeriesShape';
import { TouchReadout } from './TouchReadout';
import { useLayoutWidth } from './useLayoutWidth';

const AXIS_WIDTH = 34;
const DASH_PATTERN = [3, 3];

interface LineChartProps {
  /** Values are in the displayed unit, so that the axis has round ticks. */
  series: readonly ChartSeries[];
  /** The axis unit, such as "GHz". */
  unit: string;
  /** Formats a value with its unit, for the touch readout and the spoken summary. */
  formatValue: (value: number) => string;
  /** Formats the time of a value index, for the time axis and the touch readout. */
  formatTime: (index: number) => string;
  /** Values that the axis must also hold, such as `[0, 100]`. */
  rangeIncludes?: readonly number[];
  markers?: readonly ChartMarker[];
  /** A dashed horizontal line. */
  limit?: number;
  height?: number;
}

function formatSummary({ label, values }: ChartSeries, formatValue: (value: number) => string): string {
  const extent = getExtent(values);
  return extent
    ? `${label}: from ${formatValue(extent.min)} to ${formatValue(extent.max)}`
    : `${label}: no data`;
}

function MarkerLabel({ fraction, color, label, width }: ChartMarker & { width: number }) {
  const position = fraction < 0.5 ? { left: fraction * width } : { right: (1 - fraction) * width };
  return (
    <AppText variant="meta" color={color} style={[styles.markerLabel, position]}>
      {label}
    </AppText>
  );
}

export function LineChart({
  series,
  unit,
  formatValue,
  formatTime,
  rangeIncludes = [],
  markers = [],
  limit,
  height = 80,
}: LineChartProps) {
  const { tones } = useTheme();
  const axisWidth = AXIS_WIDTH * useWindowDimensions().fontScale;
  const [width, handleLayout] = useLayoutWidth();
  const range = getAxisRange([...series.flatMap(({ values }) => values), ...rangeIncludes, limit ?? null]);
  const lastIndex = Math.max(0, (series[0]?.values.length ?? 0) - 1);
  const limitY = limit === undefined ? null : getPlotY(limit, range, height);

  return (
    <View
      accessible
      role="img"
      aria-label={series.map((entry) => formatSummary(entry, formatValue)).join('. ')}
      style={styles.chart}
    >
      <View style={styles.row}>
        <View onLayout={handleLayout} style={[styles.plot, { height }]}>
          <PlotCanvas width={width} height={height}>
            <GridLines width={width} height={height} />
            {series.map(({ label, values, color }) => (
              <SeriesShape
                key={label}
                values={values}
                range={range}
                color={color}
                width={width}
                height={height}
              />
            ))}
            {limitY !== null && (
              <Line
                x1={0}
                x2={width}
                y1={limitY}
                y2={limitY}
                stroke={tones.danger}
                strokeDasharray={DASH_PATTERN}
              />
            )}
            {markers.map(({ fraction, color }, index) => (
              <Line
                key={index}
                x1={fraction * width}
                x2={fraction * width}
                y1={0}
                y2={height}
                stroke={color}
                strokeDasharray={DASH_PATTERN}
              />
            ))}
          </PlotCanvas>
          {markers.map(
            (marker, index) => marker.label && <MarkerLabel key={index} {...marker} width={width} />,
          )}
          <TouchReadout series={series} width={width} formatValue={formatValue} formatTime={formatTime} />
        </View>
        <ValueAxis min={range.min} max={range.max} width={axisWidth} />
      </View>
      <View style={styles.row}>
        <View style={styles.timeAxis}>
          <AppText variant="meta" isMuted>
            {formatTime(0)}
          </AppText>
          <AppText variant="meta" isMuted>
            {formatTime(lastIndex)}
          </AppText>
        </View>
        <AppText variant="meta" isMuted style={[styles.unit, { width: axisWidth }]}>
          {unit}
        </AppText>
      </View>
      {series.length > 1 && <Legend entries={series} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6, paddingTop: SPACING.xs },
  row: { flexDirection: 'row', gap: 2 },
  plot: { flex: 1 },
  timeAxis: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  unit: { textAlign: 'right' },
  markerLabel: { position: 'absolute', bottom: SPACING.xs, paddingHorizontal: SPACING.xs },
});
