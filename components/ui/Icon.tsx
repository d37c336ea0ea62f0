import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import { getTint, RADII, type Tone } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Decorative: the enclosing control carries the label. */
export function Icon({ name, size = 20, color }: { name: IconName; size?: number; color?: string }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={color ?? colors.muted} aria-hidden />;
}

export function IconTile({ name, tone, size = 36 }: { name: IconName; tone: Tone; size?: number }) {
  const color = useTheme().tones[tone];
  const borderRadius = size > 48 ? RADII.card : RADII.control;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: getTint(color) }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
