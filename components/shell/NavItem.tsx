import { Pressable, StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { getTint, PRESSED_OPACITY, RADII, SPACING, TOUCH_TARGET } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

import type { Destination } from './destinations';

/** The rail widens with the font scale up to this factor, and its labels stop growing there. */
export const RAIL_MAX_FONT_SCALE = 1.15;

interface NavItemProps {
  destination: Destination;
  isActive: boolean;
  isWide: boolean;
  onPress: () => void;
}

export function NavItem({ destination: { label, icon }, isActive, isWide, onPress }: NavItemProps) {
  const { colors, tones, toneTexts } = useTheme();
  const color = isActive ? toneTexts.accent : colors.muted;
  const tintStyle = isActive && { backgroundColor: getTint(tones.accent) };
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={({ pressed }) => [isWide ? styles.wideItem : styles.item, pressed && styles.pressed]}
    >
      {isActive && (
        <View style={[styles.activeBar, { top: isWide ? 14 : 11, backgroundColor: tones.accent }]} />
      )}
      <View style={[isWide ? styles.widePill : styles.pill, tintStyle]}>
        <Icon name={icon} size={22} color={color} />
        {isWide && (
          <AppText variant={isActive ? 'strong' : 'body'} color={color}>
            {label}
          </AppText>
        )}
      </View>
      {!isWide && (
        <AppText
          variant={isActive ? 'metaStrong' : 'meta'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={RAIL_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', gap: 3, paddingVertical: 6 },
  pill: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  wideItem: { paddingHorizontal: SPACING.md },
  widePill: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  activeBar: {
    position: 'absolute',
    left: 0,
    width: 3,
    height: 20,
    borderTopRightRadius: 2,
    borderBottomRightRadius: 2,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
