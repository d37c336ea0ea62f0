import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

/** Labelled values side by side, inside a chart card. */
export function StatRow({ stats }: { stats: readonly { label: string; value: string }[] }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: colors.inset }]}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}, ${value}`} style={styles.stat}>
          <AppText variant="meta" isMuted>
            {label}
          </AppText>
          <AppText variant="label" isNumeric numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.sm, borderRadius: RADII.control },
  stat: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
});
