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
          <View style={styles.number}>
            <Badge tone="accent" label={String(index + 1)} />
          </View>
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
  // Digits differ in width, and the texts must align.
  number: { minWidth: 26, alignItems: 'center' },
  text: { flex: 1 },
});
