import { SHORTCUT_CATEGORIES } from './categories';
import type { ShortcutEntry } from './entries';

export type ShortcutListItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'row'; key: string; entries: ShortcutEntry[]; isFirst: boolean; isLast: boolean };

const FAVOURITES_TITLE = 'Favourites';

function createGroupItems(title: string, entries: ShortcutEntry[], columnCount: number): ShortcutListItem[] {
  if (entries.length === 0) return [];
  const items: ShortcutListItem[] = [{ type: 'heading', key: title, title }];
  for (let offset = 0; offset < entries.length; offset += columnCount) {
    const rowEntries = entries.slice(offset, offset + columnCount);
    items.push({
      type: 'row',
      key: rowEntries.map((entry) => entry.id).join(),
      entries: rowEntries,
      isFirst: offset === 0,
      isLast: offset + columnCount >= entries.length,
    });
  }
  return items;
}

/** Flattens `entries` for a virtualised list: favourites, then each non-empty category. */
export function createListItems(entries: readonly ShortcutEntry[], columnCount: number): ShortcutListItem[] {
  return [FAVOURITES_TITLE, ...SHORTCUT_CATEGORIES].flatMap((title) =>
    createGroupItems(
      title,
      entries.filter((entry) => (entry.isFavourite ? FAVOURITES_TITLE : entry.category) === title),
      columnCount,
    ),
  );
}
