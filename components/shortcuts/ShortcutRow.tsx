import { IconButton, ListRow } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { UNAVAILABLE_TEXTS, type Availability } from '@/lib/shortcuts/availability';
import type { ShortcutEntry } from '@/lib/shortcuts/entries';

import { AppIcon } from './AppIcon';
import { CATEGORY_STYLES } from './categoryStyles';

interface ShortcutRowProps {
  entry: ShortcutEntry;
  availability: Availability;
  onPress: () => void;
  /** Omitted when choices cannot be stored. */
  onOpenOptions?: () => void;
}

export function ShortcutRow({ entry, availability, onPress, onOpenOptions }: ShortcutRowProps) {
  const { colors } = useTheme();
  const { tone } = CATEGORY_STYLES[entry.category];
  const isAvailable = availability === 'available';
  return (
    <ListRow
      title={entry.title}
      subtitle={isAvailable ? entry.description : UNAVAILABLE_TEXTS[availability].label}
      icon={entry.icon}
      tone={tone}
      leading={
        isAvailable && entry.packageName ? <AppIcon packageName={entry.packageName} tone={tone} /> : null
      }
      isDimmed={!isAvailable}
      onPress={onPress}
      action={
        onOpenOptions && (
          <IconButton
            icon="dots-vertical"
            label={`Options for ${entry.title}`}
            color={colors.muted}
            onPress={onOpenOptions}
          />
        )
      }
    />
  );
}
