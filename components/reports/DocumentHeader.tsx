import { StyleSheet, View } from 'react-native';

import { AppText, Card, StatTile } from '@/components/ui';
import { SPACING } from '@/constants/design';
import type { ReportDocument } from '@/lib/reports/document/model';

export function DocumentHeader({ title, deviceLabel, createdText, note, highlights }: ReportDocument) {
  const highlightRows = [highlights.slice(0, 2), highlights.slice(2)].filter((row) => row.length > 0);
  return (
    <View style={styles.stack}>
      <Card>
        <View style={styles.titles}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" isMuted>
            {`${deviceLabel}\n${createdText}`}
          </AppText>
        </View>
        {note ? <AppText>{note}</AppText> : null}
      </Card>
      {highlightRows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.stack, styles.row]}>
          {row.map((highlight) => (
            <StatTile key={highlight.label} {...highlight} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  titles: { gap: SPACING.xs },
});
