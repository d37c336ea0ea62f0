import { Pressable, StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName } from '@/components/ui';
import { getTint, PRESSED_OPACITY, RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';
import { RESULT_TONES, type TestOutcome } from '@/lib/hardwareTests/testResult';

const OPTIONS: { outcome: TestOutcome; label: string; icon: IconName; checkedIcon: IconName }[] = [
  { outcome: 'pass', label: 'Pass', icon: 'check-circle-outline', checkedIcon: 'check-circle' },
  { outcome: 'fail', label: 'Fail', icon: 'close-circle-outline', checkedIcon: 'close-circle' },
  { outcome: 'skipped', label: 'Skip', icon: 'minus-circle-outline', checkedIcon: 'minus-circle' },
];

interface OutcomePickerProps {
  value: TestOutcome | undefined;
  error?: string;
  onChange: (outcome: TestOutcome) => void;
}

export function OutcomePicker({ value, error, onChange }: OutcomePickerProps) {
  const { colors, tones, toneTexts } = useTheme();
  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label="Result" style={styles.options}>
        {OPTIONS.map(({ outcome, label, icon, checkedIcon }) => {
          const isChecked = outcome === value;
          const tone = RESULT_TONES[outcome];
          return (
            <Pressable
              key={outcome}
              role="radio"
              aria-label={label}
              aria-checked={isChecked}
              onPress={() => onChange(outcome)}
              style={({ pressed }) => [
                styles.option,
                { backgroundColor: colors.card, borderColor: colors.border },
                isChecked && { backgroundColor: getTint(tones[tone]), borderColor: tones[tone] },
                pressed && styles.pressed,
              ]}
            >
              <Icon name={isChecked ? checkedIcon : icon} size={28} color={tones[tone]} />
              <AppText variant="strong" color={isChecked ? toneTexts[tone] : undefined}>
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
      {error ? (
        <AppText variant="caption" aria-live="polite" color={toneTexts.danger}>
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.card,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
