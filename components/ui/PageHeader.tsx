import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '@/constants/design';

import { AppText } from './AppText';
import { IconButton } from './Button';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** True for a screen that covers the rail; it gets a Back button. */
  isPushed?: boolean;
  headerRight?: ReactNode;
}

/** Returns to the previous screen, or to Overview when there is none. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function PageHeader({ title, subtitle, isPushed, headerRight }: PageHeaderProps) {
  return (
    <View style={styles.header}>
      {isPushed && (
        <View style={styles.backButton}>
          <IconButton icon="arrow-left" label="Back" onPress={navigateBack} />
        </View>
      )}
      <View style={styles.titles}>
        <AppText variant={isPushed ? 'section' : 'title'} role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" isMuted numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {headerRight}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: SPACING.md,
  },
  backButton: { marginLeft: -SPACING.md },
  titles: { flex: 1 },
});
