import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

/** One row per step; the parent's `gap` separates the rows. */
export function NumberedSteps({ steps }: { steps: readonly string[] }) {
  const { colors } = useTheme();
  return steps.map((text, index) => (
    <View key={text} accessible style={styles.step}>
      <View style={[styles.number, { backgroundColor: colors.pressed }]}>
        <AppText variant="metaStrong" isNumeric>
          {index + 1}
        </AppText>
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  number: { minWidth: 22, minHeight: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
});
