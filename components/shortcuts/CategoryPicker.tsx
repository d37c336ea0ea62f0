import { Pressable, StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { getTint, PRESSED_OPACITY, RADII, SPACING, TOUCH_TARGET } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';
import { SHORTCUT_CATEGORIES, type ShortcutCategory } from '@/lib/shortcuts/categories';

import { CATEGORY_STYLES } from './categoryStyles';

interface CategoryPickerProps {
  value: ShortcutCategory;
  onChange: (category: ShortcutCategory) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { colors, tones } = useTheme();
  return (
    <View role="radiogroup" aria-label="Category" style={styles.grid}>
      {SHORTCUT_CATEGORIES.map((category) => {
        const isSelected = category === value;
        const { icon, tone } = CATEGORY_STYLES[category];
        return (
          <Pressable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            style={({ pressed }) => [
              styles.option,
              isSelected
                ? { backgroundColor: getTint(tones[tone]), borderColor: tones[tone] }
                : { backgroundColor: colors.card, borderColor: colors.border },
              pressed && styles.pressed,
            ]}
          >
            <Icon name={isSelected ? 'check-circle' : icon} color={tones[tone]} />
            <AppText variant={isSelected ? 'label' : 'caption'}>{category}</AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
