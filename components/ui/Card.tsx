import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

interface CardProps extends ViewProps {
  /** No padding or gap: for rows that reach the card's edges. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...viewProps }: CardProps) {
  const { colors, cardShadow } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border, boxShadow: cardShadow },
        isFlush ? styles.flush : styles.padded,
        style,
      ]}
    />
  );
}

/** A card whose children are separated by dividers. */
export function RowGroup({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Card isFlush>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && { borderTopWidth: 1, borderColor: colors.border }}>{child}</View>
      ))}
    </Card>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list; consecutive items look like a `RowGroup`. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.card, borderColor: colors.border },
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card },
  padded: { padding: SPACING.md, gap: SPACING.md },
  flush: { overflow: 'hidden' },
  item: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  firstItem: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastItem: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
