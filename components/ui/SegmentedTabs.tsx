import { Pressable, StyleSheet, View } from 'react-native';

import { PRESSED_OPACITY, RADII, SPACING, TOUCH_TARGET } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

interface SegmentedTabsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value>({ label, options, value, onChange }: SegmentedTabsProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <View
              style={[
                styles.thumb,
                isSelected && { backgroundColor: colors.card, borderColor: colors.border },
              ]}
            >
              <AppText variant={isSelected ? 'label' : 'caption'} isMuted={!isSelected} numberOfLines={1}>
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderWidth: 1, borderRadius: RADII.control },
  tab: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, padding: 3 },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.control - 3,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
