import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RowGroupItem, SectionHeading, VirtualList } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useSetting } from '@/contexts/SettingsContext';
import { useIsWarmingUp } from '@/hooks/live/useIsWarmingUp';
import { useLiveValue } from '@/hooks/live/useLiveValue';
import { getCategoryGroups } from '@/lib/details/categoryGroups';
import type { DetailField, DetailGroup } from '@/lib/details/fields';
import type { Category } from '@/lib/live/categories';
import { getDisplayedValue, isReading } from '@/lib/live/liveSamples';

import { FieldRow } from './FieldRow';

type ListItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'field'; key: string; field: DetailField; isFirst: boolean; isLast: boolean };

function getGroupItems({ title, fields }: DetailGroup, isWarmingUp: boolean): ListItem[] {
  const fieldItems = fields.map((field, index): ListItem => ({
    type: 'field',
    key: `${title}/${index}`,
    field: { ...field, value: getDisplayedValue(field.value, isWarmingUp) },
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
  const isWarmingUp = useIsWarmingUp();
  const groups = snapshot ? getCategoryGroups(category, snapshot, tempUnit) : [];
  const items = groups.flatMap((group) => getGroupItems(group, isWarmingUp));
  const hasCopyableValue = items.some((item) => item.type === 'field' && isReading(item.field.value));
  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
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
