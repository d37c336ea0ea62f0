import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card } from '@/components/ui';
import { SPACING } from '@/constants/design';

const STEPS = [
  'Touch and hold an empty spot on your home screen.',
  'Choose Widgets, then CoreGauge.',
  'Drag a widget into place. Hold it again to resize it.',
];

export function AddInstructions() {
  return (
    <Card>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <Badge tone="accent" label={String(index + 1)} />
          <AppText variant="caption" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
