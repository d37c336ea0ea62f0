import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Card, IconTile } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { SEVERITY_LABELS, type ActionableFinding } from '@/lib/health/finding';

import { HEALTH_STYLES } from './healthStyles';

export function FindingCard({ finding, onAction }: { finding: ActionableFinding; onAction: () => void }) {
  const { icon, tone } = HEALTH_STYLES[finding.severity];
  return (
    <Card>
      <View style={styles.header}>
        <IconTile name={icon} tone={tone} />
        <AppText variant="strong" role="heading" style={styles.title}>
          {finding.title}
        </AppText>
        <Badge label={SEVERITY_LABELS[finding.severity]} tone={tone} />
      </View>
      <View style={styles.texts}>
        <AppText isNumeric>{finding.evidence}</AppText>
        <AppText variant="caption" isMuted>
          {finding.advice}
        </AppText>
      </View>
      <Button label={finding.action.label} variant="secondary" onPress={onAction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  texts: { gap: SPACING.xs },
});
