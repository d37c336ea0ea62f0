import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMark, AppText, useIsWideLayout } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

import { DESTINATION_GROUPS, SETTINGS_DESTINATION, type Destination } from './destinations';
import { NavItem, RAIL_MAX_FONT_SCALE } from './NavItem';

const RAIL_WIDTH = 72;
const SIDE_BAR_WIDTH = 216;

interface NavRailProps {
  activeRouteName: string | undefined;
  onSelect: (routeName: string) => void;
}

export function NavRail({ activeRouteName, onSelect }: NavRailProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const railScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), RAIL_MAX_FONT_SCALE);

  const renderItem = (destination: Destination) => (
    <NavItem
      key={destination.routeName}
      destination={destination}
      isActive={destination.routeName === activeRouteName}
      isWide={isWide}
      onPress={() => onSelect(destination.routeName)}
    />
  );

  return (
    <View
      style={{
        width: insets.left + (isWide ? SIDE_BAR_WIDTH : RAIL_WIDTH * railScale),
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        backgroundColor: colors.card,
        borderColor: colors.border,
        borderRightWidth: 1,
      }}
    >
      <ScrollView role="tablist" aria-label="Main navigation" contentContainerStyle={styles.content}>
        {isWide && (
          <View style={styles.brand}>
            <AppMark size={32} />
            <AppText variant="section">CoreGauge</AppText>
          </View>
        )}
        {DESTINATION_GROUPS.map(({ title, destinations }) => (
          <View key={title}>
            {isWide && (
              <AppText variant="overline" isMuted style={styles.groupTitle}>
                {title}
              </AppText>
            )}
            {destinations.map(renderItem)}
          </View>
        ))}
        <View style={styles.spacer} />
        {renderItem(SETTINGS_DESTINATION)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: SPACING.sm },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl - SPACING.xs,
    paddingTop: SPACING.md,
  },
  groupTitle: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  spacer: { flex: 1 },
});
