import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/design';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills the free height and centres its content. */
export function EmptyState({ icon, tone = 'accent', title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile name={icon} tone={tone} size={64} />
      <View style={styles.column}>
        <AppText variant="section" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" isMuted isCentered>
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.column}>{children}</View> : null}
    </View>
  );
}

/** For stored data that cannot be read. `subject` completes "CoreGauge can’t open …". */
export function UnavailableState({ subject, onRetry }: { subject: string; onRetry: () => void }) {
  return (
    <EmptyState
      icon="database-off-outline"
      tone="neutral"
      title="Not available"
      message={`CoreGauge can’t open ${subject}. Nothing has been deleted, and live values still work.`}
    >
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  column: { width: '100%', maxWidth: 320, gap: SPACING.sm },
});
