import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';

import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  /** Usually a text `Button`. */
  action?: ReactNode;
}

export function SectionHeading({ title, action }: SectionHeadingProps) {
  return (
    <View style={[styles.heading, !action && styles.headingWithoutAction]}>
      <AppText variant="overline" isMuted role="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

export function Section({ children, ...headingProps }: SectionHeadingProps & { children: ReactNode }) {
  return (
    <View>
      <SectionHeading {...headingProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: 2 },
  headingWithoutAction: { paddingVertical: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.md },
});
