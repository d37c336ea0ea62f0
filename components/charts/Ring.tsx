import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getTint, type HexColor } from '@/constants/design';
import { clampFraction } from './geometry';

interface RingProps {
  /** From 0 to 1; null shows the empty track. */
  fraction: number | null;
  color: HexColor;
  size: number;
  accessibilityLabel: string;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function Ring({ fraction, color, size, accessibilityLabel, children }: RingProps) {
  const strokeWidth = Math.round(4 + size * 0.055);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = clampFraction(fraction ?? 0) * circumference;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={getTint(color)} />
        {arcLength > 0 && (
          <Circle
            {...circleProps}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[arcLength, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
