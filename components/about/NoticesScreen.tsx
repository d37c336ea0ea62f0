import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, ListRow, Page, RowGroupItem, Sheet } from '@/components/ui';
import { SPACING } from '@/constants/design';
import type { Notice } from '@/lib/about/notice';
import NOTICES from '@/lib/about/notices.json';

export function NoticesScreen() {
  const [openNotice, setOpenNotice] = useState<Notice | null>(null);
  return (
    <Page title="Open-source notices" isPushed isNarrow hasOwnScroll>
      <FlashList
        data={NOTICES}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === NOTICES.length - 1}>
            <ListRow
              title={item.libraries.join(', ')}
              subtitle={item.licence}
              trailing={<Icon name="chevron-right" />}
              onPress={() => setOpenNotice(item)}
            />
          </RowGroupItem>
        )}
      />
      <Sheet
        isOpen={openNotice !== null}
        title={openNotice?.licence ?? ''}
        onClose={() => setOpenNotice(null)}
      >
        <AppText variant="label">{openNotice?.libraries.join(', ')}</AppText>
        <AppText variant="caption" isMuted>
          {openNotice?.text}
        </AppText>
      </Sheet>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.lg },
});
