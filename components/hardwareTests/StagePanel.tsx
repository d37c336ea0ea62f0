import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, ButtonRow, Card } from '@/components/ui';
import { RADII, SPACING } from '@/constants/design';

interface StagePanelProps {
  title: string;
  caption: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Floats over a full-screen stage. Touches pass through everything but its buttons. */
export function StagePanel({ title, caption, children }: StagePanelProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.layer, { bottom: insets.bottom + SPACING.xxl }]}>
      <Card style={[styles.panel, children ? styles.widePanel : null]}>
        <View accessible style={styles.texts}>
          <AppText variant="strong" isCentered isNumeric>
            {title}
          </AppText>
          <AppText variant="caption" isMuted isCentered>
            {caption}
          </AppText>
        </View>
        {children ? <ButtonRow>{children}</ButtonRow> : null}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.sheet,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.28)',
    pointerEvents: 'box-none',
  },
  widePanel: { width: '100%', maxWidth: 280 },
  texts: { pointerEvents: 'none' },
});
