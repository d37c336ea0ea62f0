import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { AppText } from '@/components/ui';
import { TEXT_STYLES } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

import type { PlotSize, ValueRange } from './geometry';

// Both parts are memoised, because a live chart renders on each sample and they rarely change.

/** Lines at the top, middle and bottom of a plot, for use inside an `Svg`. */
export const GridLines = memo(function GridLines({ width, height }: PlotSize) {
  const { colors } = useTheme();
  const path = [0, height / 2, height].map((y) => `M0 ${y}H${width}`).join('');
  return <Path d={path} fill="none" stroke={colors.border} />;
});

/** The values of the three `GridLines`. */
export const ValueAxis = memo(function ValueAxis({ min, max, width }: ValueRange & { width: number }) {
  return (
    <View style={[styles.axis, { width }]}>
      {[max, (min + max) / 2, min].map((tick, index) => (
        <AppText key={index} variant="meta" isMuted numberOfLines={1}>
          {String(Number(tick.toPrecision(6))).replace('-', '−')}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  axis: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginVertical: -TEXT_STYLES.meta.lineHeight / 2,
  },
});
