import { useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  RowGroupItem,
  SectionHeading,
  useIsWideLayout,
  VirtualList,
  type VirtualListRef,
} from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';
import type { ShortcutEntry } from '@/lib/shortcuts/entries';
import { createListItems, type ShortcutListItem } from '@/lib/shortcuts/listItems';

interface ShortcutListProps {
  ref?: Ref<VirtualListRef>;
  entries: readonly ShortcutEntry[];
  renderEntry: (entry: ShortcutEntry) => ReactElement;
  header?: ReactElement | null;
  emptyState: ReactElement;
}

/** `entries` under their group headings, in two columns in the wide layout. */
export function ShortcutList({ ref, entries, renderEntry, header, emptyState }: ShortcutListProps) {
  const { colors } = useTheme();
  const columnCount = useIsWideLayout() ? 2 : 1;
  const items = useMemo(() => createListItems(entries, columnCount), [entries, columnCount]);
  const dividerStyle = { borderLeftWidth: 1, borderColor: colors.border };

  function renderItem({ item }: { item: ShortcutListItem }) {
    if (item.type === 'heading') return <SectionHeading title={item.title} />;
    return (
      <View style={item.isLast && styles.lastRow}>
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <View style={styles.columns}>
            {Array.from({ length: columnCount }, (_, columnIndex) => {
              const entry = item.entries[columnIndex];
              return (
                <View key={columnIndex} style={[styles.cell, columnIndex > 0 && dividerStyle]}>
                  {entry && renderEntry(entry)}
                </View>
              );
            })}
          </View>
        </RowGroupItem>
      </View>
    );
  }

  return (
    <VirtualList
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  lastRow: { paddingBottom: SPACING.md },
  columns: { flexDirection: 'row' },
  cell: { flex: 1, justifyContent: 'center' },
});
