import { router, useLocalSearchParams } from 'expo-router';

import { Button, EmptyState, Page, SkeletonRows, UnavailableState } from '@/components/ui';
import { useStoredShortcuts } from '@/hooks/shortcuts/useStoredShortcuts';

import { ShortcutForm } from './ShortcutForm';

export function EditShortcutScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, isPending, isError, isSuccess, refetch } = useStoredShortcuts();
  const shortcut = data?.customShortcuts.find((candidate) => candidate.id === id);
  if (shortcut) return <ShortcutForm key={id} shortcut={shortcut} />;
  return (
    <Page title="Edit shortcut" isPushed isNarrow>
      {isPending && <SkeletonRows />}
      {isError && <UnavailableState subject="your shortcuts" onRetry={() => void refetch()} />}
      {isSuccess && (
        <EmptyState
          icon="link-variant-off"
          tone="neutral"
          title="Shortcut not found"
          message="It may have been deleted. Built-in shortcuts can’t be edited."
        >
          <Button
            label="Go to Shortcuts"
            variant="secondary"
            onPress={() => router.dismissTo('/shortcuts')}
          />
        </EmptyState>
      )}
    </Page>
  );
}
