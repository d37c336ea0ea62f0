import { View } from 'react-native';

import { getTint, RADII, type HexColor } from '@/constants/design';
import { clampFraction } from './geometry';

interface BarProps {
  /** From 0 to 1; null shows the empty track. */
  fraction: number | null;
  color: HexColor;
  height?: number;
}

/** A decorative bar that fills its parent's width; show the value as text beside it. */
export function Bar({ fraction, color, height = 6 }: BarProps) {
  const shape = { height, borderRadius: Math.min(height / 2, RADII.badge) };
  return (
    <View aria-hidden style={[shape, { backgroundColor: getTint(color), overflow: 'hidden' }]}>
      <View style={[shape, { backgroundColor: color, width: `${clampFraction(fraction ?? 0) * 100}%` }]} />
    </View>
  );
}
