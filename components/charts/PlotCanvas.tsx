import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { PlotSize } from './geometry';

const OVERFLOW = 4;

/** An `Svg` that extends past the plot on each side, so that strokes on its edges are not clipped. */
export function PlotCanvas({ width, height, children }: PlotSize & { children: ReactNode }) {
  if (width === 0) return null;
  return (
    <Svg width={width + 2 * OVERFLOW} height={height + 2 * OVERFLOW} style={styles.canvas}>
      <G transform={`translate(${OVERFLOW} ${OVERFLOW})`}>{children}</G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -OVERFLOW, left: -OVERFLOW },
});
