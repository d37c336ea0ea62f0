import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { createSeriesPaths, type PlotSize, type SeriesValues, type ValueRange } from './geometry';

interface SeriesShapeProps extends PlotSize {
  values: SeriesValues;
  range: ValueRange;
  color: string;
}

/** One line with its fading area, for use inside an `Svg`. */
export function SeriesShape({ values, range, color, width, height }: SeriesShapeProps) {
  const gradientId = useId();
  const { line, area } = createSeriesPaths(values, range, { width, height });
  if (line === '') return null;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.26} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={area} fill={`url(#${gradientId})`} />
      <Path
        d={line}
        fill="none"
        stroke={color}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
