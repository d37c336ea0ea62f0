import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { SPACING } from '@/constants/design';

interface ChartCardProps {
  title: string;
  /** Smaller text under the title. */
  caption?: string;
  badge?: ReactNode;
  /** The current value, at the end of the title row. */
  value?: string;
  children: ReactNode;
}

export function ChartCard({ title, caption, badge, value, children }: ChartCardProps) {
  return (
    <Card>
      <View>
        <View style={styles.titleRow}>
          <AppText variant="strong" role="heading" style={styles.title}>
            {title}
          </AppText>
          {badge}
          <AppText variant="strong" isNumeric style={styles.value}>
            {value}
          </AppText>
        </View>
        {caption ? (
          <AppText variant="meta" isMuted>
            {caption}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
  value: { flexGrow: 1, textAlign: 'right' },
});
