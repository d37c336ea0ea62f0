import { useMemo, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Page,
  RowGroupItem,
  SearchField,
  SkeletonRows,
  VirtualList,
} from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';
import { useLaunchableApps } from '@/hooks/shortcuts/useDeviceShortcutState';
import type { LaunchableApp } from '@/lib/shortcuts/intents';
import { createSearch } from '@/lib/shortcuts/search';

import { AppIcon } from './AppIcon';

interface AppPickerProps {
  onPick: (app: LaunchableApp) => void;
  onClose: () => void;
}

function AppList({ searchText, onPick }: { searchText: string; onPick: AppPickerProps['onPick'] }) {
  const { data: apps, isPending, refetch } = useLaunchableApps();
  const searchApps = useMemo(
    () => createSearch(apps ?? [], (app) => `${app.label} ${app.packageName}`),
    [apps],
  );
  if (isPending) return <SkeletonRows rowCount={6} />;
  if (!apps)
    return (
      <EmptyState
        icon="apps"
        tone="neutral"
        title="Not available"
        message="Android didn’t list your apps. You can still type a package name."
      >
        <Button label="Try again" variant="secondary" onPress={() => void refetch()} />
      </EmptyState>
    );

  const matches = searchApps(searchText);
  return (
    <VirtualList
      data={matches}
      keyExtractor={(app) => app.packageName}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.listContent}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          tone="neutral"
          title="No apps found"
          message="Check the spelling, or search by package name."
        />
      }
      renderItem={({ item: app, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
          <ListRow
            title={app.label}
            subtitle={app.packageName}
            leading={<AppIcon packageName={app.packageName} tone="neutral" />}
            onPress={() => onPick(app)}
          />
        </RowGroupItem>
      )}
    />
  );
}

/** A modal instead of a route, so that the choice goes straight to the form that stays mounted under it. */
export function AppPicker({ onPick, onClose }: AppPickerProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <View style={[styles.fill, { paddingLeft: insets.left, backgroundColor: colors.background }]}>
        <Page
          title="Choose an app"
          headerRight={<IconButton icon="close" label="Close" onPress={onClose} />}
          hasOwnScroll
          isNarrow
        >
          <SearchField label="Search apps" value={searchText} onChangeText={setSearchText} />
          <AppList searchText={searchText} onPick={onPick} />
        </Page>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  listContent: { paddingBottom: SPACING.lg },
});
