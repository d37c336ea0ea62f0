import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWideLayout, VirtualList } from '@/components/ui';
import { SPACING } from '@/constants/design';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  header: ReactElement;
  footer?: ReactElement | null;
}

/** A virtualised list of chart cards, in two columns in the wide layout. */
export function CardList<Item>({ items, getKey, renderCard, header, footer }: CardListProps<Item>) {
  const columnCount = useIsWideLayout() ? 2 : 1;
  return (
    <View style={styles.list}>
      <VirtualList
        key={columnCount}
        data={items}
        numColumns={columnCount}
        keyExtractor={getKey}
        renderItem={({ item }) => <View style={[styles.gutter, styles.card]}>{renderCard(item)}</View>}
        ListHeaderComponent={<View style={styles.gutter}>{header}</View>}
        ListFooterComponent={footer && <View style={[styles.gutter, styles.card]}>{footer}</View>}
      />
    </View>
  );
}

// Each cell pads itself by half the gap between columns, and the list cancels that padding at its edges.
const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACING.sm },
  gutter: { paddingHorizontal: SPACING.sm },
  card: { paddingBottom: SPACING.md },
});
