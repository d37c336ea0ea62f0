import { memo, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { createSeriesPaths, type PlotSize, type SeriesValues, type ValueRange } from './geometry';

interface SeriesShapeProps extends PlotSize {
  values: SeriesValues;
  range: ValueRange;
  color: string;
}

// Memoised: only the paths change on each sample.
const AreaGradient = memo(function AreaGradient({ id, color }: { id: string; color: string }) {
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
        <Stop offset={0} stopColor={color} stopOpacity={0.26} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </LinearGradient>
    </Defs>
  );
});

/** One line with its fading area, for use inside an `Svg`. */
export function SeriesShape({ values, range, color, width, height }: SeriesShapeProps) {
  const gradientId = useId();
  const { line, area, dots } = createSeriesPaths(values, range, { width, height });
  const strokeProps = {
    fill: 'none',
    stroke: color,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <>
      <AreaGradient id={gradientId} color={color} />
      {area !== '' && <Path d={area} fill={`url(#${gradientId})`} />}
      {line !== '' && <Path d={line} {...strokeProps} strokeWidth={1.75} />}
      {dots !== '' && <Path d={dots} {...strokeProps} strokeWidth={5} />}
    </>
  );
}
