import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { SPACING } from '@/constants/design';

/** Takes the place of a chart that has no values. */
export function NoDataCard({ title, status, message }: { title: string; status: string; message: string }) {
  return (
    <Card accessible aria-label={`${title}, ${status}. ${message}`} style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" isMuted>
          {status}
        </AppText>
      </View>
      <AppText variant="caption" isMuted>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
