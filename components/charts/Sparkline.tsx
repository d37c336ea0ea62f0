import { View } from 'react-native';

import { getExtent, type SeriesValues } from './geometry';

import { PlotCanvas } from './PlotCanvas';
import { SeriesShape } from './SeriesShape';
import { useLayoutWidth } from './useLayoutWidth';

interface SparklineProps {
  values: SeriesValues;
  color: string;
  height?: number;
  /** Values that the vertical range must also hold, such as `[0, 100]`. */
  rangeIncludes?: readonly number[];
}

/** A decorative trend line that fills its parent's width; show the value as text beside it. */
export function Sparkline({ values, color, height = 24, rangeIncludes = [] }: SparklineProps) {
  const [width, handleLayout] = useLayoutWidth();
  const range = getExtent([...values, ...rangeIncludes]);
  return (
    <View aria-hidden onLayout={handleLayout} style={{ height }}>
      {range && (
        <PlotCanvas width={width} height={height}>
          <SeriesShape values={values} range={range} color={color} width={width} height={height} />
        </PlotCanvas>
      )}
    </View>
  );
}
