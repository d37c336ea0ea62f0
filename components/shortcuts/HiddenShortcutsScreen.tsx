import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  ListRow,
  navigateBack,
  Page,
  RowGroup,
  SkeletonRows,
  UnavailableState,
} from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useShortcutEntries } from '@/hooks/shortcuts/useStoredShortcuts';

import { CATEGORY_STYLES } from './categoryStyles';
import { useSaveShortcutChange } from './useSaveShortcutChange';

export function HiddenShortcutsScreen() {
  const { entries, storedQuery } = useShortcutEntries();
  const saveChange = useSaveShortcutChange();
  const hiddenEntries = entries.filter((entry) => entry.isHidden);

  function renderContent() {
    if (storedQuery.isPending) return <SkeletonRows />;
    if (storedQuery.isError)
      return <UnavailableState subject="your shortcuts" onRetry={() => void storedQuery.refetch()} />;
    if (hiddenEntries.length === 0)
      return (
        <EmptyState
          icon="eye-outline"
          title="Nothing is hidden"
          message="Built-in shortcuts that you hide are kept here."
        >
          <Button label="Back to Shortcuts" variant="secondary" onPress={navigateBack} />
        </EmptyState>
      );
    return (
      <RowGroup>
        {hiddenEntries.map(({ id, title, description, icon, category }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={description}
            icon={icon}
            tone={CATEGORY_STYLES[category].tone}
            action={
              <Button
                label="Restore"
                accessibilityLabel={`Restore ${title}`}
                variant="text"
                style={styles.restoreButton}
                onPress={() =>
                  void saveChange((repository) => repository.setHidden(id, false), `${title} restored`)
                }
              />
            }
          />
        ))}
      </RowGroup>
    );
  }

  const footer = hiddenEntries.length > 1 && (
    <Button
      label="Restore all"
      variant="secondary"
      onPress={() => void saveChange((repository) => repository.restoreAllHidden(), 'All shortcuts restored')}
    />
  );

  return (
    <Page title="Hidden shortcuts" isPushed isNarrow footer={footer}>
      {renderContent()}
    </Page>
  );
}

const styles = StyleSheet.create({
  restoreButton: { marginRight: SPACING.sm },
});
