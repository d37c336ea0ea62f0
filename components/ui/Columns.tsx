import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING, WIDE_LAYOUT_MIN_WIDTH } from '@/constants/design';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** Each child is a column in the wide layout; otherwise the children are stacked. Group with fragments. */
export function Columns({ children }: { children: ReactNode }) {
  const isWide = useIsWideLayout();
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.stack, isWide && styles.column]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  column: { flex: 1 },
});
