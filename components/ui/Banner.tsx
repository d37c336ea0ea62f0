import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, RADII, SPACING, type StatusTone } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export const STATUS_ICONS: Record<StatusTone, IconName> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  tone: StatusTone;
  title?: string;
  message: string;
  /** Buttons under the message. */
  children?: ReactNode;
}

export function Banner({ tone, title, message, children }: BannerProps) {
  const { tones, toneTexts } = useTheme();
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: getTint(tones[tone]) }]}>
      <Icon name={STATUS_ICONS[tone]} color={toneTexts[tone]} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="strong" color={toneTexts[tone]}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption">{message}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.card },
  texts: { flex: 1, gap: SPACING.xs, justifyContent: 'center' },
});
