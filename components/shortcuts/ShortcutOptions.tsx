import { router } from 'expo-router';
import { useState } from 'react';

import { AppText, Banner, ConfirmDialog, ListRow, RowGroup, Sheet } from '@/components/ui';
import type { ShortcutWrite } from '@/hooks/shortcuts/useStoredShortcuts';
import { UNAVAILABLE_TEXTS, type Availability } from '@/lib/shortcuts/availability';
import type { ShortcutEntry } from '@/lib/shortcuts/entries';

import { useSaveShortcutChange } from './useSaveShortcutChange';

interface ShortcutOptionsProps {
  entry: ShortcutEntry;
  availability: Availability;
  onClose: () => void;
}

/** The options sheet of one shortcut, and the confirmation that Delete leads to. */
export function ShortcutOptions({ entry, availability, onClose }: ShortcutOptionsProps) {
  const saveChange = useSaveShortcutChange();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { id, title, isFavourite } = entry;

  function closeAndSave(write: ShortcutWrite, successMessage: string) {
    onClose();
    void saveChange(write, successMessage);
  }

  function toggleFavourite() {
    closeAndSave(
      (repository) => repository.setFavourite(id, !isFavourite),
      isFavourite ? 'Removed from favourites' : 'Added to favourites',
    );
  }

  function openEditor() {
    onClose();
    router.navigate({ pathname: '/shortcuts/[id]', params: { id } });
  }

  if (isConfirmingDelete)
    return (
      <ConfirmDialog
        isOpen
        title="Delete this shortcut?"
        message={`“${title}” will be removed from your shortcuts. This can’t be undone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() =>
          closeAndSave((repository) => repository.deleteCustomShortcut(id), 'Shortcut deleted')
        }
        onCancel={onClose}
      />
    );

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <AppText variant="caption" isMuted>
        {`${entry.builtIn ? 'Built in' : 'Custom'} · ${entry.category} · ${entry.description}`}
      </AppText>
      {availability !== 'available' && (
        <Banner tone="neutral" message={UNAVAILABLE_TEXTS[availability].explanation} />
      )}
      <RowGroup>
        <ListRow
          icon={isFavourite ? 'star-off-outline' : 'star-outline'}
          tone="warning"
          title={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
          onPress={toggleFavourite}
        />
        {entry.builtIn ? (
          <ListRow
            icon="eye-off-outline"
            tone="neutral"
            title="Hide"
            subtitle="You can restore it at any time"
            onPress={() => closeAndSave((repository) => repository.setHidden(id, true), `${title} hidden`)}
          />
        ) : (
          <ListRow icon="pencil-outline" title="Edit" onPress={openEditor} />
        )}
        {!entry.builtIn && (
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title="Delete"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
