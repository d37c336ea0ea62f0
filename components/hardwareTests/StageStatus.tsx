import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, type IconName } from '@/components/ui';
import { getTint, SPACING, type Tone } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

interface StageStatusProps {
  icon: IconName;
  tone: Tone;
  /** Fills the disc with the tone. */
  isActive: boolean;
  title: string;
  message: string;
  /** Rendered under the opaque disc. */
  children?: ReactNode;
}

/** The large state indicator of a test that does not fill the screen. */
export function StageStatus({ icon, tone, isActive, title, message, children }: StageStatusProps) {
  const { colors, tones } = useTheme();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const color = tones[tone];
  return (
    <View style={[styles.status, isLandscape && styles.landscapeStatus]}>
      <View style={[styles.halo, { backgroundColor: getTint(color) }]}>
        {children}
        <View style={[styles.disc, { backgroundColor: isActive ? color : colors.card }]}>
          <Icon name={icon} size={44} color={isActive ? colors.card : color} />
        </View>
      </View>
      <View accessible aria-live="polite" style={[styles.texts, isLandscape && styles.landscapeTexts]}>
        <AppText variant="title" isCentered={!isLandscape}>
          {title}
        </AppText>
        <AppText isMuted isCentered={!isLandscape}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  landscapeStatus: { flexDirection: 'row', gap: SPACING.xl },
  halo: { width: 128, height: 128, borderRadius: 64, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 92, height: 92, borderRadius: 46, alignItems: 'center', justifyContent: 'center' },
  landscapeTexts: { flexShrink: 1, maxWidth: 420 },
  texts: { width: '100%', maxWidth: 320, gap: SPACING.xs },
});
