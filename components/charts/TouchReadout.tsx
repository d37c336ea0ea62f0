import { useEffect, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { AppText } from '@/components/ui';
import { RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';
import { clampFraction, getPlotX } from './geometry';

import type { ChartSeries } from './chartTypes';
import { Legend } from './Legend';

const HIDE_DELAY_MS = 2500;

interface TouchReadoutProps {
  series: readonly ChartSeries[];
  width: number;
  formatValue: (value: number) => string;
  formatTime: (index: number) => string;
}

/** Covers a plot and shows the values under the finger. A vertical drag still scrolls the page. */
export function TouchReadout({ series, width, formatValue, formatTime }: TouchReadoutProps) {
  const { colors } = useTheme();
  const [touch, setTouch] = useState<{ fraction: number; isReleased: boolean } | null>(null);
  const valueCount = series[0]?.values.length ?? 0;
  const index = touch && Math.round(touch.fraction * (valueCount - 1));

  useEffect(() => {
    if (!touch?.isReleased) return;
    const timer = setTimeout(() => setTouch(null), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  function updateTouch({ nativeEvent }: GestureResponderEvent, isReleased: boolean) {
    setTouch({ fraction: clampFraction(nativeEvent.locationX / width), isReleased });
  }

  function formatSeriesValue({ values }: ChartSeries, valueIndex: number): string {
    const value = values[valueIndex] ?? null;
    return value === null ? 'No data' : formatValue(value);
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => updateTouch(event, false)}
      onResponderMove={(event) => updateTouch(event, false)}
      onResponderRelease={(event) => updateTouch(event, true)}
      onResponderTerminate={() => setTouch(null)}
    >
      {index !== null && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View
            style={[
              styles.cursor,
              { left: getPlotX(index, valueCount, width), backgroundColor: colors.muted },
            ]}
          />
          <View
            style={[
              styles.tooltip,
              { backgroundColor: colors.inset, borderColor: colors.border },
              index > valueCount / 2 ? styles.tooltipLeft : styles.tooltipRight,
            ]}
          >
            <AppText variant="metaStrong">{formatTime(index)}</AppText>
            {series.map((entry) => (
              <Legend
                key={entry.label}
                entries={[{ color: entry.color, label: formatSeriesValue(entry, index) }]}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, so the cursor and tooltip must not receive touches.
  overlay: { pointerEvents: 'none' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.badge,
  },
  tooltipLeft: { left: 0 },
  tooltipRight: { right: 0 },
});
