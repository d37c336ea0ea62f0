import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Ring } from '@/components/charts';
import { AppText, Card, useIsWideLayout } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';
import { describeCounts, type ResultCounts } from '@/lib/hardwareTests/testSummary';

export function SummaryCard({ counts, children }: { counts: ResultCounts; children?: ReactNode }) {
  const { tones } = useTheme();
  const isWide = useIsWideLayout();
  const { headline, detail } = describeCounts(counts);
  return (
    <Card>
      <View style={styles.row}>
        <Ring
          fraction={counts.pass / counts.total}
          color={counts.pass > 0 ? tones.success : tones.neutral}
          size={64}
          accessibilityLabel={`${counts.pass} of ${counts.total} tests passed`}
        >
          <AppText variant="strong" isNumeric>{`${counts.pass}/${counts.total}`}</AppText>
        </Ring>
        <View style={styles.texts}>
          <AppText variant="strong">{headline}</AppText>
          <AppText variant="caption" isMuted>
            {detail}
          </AppText>
        </View>
        {isWide && <View style={styles.wideAction}>{children}</View>}
      </View>
      {!isWide && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wideAction: { minWidth: 200 },
  texts: { flex: 1, gap: 2 },
});
