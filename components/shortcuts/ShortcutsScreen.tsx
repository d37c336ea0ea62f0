import { router } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  Page,
  SearchField,
  showToast,
  SkeletonRows,
  type VirtualListRef,
} from '@/components/ui';
import { useShortcutAvailabilities } from '@/hooks/shortcuts/useDeviceShortcutState';
import { useShortcutEntries } from '@/hooks/shortcuts/useStoredShortcuts';
import { UNAVAILABLE_TEXTS } from '@/lib/shortcuts/availability';
import { getEntrySearchText, type ShortcutEntry } from '@/lib/shortcuts/entries';
import { createSearch } from '@/lib/shortcuts/search';

import { ShortcutList } from './ShortcutList';
import { ShortcutOptions } from './ShortcutOptions';
import { ShortcutRow } from './ShortcutRow';
import { useLaunchShortcut } from './useLaunchShortcut';

const openHiddenShortcuts = () => router.navigate('/shortcuts/hidden');

function NoMatches({
  hasHiddenMatches,
  onClearSearch,
}: {
  hasHiddenMatches: boolean;
  onClearSearch: () => void;
}) {
  if (hasHiddenMatches)
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title="Only hidden shortcuts"
        message="Restore a shortcut to see it here again."
      >
        <Button label="Show hidden" variant="secondary" onPress={openHiddenShortcuts} />
      </EmptyState>
    );
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No shortcuts found"
      message="Check the spelling, or try a category such as Network."
    >
      <Button label="Show all shortcuts" variant="secondary" onPress={onClearSearch} />
    </EmptyState>
  );
}

function StorageErrorBanner({ onRetry }: { onRetry: () => void }) {
  return (
    <Banner
      tone="warning"
      title="Your shortcuts: not available"
      message="CoreGauge can’t open your own shortcuts and favourites. The built-in ones still work."
    >
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </Banner>
  );
}

export function ShortcutsScreen() {
  const { entries, storedQuery } = useShortcutEntries();
  const availabilities = useShortcutAvailabilities();
  const { launchShortcut, launchDialog } = useLaunchShortcut();
  const listRef = useRef<VirtualListRef>(null);
  const [searchText, setSearchText] = useState('');
  const [selectedEntry, setSelectedEntry] = useState<ShortcutEntry | null>(null);

  const searchEntries = useMemo(() => createSearch(entries, getEntrySearchText), [entries]);
  const matches = useMemo(() => searchEntries(searchText), [searchEntries, searchText]);
  const visibleMatches = useMemo(() => matches.filter((entry) => !entry.isHidden), [matches]);

  // Without an answer from the package manager a shortcut stays launchable.
  const getAvailability = (entry: ShortcutEntry) => availabilities?.get(entry.id) ?? 'available';

  function changeSearchText(text: string) {
    setSearchText(text);
    listRef.current?.scrollToTop();
  }

  function openNewShortcut() {
    // The search would filter the saved shortcut out of the list.
    changeSearchText('');
    router.navigate('/shortcuts/new');
  }

  function openEntry(entry: ShortcutEntry) {
    const availability = getAvailability(entry);
    // The launch itself explains how to turn developer options on.
    if (availability === 'available' || availability === 'developer-options-off') launchShortcut(entry);
    else showToast(UNAVAILABLE_TEXTS[availability].explanation, 'danger');
  }

  function openOptions(entry: ShortcutEntry) {
    // The keyboard of the search field would cover the sheet.
    Keyboard.dismiss();
    setSelectedEntry(entry);
  }

  const headerButtons = (
    <>
      {entries.some((entry) => entry.isHidden) && (
        <IconButton icon="eye-off-outline" label="Hidden shortcuts" onPress={openHiddenShortcuts} />
      )}
      <IconButton
        icon="plus"
        label="Add shortcut"
        isOutlined
        isDisabled={storedQuery.isError}
        onPress={openNewShortcut}
      />
    </>
  );

  return (
    <Page title="Shortcuts" subtitle="Hard-to-find pages" headerRight={headerButtons} hasOwnScroll>
      <SearchField label="Search shortcuts" value={searchText} onChangeText={changeSearchText} />
      {storedQuery.isPending ? (
        <SkeletonRows rowCount={6} />
      ) : (
        <ShortcutList
          ref={listRef}
          entries={visibleMatches}
          header={
            storedQuery.isError ? <StorageErrorBanner onRetry={() => void storedQuery.refetch()} /> : null
          }
          emptyState={
            <NoMatches hasHiddenMatches={matches.length > 0} onClearSearch={() => changeSearchText('')} />
          }
          renderEntry={(entry) => (
            <ShortcutRow
              entry={entry}
              availability={getAvailability(entry)}
              onPress={() => openEntry(entry)}
              onOpenOptions={storedQuery.isError ? undefined : () => openOptions(entry)}
            />
          )}
        />
      )}
      {selectedEntry && (
        <ShortcutOptions
          entry={selectedEntry}
          availability={getAvailability(selectedEntry)}
          onClose={() => setSelectedEntry(null)}
        />
      )}
      {launchDialog}
    </Page>
  );
}
