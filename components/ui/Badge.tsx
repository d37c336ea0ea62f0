import { StyleSheet, View } from 'react-native';

import { getTint, RADII, SPACING, type StatusTone } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  hasDot?: boolean;
}

export function Badge({ label, tone = 'neutral', hasDot }: BadgeProps) {
  const { tones, toneTexts } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(tones[tone]) }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: tones[tone] }]} />}
      <AppText variant="metaStrong" color={toneTexts[tone]} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
