import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RowGroupItem, SectionHeading } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useSetting } from '@/contexts/SettingsContext';
import { useLiveValue } from '@/hooks/live/useLiveValue';
import { getCategoryGroups } from '@/lib/details/categoryGroups';
import type { DetailField, DetailGroup } from '@/lib/details/fields';
import { NOT_AVAILABLE } from '@/lib/format/quantities';
import type { Category } from '@/lib/live/categories';

import { FieldRow } from './FieldRow';

type ListItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'field'; key: string; field: DetailField; isFirst: boolean; isLast: boolean };

function getGroupItems({ title, fields }: DetailGroup): ListItem[] {
  const fieldItems = fields.map((field, index): ListItem => ({
    type: 'field',
    key: `${title}/${index}`,
    field,
    isFirst: index === 0,
    isLast: index === fields.length - 1,
  }));
  return [{ type: 'heading', key: title, title }, ...fieldItems];
}

function renderItem({ item }: ListRenderItemInfo<ListItem>) {
  if (item.type === 'heading') return <SectionHeading title={item.title} />;
  return (
    <View style={item.isLast && styles.groupEnd}>
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <FieldRow {...item.field} />
      </RowGroupItem>
    </View>
  );
}

/** Every field of `category`. It is virtualised, because a phone can have 100 temperature sensors. */
export function FieldList({ category, header }: { category: Category; header?: ReactElement }) {
  const tempUnit = useSetting('tempUnit');
  const snapshot = useLiveValue((latest) => latest);
  const items = snapshot ? getCategoryGroups(category, snapshot, tempUnit).flatMap(getGroupItems) : [];
  const hasCopyableValue = items.some((item) => item.type === 'field' && item.field.value !== NOT_AVAILABLE);
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.groupEnd}
      ListFooterComponent={
        hasCopyableValue ? (
          <AppText variant="meta" isMuted isCentered style={styles.hint}>
            Press and hold a value to copy it
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  groupEnd: { paddingBottom: SPACING.md },
  hint: { paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});
