import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, ListRow, Page, RowGroupItem, Sheet, VirtualList } from '@/components/ui';
import { SPACING } from '@/constants/design';
import NOTICES from '@/lib/about/notices.json';

const LIBRARIES = NOTICES.flatMap(({ libraries, ...notice }) =>
  libraries.map((name) => ({ name, ...notice })),
);

export function NoticesScreen() {
  const [openLibrary, setOpenLibrary] = useState<(typeof LIBRARIES)[number] | null>(null);
  return (
    <Page title="Open-source notices" isPushed isNarrow hasOwnScroll>
      <VirtualList
        data={LIBRARIES}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === LIBRARIES.length - 1}>
            <ListRow
              title={item.name}
              subtitle={item.licence}
              trailing={<Icon name="chevron-right" />}
              onPress={() => setOpenLibrary(item)}
            />
          </RowGroupItem>
        )}
      />
      <Sheet
        isOpen={openLibrary !== null}
        title={openLibrary?.name ?? ''}
        onClose={() => setOpenLibrary(null)}
      >
        <AppText variant="caption" isMuted>
          {openLibrary?.text}
        </AppText>
      </Sheet>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.lg },
});
